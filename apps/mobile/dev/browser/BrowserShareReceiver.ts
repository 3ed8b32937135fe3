import { useEffect } from 'react';

import type { ShareReceiverProps } from '@/platform/shareReceiver';

/** Stands in for the share sheet: `dev:share` carries the text as its detail. */
export function BrowserShareReceiver({ onShare }: ShareReceiverProps): null {
    useEffect(() => {
        const handleEvent = (event: Event): void =>
            void onShare((event as CustomEvent<string>).detail);
        window.addEventListener('dev:share', handleEvent);
        return () => window.removeEventListener('dev:share', handleEvent);
    }, [onShare]);
    return null;
}
