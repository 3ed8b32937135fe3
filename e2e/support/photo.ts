import sharp from 'sharp';

import type { Phone } from './phone';

/** A 1200 by 800 landscape. */
export function createPhotoFile() {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
        <rect width="1200" height="800" fill="#8ec9f0"/>
        <circle cx="760" cy="240" r="110" fill="#ffd966"/>
        <path d="M0 800 450 300 700 600 900 450 1200 800Z" fill="#2e7d4f"/>
    </svg>`;
    return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function pickPhotoThroughUi(phone: Phone, buffer: Buffer) {
    const fileChooser = phone.page.waitForEvent('filechooser');
    await phone.pressButton('Use photo');
    await (
        await fileChooser
    ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
