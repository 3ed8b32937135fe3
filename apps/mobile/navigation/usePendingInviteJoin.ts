import { useEffect, useEffectEvent, useState } from 'react';

import { useJoinBoard } from '@/api/calls/inviteHooks';
import { hasErrorCode, isRefusal } from '@/api/errors';
import type { Board } from '@/api/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { navigationRef, openAboveHome } from '@/navigation/routes';
import {
    clearPendingInvite,
    usePendingInviteStore,
} from '@/stores/pendingInviteStore';
import {
    presentErrorToast,
    presentSuccessToast,
    presentInfoToast,
} from '@/toast';

const BASE_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

function getAttemptDelay(failureCount: number): number {
    return Math.min(
        BASE_RETRY_DELAY_MS * (2 ** failureCount - 1),
        MAX_RETRY_DELAY_MS
    );
}

/** A late answer must not close a screen that the user has opened since. */
function isHomeOnTop(): boolean {
    return navigationRef.getRootState()?.routes.length === 1;
}

function reportJoined({ id: boardId, name }: Board): void {
    const openBoard = (): void =>
        openAboveHome({ name: 'Leaderboard', params: { boardId } });
    if (isHomeOnTop()) {
        presentSuccessToast(`You joined ${name}`);
        openBoard();
    } else {
        presentSuccessToast(`You joined ${name}`, {
            action: { label: 'Open', onClick: openBoard },
        });
    }
}

/** Join explains each refusal, and opens a board that the user is already on. */
function reportRefusal(code: string, error: Error): void {
    const openJoin = (): void =>
        openAboveHome({ name: 'Join', params: { code } });
    if (isHomeOnTop()) {
        openJoin();
    } else {
        presentErrorToast(`Couldn’t use invite ${code}`, {
            description: error.message,
            action: { label: 'View', onClick: openJoin },
        });
    }
}

/** Joins with the remembered invite, retrying until the server has answered. */
export function usePendingInviteJoin(): void {
    const pendingCode = usePendingInviteStore((state) => state.code);
    const isOnline = useIsOnline();
    const joinMutation = useJoinBoard();
    const [failureCount, setFailureCount] = useState(0);

    function handleError(error: Error, code: string): void {
        if (hasErrorCode(error, 'sessionRequired')) {
            return;
        }
        if (isRefusal(error)) {
            clearPendingInvite();
            reportRefusal(code, error);
            return;
        }
        if (failureCount === 0) {
            presentInfoToast('Your invite is saved', {
                description: 'You’ll join as soon as we can reach Daymedal.',
            });
        }
        setFailureCount(failureCount + 1);
    }

    const joinBoard = useEffectEvent((code: string) =>
        joinMutation.mutate(code, {
            onSuccess(board) {
                clearPendingInvite();
                reportJoined(board);
            },
            onError: handleError,
        })
    );

    useEffect(() => {
        // The offer belongs to the first sign-in only.
        usePendingInviteStore.setState({ isPasteOffered: false });
    }, []);

    useEffect(() => {
        if (pendingCode === null || !isOnline) {
            return undefined;
        }
        const timer = setTimeout(
            () => joinBoard(pendingCode),
            getAttemptDelay(failureCount)
        );
        return () => clearTimeout(timer);
    }, [pendingCode, isOnline, failureCount]);
}
