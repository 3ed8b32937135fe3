import { type ReactNode, useLayoutEffect } from 'react';
import { RefreshControl } from 'react-native';

import { findCachedBoardSummary } from '@/api/boardCache';
import { useToggleReaction } from '@/api/calls/reactionHooks';
import { useCreateReadMarks } from '@/api/calls/readHooks';
import { useBoardRoom } from '@/api/realtime/useBoardRoom';
import { useServices } from '@/api/services';
import { BoardHeaderTitle } from '@/components/boards/BoardHeaderTitle';
import { GameGradientCard } from '@/components/games/GameCard';
import { DateSwitcher } from '@/components/leaderboard/DateSwitcher';
import { LeaderboardFooter } from '@/components/leaderboard/LeaderboardFooter';
import { LeaderboardHeaderButtons } from '@/components/leaderboard/LeaderboardHeaderButtons';
import { Standings } from '@/components/leaderboard/Standings';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useLeaderboardDay } from '@/hooks/useLeaderboardDay';
import { usePlayGame } from '@/hooks/usePlayGame';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScoreReadState } from '@/hooks/useScoreReadState';
import type { ScreenProps } from '@/navigation/routes';

const SKELETON = (
    <>
        <Skeleton height={216} />
        <Skeleton height={24} width={96} />
        <SkeletonRows rowCount={4} leadingSize={32} />
    </>
);

export function LeaderboardScreen({
    navigation,
    route,
}: ScreenProps<'Leaderboard'>): ReactNode {
    const { boardId, puzzleDay: requestedDay } = route.params;
    const { queryClient } = useServices();
    const showToday = (): void =>
        navigation.setParams({ puzzleDay: undefined });
    const { query, leaderboard, selection } = useLeaderboardDay(
        boardId,
        requestedDay,
        showToday
    );
    const pullToRefresh = useRefreshControl(query.refetch);
    const toggleReaction = useToggleReaction(boardId);
    const { mutate: createReadMarks } = useCreateReadMarks();
    const playGame = usePlayGame();
    useBoardRoom(boardId);
    useScoreReadState(boardId, leaderboard);

    const headerBoard =
        selection?.board ?? findCachedBoardSummary(queryClient, boardId);
    useLayoutEffect(() => {
        navigation.setOptions({
            title: headerBoard?.name ?? 'Leaderboard',
            headerTitle:
                headerBoard &&
                (() => <BoardHeaderTitle board={headerBoard} hasButtons />),
            headerRight: () => (
                <LeaderboardHeaderButtons
                    onInvite={() => navigation.navigate('Invite', { boardId })}
                    onOpenSettings={() =>
                        navigation.navigate('BoardSettings', { boardId })
                    }
                />
            ),
        });
    }, [navigation, boardId, headerBoard]);

    const dateSwitcher = selection && (
        <DateSwitcher
            {...selection}
            isLoading={query.isPlaceholderData && query.isFetching}
            onSelect={(puzzleDay) =>
                puzzleDay === selection.currentPuzzleDay
                    ? showToday()
                    : navigation.setParams({ puzzleDay })
            }
        />
    );

    return (
        <Screen
            hasOfflineBanner={selection !== undefined}
            refreshControl={<RefreshControl {...pullToRefresh} />}
            footer={
                <LeaderboardFooter
                    unreadMessageCount={
                        selection?.board.unreadMessageCount ?? 0
                    }
                    onOpenChat={() => navigation.navigate('Chat', { boardId })}
                    onShowToday={
                        requestedDay === undefined ? undefined : showToday
                    }
                />
            }
        >
            {leaderboard && selection ? (
                <Standings
                    leaderboard={leaderboard}
                    currentPuzzleDay={selection.currentPuzzleDay}
                    dateSwitcher={dateSwitcher}
                    onReadScores={createReadMarks}
                    onReact={({ scoreId, reactions }, emoji) =>
                        toggleReaction({
                            targetType: 'score',
                            targetId: scoreId,
                            emoji,
                            reactions,
                        })
                    }
                    onSelectMember={(userId) =>
                        navigation.navigate('MemberStats', { boardId, userId })
                    }
                    onOpenWinTables={() =>
                        navigation.navigate('WinTables', {
                            boardId,
                            puzzleDay: requestedDay,
                        })
                    }
                    onInvite={() => navigation.navigate('Invite', { boardId })}
                    onPlay={() => playGame(leaderboard.gameId)}
                    onPaste={(text) => navigation.navigate('Paste', { text })}
                />
            ) : (
                <>
                    {selection && (
                        <GameGradientCard gameId={selection.board.gameId}>
                            {dateSwitcher}
                        </GameGradientCard>
                    )}
                    <QueryFallback query={query} skeleton={SKELETON} />
                </>
            )}
        </Screen>
    );
}
