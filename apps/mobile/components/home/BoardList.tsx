import type { ReactNode } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { BoardSummary } from '@/api/types';
import { BoardRow } from '@/components/home/BoardRow';
import { Card, Separator } from '@/components/ui/Card';
import { formatActivityTime } from '@/lib/dates';
import { durations } from '@/theme';

const ROW_TRANSITION = LinearTransition.duration(durations.medium);

interface BoardListProps {
    boards: BoardSummary[];
    now: Date;
    onPress: (boardId: string) => void;
    onLongPress: (boardId: string) => void;
}

export function BoardList({
    boards,
    now,
    onPress,
    onLongPress,
}: BoardListProps): ReactNode {
    return (
        <Card>
            {boards.map(({ lastActivityAt, ...board }, index) => (
                <Animated.View key={board.id} layout={ROW_TRANSITION}>
                    {index > 0 && <Separator />}
                    <BoardRow
                        {...board}
                        activityTime={formatActivityTime(lastActivityAt, now)}
                        onPress={onPress}
                        onLongPress={onLongPress}
                    />
                </Animated.View>
            ))}
        </Card>
    );
}
