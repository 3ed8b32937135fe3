import { ImageManipulator } from 'expo-image-manipulator';
import {
    launchImageLibraryAsync,
    requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { phonePhotos } from '@/platform/photos';

const mockDeleteFile = jest.fn();

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
    File: function (uri: string) {
        return {
            uri,
            base64: async () => `base64 of ${uri}`,
            delete: () => mockDeleteFile(uri),
        };
    },
}));

function mockLibrary({ isGranted = true, isCancelled = false } = {}) {
    const context = {
        crop: jest.fn().mockReturnThis(),
        resize: jest.fn().mockReturnThis(),
        renderAsync: jest.fn().mockResolvedValue({
            width: 4000,
            height: 3000,
            saveAsync: async () => ({ uri: 'square.jpg' }),
        }),
    };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
    jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({
        granted: isGranted,
    });
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({
        assets: isCancelled ? null : [{ uri: 'picked.heic' }],
    });
    mockDeleteFile.mockClear();
    return context;
}

describe('phonePhotos.pickPhoto', () => {
    it('returns the central square, scaled down', async () => {
        const { crop, resize } = mockLibrary();

        expect(await phonePhotos.pickPhoto()).toEqual({
            jpegBase64: 'base64 of square.jpg',
        });
        expect(crop).toHaveBeenCalledWith({
            originX: 500,
            originY: 0,
            width: 3000,
            height: 3000,
        });
        expect(resize).toHaveBeenCalledWith({ width: 640 });
    });

    it('deletes both copies of the photo', async () => {
        mockLibrary();

        await phonePhotos.pickPhoto();

        expect(mockDeleteFile.mock.calls).toEqual([
            ['picked.heic'],
            ['square.jpg'],
        ]);
    });

    it('deletes a file that is not an image', async () => {
        mockLibrary().renderAsync.mockRejectedValue(new Error('Not an image'));

        await expect(phonePhotos.pickPhoto()).rejects.toThrow('Not an image');
        expect(mockDeleteFile.mock.calls).toEqual([['picked.heic']]);
    });

    it('reports a refused permission', async () => {
        mockLibrary({ isGranted: false });

        expect(await phonePhotos.pickPhoto()).toBe('denied');
    });

    it('reports a closed picker', async () => {
        mockLibrary({ isCancelled: true });

        expect(await phonePhotos.pickPhoto()).toBe('cancelled');
    });
});
