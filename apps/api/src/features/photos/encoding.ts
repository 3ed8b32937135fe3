import sharp from 'sharp';

import { ApiError } from '@/errors';

export const PHOTO_MEDIA_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const PHOTO_SIZE_PIXELS = 512;
/** Above any phone photo of 5 MB; a small file can declare a huge canvas. */
const MAX_INPUT_PIXEL_COUNT = 64_000_000;

// sharp would otherwise also decode SVG, TIFF, GIF and HEIF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
    operation: [
        'VipsForeignLoadJpegBuffer',
        'VipsForeignLoadPngBuffer',
        'VipsForeignLoadWebpBuffer',
    ],
});

/** Returns an upright square JPEG. sharp writes no metadata unless asked. */
export async function encodePhoto(upload: Buffer): Promise<Buffer> {
    try {
        return await sharp(upload, {
            autoOrient: true,
            limitInputPixels: MAX_INPUT_PIXEL_COUNT,
        })
            .resize(PHOTO_SIZE_PIXELS, PHOTO_SIZE_PIXELS)
            .flatten({ background: 'white' })
            .jpeg()
            .toBuffer();
    } catch {
        throw new ApiError('photoInvalid');
    }
}
