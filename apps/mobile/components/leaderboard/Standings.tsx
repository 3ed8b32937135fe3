import type { ReactionEmoji } from '@daymedal/domain';
import { type ReactNode, useCallback } from 'react';

import type { Leaderboard } from '@/api/types';
import { GameGradientCard } from '@/components/games/GameCard';
import { InvitePrompt } from '@/components/leaderboard/InvitePrompt';
import { MedalArea } from '@/components/leaderboard/MedalArea';
import {
    type MemberList,
    MemberListSheet,
} from '@/components/leaderboard/MemberListSheet';
import { PlayPrompt } from '@/components/leaderboard/PlayPrompt';
import { Ranking } from '@/components/leaderboard/Ranking';
import {
    type ScoreSelection,
    ScoreSheet,
} from '@/components/leaderboard/ScoreSheet';
import { WeeklyPodium } from '@/components/leaderboard/WeeklyPodium';
import { useQueuedScore } from '@/hooks/useQueuedScore';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import { listRankedScores, type RankedScore } from '@/lib/standings';

interface StandingsProps {
    leaderboard: Leaderboard;
    currentPuzzleDay: number;
    dateSwitcher: ReactNode;
    /** Must be stable: every memoized ranking row depends on it. */
    onReadScores: (scoreIds: string[]) => void;
    onReact: (score: RankedScore, emoji: ReactionEmoji) => void;
    onSelectMember: (userId: string) => void;
    onOpenWinTables: () => void;
    onInvite: () => void;
    onPlay: () => void;
    onPaste: (text: string) => void;
}

/** One day's medals, ranking and weekly podium, with the sheets that they open. */
export function Standings({
    leaderboard,
    currentPuzzleDay,
    dateSwitcher,
    onReadScores,
    onReact,
    onSelectMember,
    onOpenWinTables,
    onInvite,
    onPlay,
    onPaste,
}: StandingsProps): ReactNode {
    const { id: viewerId } = useUser();
    const queuedScore = useQueuedScore(leaderboard);
    const scoreSheet = useSheet<ScoreSelection>();
    const memberSheet = useSheet<MemberList>();
    const { gameId, puzzleDay } = leaderboard;
    const isPastDay = puzzleDay < currentPuzzleDay;
    const isPlayOffered =
        puzzleDay === currentPuzzleDay &&
        !queuedScore &&
        !leaderboard.hasPlayedToday;

    const { open: openScoreSheet } = scoreSheet;
    const selectScore = useCallback(
        (selection: ScoreSelection) => {
            openScoreSheet(selection);
            if (selection.score.userId !== viewerId) {
                onReadScores([selection.score.scoreId]);
            }
        },
        [openScoreSheet, onReadScores, viewerId]
    );

    function selectMembers(list: MemberList): void {
        const [firstEntry, secondEntry] = list.entries;
        if (firstEntry && !secondEntry) {
            onSelectMember(firstEntry.member.userId);
        } else {
            memberSheet.open(list);
        }
    }

    return (
        <>
            <GameGradientCard gameId={gameId}>
                {dateSwitcher}
                <MedalArea
                    gameId={gameId}
                    scores={listRankedScores(leaderboard)}
                    viewerId={viewerId}
                    isPastDay={isPastDay}
                    onSelectMembers={selectMembers}
                />
                {isPlayOffered && (
                    <PlayPrompt
                        gameId={gameId}
                        onPlay={onPlay}
                        onPaste={onPaste}
                    />
                )}
            </GameGradientCard>
            {leaderboard.memberCount === 1 && (
                <InvitePrompt onInvite={onInvite} />
            )}
            <Ranking
                leaderboard={leaderboard}
                queuedScore={queuedScore}
                viewerId={viewerId}
                isPastDay={isPastDay}
                onSelectScore={selectScore}
                onSelectMembers={selectMembers}
            />
            <WeeklyPodium
                leaderboard={leaderboard}
                currentPuzzleDay={currentPuzzleDay}
                viewerId={viewerId}
                onSelectMembers={selectMembers}
                onOpenWinTables={onOpenWinTables}
            />
            <ScoreSheet
                sheet={scoreSheet}
                leaderboard={leaderboard}
                viewerId={viewerId}
                onReact={onReact}
                onSelectMember={onSelectMember}
            />
            <MemberListSheet
                sheet={memberSheet}
                viewerId={viewerId}
                onSelectMember={onSelectMember}
            />
        </>
    );
}
