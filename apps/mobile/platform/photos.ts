import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import {
    ImageManipulator,
    type ImageResult,
    SaveFormat,
} from 'expo-image-manipulator';
import {
    launchImageLibraryAsync,
    requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

const PHOTO_SIZE = 640;
const JPEG_QUALITY = 0.85;

export interface PickedPhoto {
    jpegBase64: string;
}

export interface PhotosAdapter {
    /** Rejects when the chosen file is not a readable image. */
    pickPhoto(): Promise<PickedPhoto | 'cancelled' | 'denied'>;
    /** Forgets every photo that the app has displayed. */
    clearCaches(): Promise<unknown>;
}

/** The system's crop screen can return a rectangle, so this crops again. */
export async function saveSquareJpeg(uri: string): Promise<ImageResult> {
    const context = ImageManipulator.manipulate(uri);
    const { width, height } = await context.renderAsync();
    const side = Math.min(width, height);
    const square = await context
        .crop({
            originX: Math.floor((width - side) / 2),
            originY: Math.floor((height - side) / 2),
            width: side,
            height: side,
        })
        .resize({ width: Math.min(side, PHOTO_SIZE) })
        .renderAsync();
    return square.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
    });
}

/** Both libraries write a copy of the photo to the cache directory. */
async function consumeFile<Result>(
    uri: string,
    read: (file: File) => Promise<Result>
): Promise<Result> {
    const file = new File(uri);
    try {
        return await read(file);
    } finally {
        file.delete();
    }
}

export const phonePhotos: PhotosAdapter = {
    async pickPhoto() {
        // Granted without a prompt from Android 13 on.
        if (!(await requestMediaLibraryPermissionsAsync()).granted) {
            return 'denied';
        }
        const { assets } = await launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsEditing: true,
            aspect: [1, 1],
        });
        const asset = assets?.[0];
        if (!asset) {
            return 'cancelled';
        }
        const jpeg = await consumeFile(asset.uri, ({ uri }) =>
            saveSquareJpeg(uri)
        );
        return {
            jpegBase64: await consumeFile(jpeg.uri, (file) => file.base64()),
        };
    },
    clearCaches: () =>
        Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
};
