export const PROFILE_ICON_COUNT = 90;

export const PROFILE_COLORS = [
    '#FFD3CE',
    '#FFDDB8',
    '#FFEFA8',
    '#DDF2B0',
    '#BFEBC8',
    '#B8EEE4',
    '#BFE5FA',
    '#C9D6FF',
    '#DCCFFF',
    '#F6CDF2',
    '#E8DAC8',
    '#D9DEE5',
] as const;

export type ProfileColor = (typeof PROFILE_COLORS)[number];
