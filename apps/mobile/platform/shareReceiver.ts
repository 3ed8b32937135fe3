import { useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';

export interface ShareReceiverProps {
    /**
     * Called for the share that launched the app and for each later one, with
     * an empty `text` for a share without any. Resolves once it is stored.
     */
    onShare: (text: string) => Promise<void>;
}

/** A component, because expo-share-intent offers only a hook. */
export function PhoneShareReceiver({ onShare }: ShareReceiverProps): null {
    const { hasShareIntent, shareIntent, error, resetShareIntent } =
        useShareIntent({ resetOnBackground: false });
    // Text with a link has the type 'weburl', and `text` still holds all of it.
    const sharedText =
        hasShareIntent || error ? (shareIntent.text ?? '') : null;

    const consumeShare = useEffectEvent(async (text: string) => {
        await onShare(text);
        resetShareIntent();
    });

    // iOS can report one share twice, so the effect depends on the text alone.
    useEffect(() => {
        if (sharedText !== null) {
            void consumeShare(sharedText);
        }
    }, [sharedText]);

    return null;
}
