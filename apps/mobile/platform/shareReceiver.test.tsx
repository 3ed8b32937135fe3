import { act, render } from '@testing-library/react-native';
import { ShareIntentModule } from 'expo-share-intent';

import { PhoneShareReceiver } from '@/platform/shareReceiver';

// Only the native module is replaced; the library's hook and parser are real.
jest.mock('expo-share-intent/build/ExpoShareIntentModule', () => {
    const events = new (require('node:events').EventEmitter)();
    return {
        __esModule: true,
        default: {
            getShareIntent: jest.fn(),
            clearShareIntent: jest.fn(),
            emit: events.emit.bind(events),
            addListener(name: string, listener: () => void) {
                events.on(name, listener);
                return { remove: () => events.off(name, listener) };
            },
        },
    };
});
jest.mock('expo-linking', () => ({
    useLinkingURL: () => null,
    createURL: (path: string) => `daymedal://${path}`,
}));

const nativeModule = jest.mocked(ShareIntentModule!);

function emitShare(share: object) {
    return act(async () =>
        nativeModule.emit('onChange', { value: JSON.stringify(share) })
    );
}

function renderReceiver(onShare = jest.fn(async () => {})) {
    nativeModule.clearShareIntent.mockClear();
    render(<PhoneShareReceiver onShare={onShare} />);
    return onShare;
}

describe('PhoneShareReceiver', () => {
    it.each([
        [
            'all of a text with a link',
            { text: 'Wordle 2,031 3/6 https://example.com/a' },
            'Wordle 2,031 3/6 https://example.com/a',
        ],
        [
            'a URL',
            { weburls: [{ url: 'https://example.com/a', meta: '{}' }] },
            'https://example.com/a',
        ],
        [
            'an empty text for a file',
            { files: [{ path: 'a.html', mimeType: 'text/html' }] },
            '',
        ],
    ])('reports %s', async (_name, share, expectedText) => {
        const onShare = renderReceiver();

        await emitShare(share);

        expect(onShare.mock.calls).toEqual([[expectedText]]);
    });

    it('keeps the native copy and ignores a repeated event until the share is stored', async () => {
        const onShare = renderReceiver(jest.fn(() => new Promise(() => {})));

        await emitShare({ text: 'a' });
        await emitShare({ text: 'a' });

        expect(onShare).toHaveBeenCalledTimes(1);
        expect(nativeModule.clearShareIntent).not.toHaveBeenCalled();
    });

    it('reports the same text again once the first share is stored', async () => {
        const onShare = renderReceiver();

        await emitShare({ text: 'a' });
        await emitShare({ text: 'a' });

        expect(onShare).toHaveBeenCalledTimes(2);
    });
});
