import { icons } from '@iconify-json/fluent-emoji-flat';
import { readFileSync } from 'node:fs';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';

const ASSETS_DIRECTORY = 'apps/mobile/assets';
const INVITE_PAGE_DIRECTORY = 'apps/api/public';
const PROFILE_ICON_SIZE = 256;
const BLUE = '#2C5FE0';

const RIBBON = `<path d="M17 -30h17l22 70h-15z" fill="#9DB6F2"/><path d="M83 -30h-17l-22 70h15z" fill="#FFF"/>`;

function drawCells(colors: string[]): string {
    return colors
        .map((color, index) => {
            const x = 37.5 + (index % 2) * 13.5;
            const y = 47.5 + Math.floor(index / 2) * 13.5;
            return `<rect x="${x}" y="${y}" width="11.5" height="11.5" rx="3" fill="${color}"/>`;
        })
        .join('');
}

const MEDAL = `${RIBBON}<circle cx="50" cy="60" r="27" fill="#F2C14E"/>${drawCells(['#7A5600', '#7A5600', '#7A5600', '#FFF'])}`;

const SILHOUETTE = `<mask id="cells"><rect x="-50" y="-50" width="200" height="200" fill="#FFF"/>${drawCells(['#000', '#000', '#000', '#000'])}</mask>
    <g mask="url(#cells)" fill="#FFF"><path d="M24 8h16l10 24l10 -24h16l-15 32h-22z"/><circle cx="50" cy="60" r="27"/></g>`;

const BACKGROUND = `<rect width="100" height="100" fill="${BLUE}"/>`;

const MARK = `<clipPath id="tile"><rect width="100" height="100" rx="24"/></clipPath><g clip-path="url(#tile)">${BACKGROUND}${MEDAL}</g>`;

function renderSvg(body: string, viewBox: string, size: number): Sharp {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="${size}" height="${size}">${body}</svg>`;
    return sharp(Buffer.from(svg)).png({ palette: true });
}

const BRAND_IMAGES = {
    icon: renderSvg(BACKGROUND + MEDAL, '0 0 100 100', 1024),
    mark: renderSvg(MARK, '0 0 100 100', 512),
    // Android shows only the middle two thirds of an adaptive icon.
    'adaptive-icon': renderSvg(MEDAL, '-25 -22 150 150', 1024),
    'monochrome-icon': renderSvg(SILHOUETTE, '-30 -32 160 160', 1024),
    'notification-icon': renderSvg(SILHOUETTE, '5 3 90 90', 96),
};

for (const [name, image] of Object.entries(BRAND_IMAGES)) {
    await image.toFile(`${ASSETS_DIRECTORY}/brand/${name}.png`);
}

const profileIconImports = readFileSync(
    `${ASSETS_DIRECTORY}/profileIcons.ts`,
    'utf8'
);
for (const [name] of profileIconImports.matchAll(/[\w-]+(?=\.png)/g)) {
    const icon = icons.icons[name];
    if (!icon) {
        throw new Error(`Fluent Emoji has no icon named "${name}"`);
    }
    await renderSvg(icon.body, '0 0 32 32', PROFILE_ICON_SIZE).toFile(
        `${ASSETS_DIRECTORY}/profile-icons/${name}.png`
    );
}

await renderSvg(MARK, '0 0 100 100', 180).toFile(
    `${INVITE_PAGE_DIRECTORY}/icon.png`
);

const PODIUM_STEPS = [
    {
        x: 680,
        y: 390,
        color: '#C3CAD5',
        iconName: 'frog',
        iconColor: '#FFEFA8',
    },
    { x: 830, y: 290, color: '#F2C14E', iconName: 'fox', iconColor: '#BFE5FA' },
    { x: 980, y: 470, color: '#D08B5B', iconName: 'owl', iconColor: '#DCCFFF' },
].map(
    ({ x, y, color, iconName, iconColor }) =>
        `<rect x="${x}" y="${y}" width="140" height="400" rx="28" fill="${color}"/>
        <circle cx="${x + 70}" cy="${y - 80}" r="66" fill="${iconColor}"/>
        <g transform="translate(${x + 26} ${y - 124}) scale(2.75)">${icons.icons[iconName]?.body}</g>`
);

const HEADING_FONT = {
    font: 'Bricolage Grotesque Bold',
    fontfile:
        'node_modules/@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf',
};

function createTextLayer(
    text: string,
    size: number,
    color: string,
    left: number,
    top: number
): OverlayOptions {
    const markup = `<span size="${size}pt" foreground="${color}">${text}</span>`;
    return {
        input: { text: { ...HEADING_FONT, text: markup, rgba: true } },
        left,
        top,
    };
}

const LINK_PREVIEW = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">
    <rect width="1200" height="630" fill="#F3F3F5"/>
    <g transform="translate(80 107) scale(0.88)">${MARK}</g>${PODIUM_STEPS.join('')}</svg>`;

await sharp(Buffer.from(LINK_PREVIEW))
    .composite([
        createTextLayer('Daymedal', 46, '#17171A', 190, 133),
        createTextLayer('Who won', 112, '#17171A', 80, 247),
        createTextLayer('today?', 112, '#17171A', 80, 359),
        createTextLayer(
            'You’re invited to a leaderboard.',
            32,
            '#62636B',
            80,
            492
        ),
    ])
    .png({ palette: true })
    .toFile(`${INVITE_PAGE_DIRECTORY}/link-preview.png`);
