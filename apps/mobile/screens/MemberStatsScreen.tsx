import { type ReactNode, useLayoutEffect } from 'react';
import { RefreshControl } from 'react-native';

import { useMemberStatsQuery } from '@/api/calls/statsHooks';
import { hasErrorCode } from '@/api/errors';
import { BoardHeaderTitle } from '@/components/boards/BoardHeaderTitle';
import { SafetyRows } from '@/components/safety/SafetyRows';
import { FormerMemberView } from '@/components/stats/FormerMemberView';
import { MemberCharts } from '@/components/stats/MemberCharts';
import { MemberSummary } from '@/components/stats/MemberSummary';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useBoardMember } from '@/hooks/useBoardMember';
import { useMemberBlock } from '@/hooks/useMemberBlock';
import { usePlayGame } from '@/hooks/usePlayGame';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/routes';

const SKELETON = (
    <>
        <Skeleton height={132} />
        <Skeleton height={24} width={96} />
        <Skeleton height={220} />
    </>
);

export function MemberStatsScreen({
    navigation,
    route,
}: ScreenProps<'MemberStats'>): ReactNode {
    const { boardId, userId } = route.params;
    const isViewer = useUser().id === userId;
    const { boardQuery, member, hasLeft } = useBoardMember(boardId, userId);
    const statsQuery = useMemberStatsQuery(boardId, userId);
    const pullToRefresh = useRefreshControl(statsQuery.refetch);
    const block = useMemberBlock(userId);
    const playGame = usePlayGame();
    const board = boardQuery.data;
    const stats = statsQuery.data;

    useLayoutEffect(() => {
        navigation.setOptions({
            headerTitle: board && (() => <BoardHeaderTitle board={board} />),
        });
    }, [navigation, board]);

    const isFormerMember =
        hasLeft || hasErrorCode(statsQuery.error, 'memberNotFound');
    if (isFormerMember || !board || !member) {
        return (
            <Screen>
                {isFormerMember ? (
                    <FormerMemberView onGoBack={() => navigation.goBack()} />
                ) : (
                    <QueryFallback query={boardQuery} skeleton={SKELETON} />
                )}
            </Screen>
        );
    }

    const blockedCaption = block.isBlocked ? 'Blocked' : undefined;
    return (
        <Screen
            hasOfflineBanner={stats !== undefined}
            refreshControl={<RefreshControl {...pullToRefresh} />}
        >
            <MemberSummary
                gameId={board.gameId}
                member={member}
                caption={isViewer ? 'You' : blockedCaption}
                stats={stats}
            />
            {stats ? (
                <MemberCharts
                    gameId={board.gameId}
                    member={member}
                    stats={stats}
                    isViewer={isViewer}
                    onPlay={() => playGame(board.gameId)}
                />
            ) : (
                <QueryFallback query={statsQuery} skeleton={SKELETON} />
            )}
            {!isViewer && (
                <SafetyRows
                    member={member}
                    block={block}
                    onReport={() =>
                        navigation.navigate('Report', { boardId, userId })
                    }
                />
            )}
        </Screen>
    );
}
