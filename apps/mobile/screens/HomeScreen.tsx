import type { ReactNode } from 'react';

import { useHomeQuery } from '@/api/calls/homeHooks';
import { GameTile } from '@/components/games/GameTile';
import { PasteButton } from '@/components/paste/PasteButton';
import { RowGroup } from '@/components/ui/Card';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/routes';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
    const homeQuery = useHomeQuery();
    return (
        <Screen
            hasHeader={false}
            hasOfflineBanner
            footer={
                <PasteButton
                    label="Paste a score"
                    onPaste={(text) => navigation.navigate('Paste', { text })}
                />
            }
        >
            <Text variant="largeTitle" role="heading">
                Leaderboards
            </Text>
            {homeQuery.data ? (
                <RowGroup>
                    {homeQuery.data.boards.map((board) => (
                        <Row
                            key={board.id}
                            title={board.name}
                            subtitle={board.lastActivityPreview}
                            leading={
                                <GameTile gameId={board.gameId} size={40} />
                            }
                            onPress={() =>
                                navigation.navigate('Leaderboard', {
                                    boardId: board.id,
                                })
                            }
                        />
                    ))}
                </RowGroup>
            ) : (
                <QueryFallback
                    query={homeQuery}
                    skeleton={<SkeletonRows rowCount={4} />}
                />
            )}
        </Screen>
    );
}
