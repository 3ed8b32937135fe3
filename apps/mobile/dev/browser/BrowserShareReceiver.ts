import { useEffect } from 'react';

import { subscribeToWindowEvent } from '@/dev/browser/windowEvents';
import type { ShareReceiverProps } from '@/platform/shareReceiver';

/** Stands in for the share sheet: `dev:share` carries the text as its detail. */
export function BrowserShareReceiver({ onShare }: ShareReceiverProps): null {
    useEffect(
        () =>
            subscribeToWindowEvent<string>(
                'dev:share',
                (text) => void onShare(text)
            ),
        [onShare]
    );
    return null;
}
