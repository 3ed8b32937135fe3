import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useUpdateReadPosition } from '@/api/calls/readHooks';
import type { MessageHistory } from '@/api/messageCache';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Includes the messages and reactions that arrived as events. */
function getLatestSequence({ pages }: MessageHistory): number {
    return pages
        .flatMap((page) => page.messages)
        .flatMap((message) => [message, ...message.reactions])
        .reduce(
            (latest, { sequence }) => Math.max(latest, sequence),
            pages[0]?.activitySequence ?? 0
        );
}

/** Marks `history` as read, but only while the user can see it. */
export function useChatReadPosition(
    boardId: string,
    history: MessageHistory | undefined
): void {
    const { mutate: updateReadPosition } = useUpdateReadPosition(boardId);
    const isFocused = useIsFocused();
    const isInForeground = useIsInForeground();
    const isOnline = useIsOnline();
    const canUpdate = isFocused && isInForeground && isOnline;
    const sequence = history && getLatestSequence(history);

    useEffect(() => {
        if (canUpdate && sequence !== undefined) {
            updateReadPosition({ channel: 'messages', sequence });
        }
    }, [canUpdate, sequence, updateReadPosition]);
}
