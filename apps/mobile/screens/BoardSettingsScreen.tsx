import {
    countCodePoints,
    getGame,
    MAX_BOARD_NAME_LENGTH,
} from '@daymedal/domain';
import {
    type NavigationAction,
    usePreventRemove,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useLeaderboardQuery } from '@/api/calls/leaderboardHooks';
import {
    useRemoveMember,
    useUpdateMembership,
} from '@/api/calls/membershipHooks';
import type { Leaderboard } from '@/api/types';
import { LeaveBoardSheet } from '@/components/boards/LeaveBoardSheet';
import { MemberSection } from '@/components/boards/MemberSection';
import { GameTile } from '@/components/games/GameTile';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Row, SwitchRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { useRenameForm } from '@/hooks/useRenameForm';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/routes';
import { showSuccessToast } from '@/toast';

type Props = ScreenProps<'BoardSettings'>;

export function BoardSettingsScreen({ navigation, route }: Props): ReactNode {
    const query = useLeaderboardQuery(route.params.boardId);
    return query.data ? (
        <BoardSettings board={query.data} navigation={navigation} />
    ) : (
        <Screen hasOfflineBanner>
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
    const removeMember = useRemoveMember();
    const leaveSheet = useSheet();
    const discardSheet = useSheet<NavigationAction>();
    const gameName = getGame(board.gameId).name;
    const removingUserId = removeMember.isPending
        ? removeMember.variables.userId
        : undefined;

    usePreventRemove(renameForm.isChanged, ({ data: { action } }) => {
        // The app resets the stack when the board is gone or a link opens.
        if (action.type === 'RESET') {
            navigation.dispatch(action);
        } else {
            discardSheet.open(action);
        }
    });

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
                    hint={`${countCodePoints(renameForm.name)}/${MAX_BOARD_NAME_LENGTH}`}
                    value={renameForm.name}
                    error={renameForm.error}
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
                    subtitle="No notifications, mentions included"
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
                removingUserId={removingUserId}
                onSelect={(userId) =>
                    navigation.navigate('MemberStats', { boardId, userId })
                }
                onRemove={({ userId, name }) =>
                    removeMember.mutate(
                        { boardId, userId },
                        {
                            onSuccess: () =>
                                showSuccessToast(`${name} was removed.`),
                        }
                    )
                }
            />
            <RowGroup>
                <Row
                    title="Leave leaderboard"
                    icon="logout"
                    isDestructive
                    trailing={
                        removingUserId === viewerId && <ActivityIndicator />
                    }
                    onPress={() => leaveSheet.open()}
                />
            </RowGroup>
            <LeaveBoardSheet
                sheet={leaveSheet}
                boardName={board.name}
                consequence={getLeaveConsequence(board, viewerId)}
                onConfirm={() =>
                    removeMember.mutate({ boardId, userId: viewerId })
                }
            />
            <ConfirmSheet
                sheet={discardSheet}
                title="Discard the new name?"
                description={`The leaderboard will still be called “${board.name}”.`}
                confirmLabel="Discard"
                cancelLabel="Keep editing"
                isDestructive
                onConfirm={() =>
                    discardSheet.subject &&
                    navigation.dispatch(discardSheet.subject)
                }
            />
        </Screen>
    );
}
