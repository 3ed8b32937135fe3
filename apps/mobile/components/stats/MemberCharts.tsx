import { type GameId, getGame } from '@daymedal/domain';
import type { ReactNode } from 'react';

import type { Member, MemberStats } from '@/api/types';
import { DistributionChart } from '@/components/stats/DistributionChart';
import { HeadToHead } from '@/components/stats/HeadToHead';
import { RecentCalendar } from '@/components/stats/RecentCalendar';
import { Button } from '@/components/ui/Button';
import { StatusView } from '@/components/ui/StatusView';

interface MemberChartsProps {
    gameId: GameId;
    member: Member;
    stats: MemberStats;
    isViewer: boolean;
    onPlay: () => void;
}

export function MemberCharts({
    gameId,
    member,
    stats,
    isViewer,
    onPlay,
}: MemberChartsProps): ReactNode {
    const gameName = getGame(gameId).name;
    if (stats.playedCount === 0) {
        return (
            <StatusView
                icon="chart-bar"
                title="No scores yet"
                description={`Stats start with ${isViewer ? 'your' : 'their'} first ${gameName} score on this leaderboard.`}
            >
                {isViewer && (
                    <Button
                        label={`Play ${gameName}`}
                        size="small"
                        onPress={onPlay}
                    />
                )}
            </StatusView>
        );
    }
    return (
        <>
            {stats.headToHead && (
                <HeadToHead member={member} record={stats.headToHead} />
            )}
            <DistributionChart
                gameId={gameId}
                distribution={stats.distribution}
            />
            <RecentCalendar gameId={gameId} stats={stats} />
        </>
    );
}
