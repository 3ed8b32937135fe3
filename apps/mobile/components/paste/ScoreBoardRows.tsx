import { type GameId, getGameNoun } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Placement } from '@/api/types';
import { GameTile } from '@/components/games/GameTile';
import { RankBadge } from '@/components/leaderboard/RankBadge';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { PastedScore } from '@/lib/scoreStatus';
import { formatOrdinal } from '@/lib/text';

const TILE_SIZE = 32;

export interface ScoreActions {
    onOpenBoard: (boardId: string, puzzleDay: number) => void;
    onCreateBoard: (gameId: GameId) => void;
}

function describePlacement({ rank, playerCount }: Placement): string {
    return playerCount === 1
        ? 'First to play'
        : `${formatOrdinal(rank)} of ${playerCount}`;
}

function renderRows(
    { gameId, puzzleDay, boards, status }: PastedScore,
    { onOpenBoard, onCreateBoard }: ScoreActions
): ReactNode {
    const gameNoun = getGameNoun(gameId);
    const tile = <GameTile gameId={gameId} size={TILE_SIZE} />;
    const isOnServer =
        status.kind === 'posted' || status.kind === 'alreadyPosted';
    const placements =
        status.kind === 'posted' ? status.score.placements : null;

    if ((placements ?? boards)?.length === 0) {
        return isOnServer || status.kind === 'waiting' ? (
            <Row
                title={`Create a ${gameNoun} leaderboard`}
                subtitle="Invite friends and see who wins."
                leading={tile}
                hasChevron
                onPress={() => onCreateBoard(gameId)}
            />
        ) : (
            <Row
                title={`No ${gameNoun} leaderboard yet`}
                subtitle="Save the score now and create one next."
                leading={tile}
            />
        );
    }
    if (placements) {
        return placements.map((placement) => (
            <Row
                key={placement.boardId}
                title={placement.boardName}
                subtitle={describePlacement(placement)}
                leading={
                    <RankBadge rank={placement.rank} medal={placement.medal} />
                }
                isEmphasized
                hasChevron
                onPress={() => onOpenBoard(placement.boardId, puzzleDay)}
            />
        ));
    }
    if (!boards) {
        return <Row title={`Your ${gameNoun} leaderboards`} leading={tile} />;
    }
    return boards.map(({ id, name }) => (
        <Row
            key={id}
            title={name}
            leading={tile}
            hasChevron={isOnServer}
            onPress={isOnServer ? () => onOpenBoard(id, puzzleDay) : undefined}
        />
    ));
}

/** The boards that a score goes to, and its rank on each once posted. */
export function ScoreBoardRows({
    entry,
    isNested = false,
    ...actions
}: ScoreActions & { entry: PastedScore; isNested?: boolean }): ReactNode {
    return (
        <RowGroup style={isNested && styles.nested}>
            {renderRows(entry, actions)}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    nested: { borderRadius: 0 },
});
