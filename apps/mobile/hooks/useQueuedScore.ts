import type { ParsedScore } from '@daymedal/domain';

import type { Leaderboard } from '@/api/types';
import { useUser } from '@/hooks/useUser';
import { parseStoredScore } from '@/lib/scores';
import { usePendingPostsStore } from '@/stores/pendingPostsStore';

/** Returns the viewer's unsent score for the day of `leaderboard`. */
export function useQueuedScore({
    gameId,
    puzzleDay,
    currentPuzzleDay,
    ranking,
}: Leaderboard): ParsedScore | undefined {
    const { id: viewerId } = useUser();
    const posts = usePendingPostsStore((state) => state.posts);
    if (ranking.some((entry) => entry.userId === viewerId)) {
        return undefined;
    }
    return posts
        .map((post) =>
            post.kind === 'score' && post.state !== 'failed'
                ? parseStoredScore(post.rawText, post.createdAt)
                : undefined
        )
        .find(
            (score) =>
                score?.gameId === gameId &&
                (score.puzzleDay ?? currentPuzzleDay) === puzzleDay
        );
}
