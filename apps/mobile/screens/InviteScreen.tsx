import { createInviteMessage, MAX_MEMBERS_PER_BOARD } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReplaceInviteCode } from '@/api/calls/inviteHooks';
import { useLeaderboardQuery } from '@/api/calls/leaderboardHooks';
import { getErrorMessage } from '@/api/errors';
import { useServices } from '@/api/services';
import type { Board } from '@/api/types';
import { InviteCard } from '@/components/invites/InviteCard';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Heading } from '@/components/ui/Heading';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';
import { presentErrorToast, presentSuccessToast } from '@/toast';

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactNode {
    const boardQuery = useLeaderboardQuery(route.params.boardId);
    if (boardQuery.data) {
        return <BoardInvite board={boardQuery.data} />;
    }
    return (
        <Screen>
            <QueryFallback
                query={boardQuery}
                skeleton={
                    <View style={styles.skeleton}>
                        <Skeleton width="70%" height={32} />
                        <Skeleton width="80%" height={16} />
                        <Skeleton height={440} />
                    </View>
                }
            />
        </Screen>
    );
}

function BoardInvite({ board }: { board: Board }): ReactNode {
    const { clipboard, openShareSheet } = useServices().adapters;
    const isCreator = useUser().id === board.creatorId;
    const replaceMutation = useReplaceInviteCode(board.id);
    const replaceSheet = useSheet();
    const isFull = board.memberCount >= MAX_MEMBERS_PER_BOARD;

    async function copyText(text: string, confirmation: string): Promise<void> {
        await clipboard.copyText(text);
        presentSuccessToast(confirmation);
    }

    function shareInvite(): void {
        openShareSheet(
            createInviteMessage({ ...board, boardName: board.name })
        ).catch(() =>
            presentErrorToast('Couldn’t open sharing. Copy the link instead.')
        );
    }

    function replaceCode(): void {
        replaceMutation.mutate(undefined, {
            onSuccess: () => presentSuccessToast('Code replaced'),
            onError: (error) =>
                presentErrorToast('Couldn’t replace the code', {
                    description: getErrorMessage(error),
                }),
        });
    }

    return (
        <Screen
            hasOfflineBanner
            footer={
                <Button
                    label="Share invite link"
                    icon="export-variant"
                    isDisabled={isFull || replaceMutation.isPending}
                    onPress={shareInvite}
                />
            }
        >
            {isFull ? (
                <Heading
                    title="Leaderboard full"
                    description="Others can join once someone leaves."
                />
            ) : (
                <Heading
                    title="Bring your people"
                    description={`Anyone with this code can join ${board.name}.`}
                />
            )}
            <InviteCard
                board={board}
                onCopyCode={() => copyText(board.code, 'Code copied')}
                onCopyLink={() => copyText(board.inviteUrl, 'Link copied')}
            />
            {isCreator && (
                <Button
                    label="Replace code"
                    icon="refresh"
                    variant="plain"
                    size="small"
                    isLoading={replaceMutation.isPending}
                    onPress={() => replaceSheet.open()}
                    style={styles.replace}
                />
            )}
            <ConfirmSheet
                sheet={replaceSheet}
                title="Replace this code?"
                description={`${board.code}, its link and its QR code will stop working. Everyone who has joined stays.`}
                confirmLabel="Replace"
                isDestructive
                onConfirm={replaceCode}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    skeleton: { alignItems: 'center', gap: spacing.md },
    replace: { alignSelf: 'center', marginTop: -spacing.sm },
});
