import { act } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { ShareReceiverProps } from '@/platform/shareReceiver';

export function createFakeShareSheet() {
    const launchTexts: string[] = [];
    let receiveShare: ShareReceiverProps['onShare'] | undefined;

    function ShareReceiver({ onShare }: ShareReceiverProps) {
        useEffect(() => {
            receiveShare = onShare;
            for (const text of launchTexts.splice(0)) {
                void Promise.resolve(text).then(onShare);
            }
        }, [onShare]);
        return null;
    }

    return {
        ShareReceiver,
        /** Shares `text` to the running app. */
        shareText: (text: string) => act(() => receiveShare!(text)),
        /** Makes `text` the share that launches the app. */
        setLaunchShare: (text: string) => launchTexts.push(text),
    };
}
