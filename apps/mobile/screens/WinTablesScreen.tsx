import { type ReactNode, useLayoutEffect, useState } from 'react';
import { RefreshControl } from 'react-native';

import { useLeaderboardQuery } from '@/api/calls/leaderboardHooks';
import { useWinTablesQuery } from '@/api/calls/statsHooks';
import type { Leaderboard, WinTables } from '@/api/types';
import { BoardHeaderTitle } from '@/components/boards/BoardHeaderTitle';
import { WinTable } from '@/components/stats/WinTable';
import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { StatusView } from '@/components/ui/StatusView';
import { usePlayGame } from '@/hooks/usePlayGame';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import {
    formatPeriodRange,
    listWinEntries,
    type WinPeriod,
} from '@/lib/winTables';
import type { ScreenProps } from '@/navigation/routes';

const PERIOD_OPTIONS = [
    { value: 'week', label: 'Week' },
    { value: 'month', label: 'Month' },
    { value: 'allTime', label: 'All time' },
] as const;

const SKELETON = (
    <>
        <Skeleton height={204} />
        <Skeleton height={24} width={96} />
        <SkeletonRows rowCount={4} leadingSize={32} />
    </>
);

interface PeriodWinsProps {
    board: Leaderboard;
    tables: WinTables;
    period: WinPeriod;
    onShowAllTime: () => void;
    onSelectMember: (userId: string) => void;
}

function PeriodWins({
    board,
    tables,
    period,
    onShowAllTime,
    onSelectMember,
}: PeriodWinsProps): ReactNode {
    const playGame = usePlayGame();
    const entries = listWinEntries(tables[period], board.members);
    const dateRange = formatPeriodRange(board, period, tables.puzzleDay);

    if (entries.some(({ winCount }) => winCount > 0)) {
        return (
            <WinTable
                gameId={board.gameId}
                dateRange={dateRange}
                entries={entries}
                onSelectMember={onSelectMember}
            />
        );
    }
    if (
        period !== 'allTime' &&
        tables.allTime.some((row) => row.winCount > 0)
    ) {
        return (
            <StatusView
                icon="trophy-outline"
                title={`No wins this ${period}`}
                description={dateRange}
            >
                <Button
                    label="See all time"
                    variant="tinted"
                    size="small"
                    onPress={onShowAllTime}
                />
            </StatusView>
        );
    }
    return (
        <StatusView
            icon="trophy-outline"
            title="No wins yet"
            description="Each day’s best score earns a win."
        >
            {!board.hasPlayedToday && (
                <Button
                    label="Play today’s puzzle"
                    size="small"
                    onPress={() => playGame(board.gameId)}
                />
            )}
        </StatusView>
    );
}

export function WinTablesScreen({
    navigation,
    route,
}: ScreenProps<'WinTables'>): ReactNode {
    const { boardId, puzzleDay } = route.params;
    const [period, setPeriod] = useState<WinPeriod>('week');
    const boardQuery = useLeaderboardQuery(boardId);
    const tablesQuery = useWinTablesQuery(boardId, puzzleDay);
    const pullToRefresh = useRefreshControl(tablesQuery.refetch);
    const board = boardQuery.data;

    useLayoutEffect(() => {
        navigation.setOptions({
            headerTitle: board && (() => <BoardHeaderTitle board={board} />),
        });
    }, [navigation, board]);

    return (
        <Screen
            hasOfflineBanner={tablesQuery.data !== undefined}
            refreshControl={<RefreshControl {...pullToRefresh} />}
        >
            <SegmentedControl
                label="Period"
                options={PERIOD_OPTIONS}
                selectedValue={period}
                onSelect={setPeriod}
            />
            {board && tablesQuery.data ? (
                <PeriodWins
                    board={board}
                    tables={tablesQuery.data}
                    period={period}
                    onShowAllTime={() => setPeriod('allTime')}
                    onSelectMember={(userId) =>
                        navigation.navigate('MemberStats', { boardId, userId })
                    }
                />
            ) : (
                <QueryFallback
                    query={board ? tablesQuery : boardQuery}
                    skeleton={SKELETON}
                />
            )}
        </Screen>
    );
}
