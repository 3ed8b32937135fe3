import type { ReactNode } from 'react';

import { createPendingScore } from '@/api/queue/createPendingScore';
import { useServices } from '@/api/services';
import { classifyText, type TextContent } from '@/lib/classifyText';
import { receiveInvite } from '@/navigation/receiveInvite';
import { openAboveHome } from '@/navigation/routes';
import { cancelPasteOffer } from '@/navigation/usePasteOffer';
import { getServerTime } from '@/stores/clockStore';
import { usePendingPostsStore } from '@/stores/pendingPostsStore';
import { type SessionStatus, useSessionStatus } from '@/stores/sessionStore';
import {
    addSharedScores,
    useSharedScoresStore,
} from '@/stores/sharedScoresStore';
import {
    presentErrorToast,
    presentStorageErrorToast,
    presentInfoToast,
} from '@/toast';

async function receiveScores(
    { scores, refusals }: Extract<TextContent, { kind: 'scores' }>,
    sharedAt: Date,
    status: SessionStatus
): Promise<void> {
    const unsentPosts = [
        ...useSharedScoresStore.getState().scores,
        // While signed out, the queue can belong to another account.
        ...(status === 'ready' ? usePendingPostsStore.getState().posts : []),
    ];
    await addSharedScores(
        scores.map((score) => createPendingScore(score, sharedAt, unsentPosts))
    );
    if (status === 'inSetup') {
        presentInfoToast('Score saved', {
            description: 'It posts as soon as you’re set up.',
        });
    }
    if (refusals.length > 0) {
        presentErrorToast('Part of that share was left out', {
            description: refusals.map(({ message }) => message).join('\n'),
        });
    }
}

async function receiveShare(
    text: string,
    status: SessionStatus
): Promise<void> {
    const sharedAt = getServerTime();
    const content = classifyText(text, sharedAt);
    cancelPasteOffer();

    if (content.kind === 'scores') {
        await receiveScores(content, sharedAt, status);
    } else if (content.kind === 'invite') {
        receiveInvite(content.code, status);
    } else if (status === 'ready') {
        openAboveHome({ name: 'Paste', params: { text, isShared: true } });
    } else {
        presentErrorToast('Couldn’t read a score from that share.', {
            description: content.refusals[0]?.message,
        });
    }
}

/** Takes what the share sheet sends, in every session state. */
export function ShareListener(): ReactNode {
    const { ShareReceiver } = useServices().adapters;
    const status = useSessionStatus();
    return (
        <ShareReceiver
            onShare={(text) =>
                receiveShare(text, status).catch(presentStorageErrorToast)
            }
        />
    );
}
