import { getGame, MAX_BOARD_NAME_LENGTH } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useLeaderboardQuery } from '@/api/calls/leaderboardHooks';
import {
    useLeaveBoard,
    useMemberRemovals,
    useUpdateMembership,
} from '@/api/calls/membershipHooks';
import type { Leaderboard } from '@/api/types';
import { LeaveBoardSheet } from '@/components/boards/LeaveBoardSheet';
import { MemberSection } from '@/components/boards/MemberSection';
import { GameTile } from '@/components/games/GameTile';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Row, SwitchRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRenameForm } from '@/hooks/useRenameForm';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/routes';

type Props = ScreenProps<'BoardSettings'>;

export function BoardSettingsScreen({ navigation, route }: Props): ReactNode {
    const query = useLeaderboardQuery(route.params.boardId);
    return query.data ? (
        <BoardSettings board={query.data} navigation={navigation} />
    ) : (
        <Screen>
            <QueryFallback
                query={query}
                skeleton={<SkeletonRows rowCount={5} />}
            />
        </Screen>
    );
}

/** The server lists `members` in the order of joining. */
function getLeaveConsequence(
    { members, creatorId }: Leaderboard,
    viewerId: string
): string | undefined {
    const successor = members.find((member) => member.userId !== viewerId);
    if (!successor) {
        return 'You’re its only member, so the leaderboard will be deleted.';
    }
    return creatorId === viewerId
        ? `${successor.name} will become its creator.`
        : undefined;
}

function BoardSettings({
    board,
    navigation,
}: Pick<Props, 'navigation'> & { board: Leaderboard }): ReactNode {
    const { id: boardId } = board;
    const { id: viewerId } = useUser();
    const renameForm = useRenameForm(boardId, board.name);
    const updateMembership = useUpdateMembership();
    const leaveBoard = useLeaveBoard(viewerId);
    const { removingUserIds, removeMember } = useMemberRemovals(boardId);
    const leaveSheet = useSheet();
    const gameName = getGame(board.gameId).name;
    const discardGuard = useDiscardGuard(renameForm.isChanged);

    return (
        <Screen
            hasOfflineBanner
            footer={
                renameForm.isChanged && (
                    <Button
                        label="Save name"
                        isLoading={renameForm.isSaving}
                        onPress={renameForm.save}
                    />
                )
            }
        >
            {board.creatorId === viewerId ? (
                <TextField
                    label="Leaderboard name"
                    hint={`${renameForm.nameLength}/${MAX_BOARD_NAME_LENGTH}`}
                    value={renameForm.name}
                    error={renameForm.error}
                    autoComplete="off"
                    returnKeyType="done"
                    onChangeText={renameForm.setName}
                    onSubmitEditing={renameForm.save}
                />
            ) : (
                <RowGroup>
                    <Row
                        title={board.name}
                        subtitle={gameName}
                        leading={<GameTile gameId={board.gameId} size={40} />}
                        isEmphasized
                    />
                </RowGroup>
            )}
            <RowGroup>
                <SwitchRow
                    title="Mute"
                    subtitle="No notifications, even for mentions"
                    icon="bell-off-outline"
                    isOn={board.muted}
                    onChange={(muted) =>
                        updateMembership.mutate({ boardId, muted })
                    }
                />
                <Row
                    title="Invite friends"
                    subtitle={board.code}
                    icon="account-plus-outline"
                    hasChevron
                    onPress={() => navigation.navigate('Invite', { boardId })}
                />
            </RowGroup>
            <MemberSection
                board={board}
                viewerId={viewerId}
                removingUserIds={removingUserIds}
                onSelect={(userId) =>
                    navigation.navigate('MemberStats', { boardId, userId })
                }
                onRemove={removeMember}
            />
            <RowGroup>
                <Row
                    title="Leave leaderboard"
                    icon="logout"
                    isDestructive
                    trailing={leaveBoard.isPending && <ActivityIndicator />}
                    onPress={
                        leaveBoard.isPending
                            ? undefined
                            : () => leaveSheet.open()
                    }
                />
            </RowGroup>
            <LeaveBoardSheet
                sheet={leaveSheet}
                boardName={board.name}
                consequence={getLeaveConsequence(board, viewerId)}
                onConfirm={() => leaveBoard.mutate(boardId)}
            />
            <DiscardSheet
                guard={discardGuard}
                title="Discard the new name?"
                description={`The leaderboard will still be called “${board.name}”.`}
            />
        </Screen>
    );
}
