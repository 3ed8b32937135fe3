import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import {
    useCreateReadMarks,
    useUpdateReadPosition,
} from '@/api/calls/readHooks';
import type { Leaderboard } from '@/api/types';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUser } from '@/hooks/useUser';

/**
 * Reports the board's scores as read while the user can see them. Each write
 * causes a refetch through `board:changed`, so a refetch that brings nothing
 * new must not write again.
 */
export function useScoreReadState(
    boardId: string,
    leaderboard: Leaderboard | undefined
): void {
    const { id: viewerId } = useUser();
    const isFocused = useIsFocused();
    const isOnline = useIsOnline();
    const isInForeground = useIsInForeground();
    const isActive = isFocused && isInForeground && isOnline;
    const { mutate: updateReadPosition } = useUpdateReadPosition(boardId);
    const { mutateAsync: createReadMarks } = useCreateReadMarks();
    const markedIdsRef = useRef(new Set<string>());
    const sequence = leaderboard?.activitySequence;
    const ranking = leaderboard?.ranking;

    useEffect(() => {
        if (isActive && sequence !== undefined) {
            updateReadPosition({ channel: 'scores', sequence });
        }
    }, [isActive, boardId, sequence, updateReadPosition]);

    useEffect(() => {
        const markedIds = markedIdsRef.current;
        const scoreIds = (ranking ?? [])
            .filter(({ userId }) => userId !== viewerId)
            .map(({ scoreId }) => scoreId)
            .filter((scoreId) => !markedIds.has(scoreId));
        if (isActive && scoreIds.length > 0) {
            scoreIds.forEach((scoreId) => markedIds.add(scoreId));
            createReadMarks(scoreIds).catch(() =>
                scoreIds.forEach((scoreId) => markedIds.delete(scoreId))
            );
        }
    }, [isActive, ranking, viewerId, createReadMarks]);
}
