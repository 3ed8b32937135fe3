import type { ProfileColor } from '@daymedal/domain';

/** Alex is the main login. */
export const DEMO_USERS = [
    { name: 'Alex', iconId: 12, iconColor: '#DCCFFF' },
    { name: 'Maya', iconId: 0, iconColor: '#BFE5FA' },
    { name: 'Sam', iconId: 8, iconColor: '#FFEFA8' },
    { name: 'Priya', iconId: 23, iconColor: '#BFEBC8' },
    { name: 'Theo', iconId: 16, iconColor: '#FFDDB8' },
    { name: 'June', iconId: 20, iconColor: '#F6CDF2' },
] as const satisfies {
    name: string;
    iconId: number;
    iconColor: ProfileColor;
}[];

export type DemoName = (typeof DEMO_USERS)[number]['name'];

export function getDemoEmail(name: DemoName): string {
    return `${name.toLowerCase()}@demo.example`;
}

export const DEMO_LOGINS = DEMO_USERS.map(({ name }) => ({
    name,
    email: getDemoEmail(name),
}));
