import { type PhotosAdapter, saveSquareJpeg } from '@/platform/photos';

/** Set this localStorage key to stand for a refused photo permission. */
const DENY_PHOTOS_KEY = 'dev.denyPhotos';

function chooseFile(): Promise<File | undefined> {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
    });
    return new Promise((resolve) => {
        input.addEventListener('change', () => resolve(input.files?.[0]));
        input.addEventListener('cancel', () => resolve(undefined));
        input.click();
    });
}

async function readBase64(uri: string): Promise<string> {
    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    return btoa(
        Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')
    );
}

export const browserPhotos: PhotosAdapter = {
    async pickPhoto() {
        if (localStorage.getItem(DENY_PHOTOS_KEY)) {
            return 'denied';
        }
        const file = await chooseFile();
        if (!file) {
            return 'cancelled';
        }
        const jpeg = await saveSquareJpeg(URL.createObjectURL(file));
        return { jpegBase64: await readBase64(jpeg.uri) };
    },
    clearCaches: async () => {},
};
