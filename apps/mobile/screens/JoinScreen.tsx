import { countCodePoints, getGame } from '@daymedal/domain';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Board } from '@/api/types';
import { InviteCodeField } from '@/components/invites/InviteCodeField';
import {
    InvitePreviewCard,
    InvitePreviewSkeleton,
} from '@/components/invites/InvitePreviewCard';
import { JoinNotice } from '@/components/invites/JoinNotice';
import { PasteButton } from '@/components/paste/PasteButton';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { type JoinForm, useJoinForm } from '@/hooks/useJoinForm';
import { openAboveHome, type ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';
import { presentSuccessToast } from '@/toast';

/** A longer name wraps the button's label on the narrowest phone. */
const MAX_BUTTON_NAME_LENGTH = 20;

function getActionLabels(
    verb: string,
    boardName: string
): Pick<ButtonProps, 'label' | 'accessibilityLabel'> {
    const fullLabel = `${verb} ${boardName}`;
    return {
        label:
            countCodePoints(boardName) > MAX_BUTTON_NAME_LENGTH
                ? verb
                : fullLabel,
        accessibilityLabel: fullLabel,
    };
}

function openBoard(boardId: string): void {
    openAboveHome({ name: 'Leaderboard', params: { boardId } });
}

function openJoinedBoard(board: Board): void {
    presentSuccessToast(`You joined ${board.name}`);
    openBoard(board.id);
}

function renderMainAction(form: JoinForm): ReactNode {
    const { preview, problem } = form;
    if (preview && form.canJoin) {
        return (
            <Button
                {...getActionLabels('Join', preview.name)}
                isLoading={form.isJoining}
                onPress={() => form.joinBoard(openJoinedBoard)}
            />
        );
    }
    if (preview?.joinedBoardId) {
        const { name, joinedBoardId } = preview;
        return (
            <Button
                {...getActionLabels('Open', name)}
                onPress={() => openBoard(joinedBoardId)}
            />
        );
    }
    return problem?.canRetry ? (
        <Button label="Retry" icon="refresh" onPress={form.retryLookup} />
    ) : null;
}

export function JoinScreen({ route }: ScreenProps<'Join'>): ReactNode {
    const linkCode = route.params?.code;
    const form = useJoinForm(linkCode);
    const { preview, problem } = form;
    const isLinkCode = form.code === linkCode;
    const isFound = preview !== undefined;
    const linkedOwnBoardId =
        isLinkCode && !form.isJoining ? preview?.joinedBoardId : undefined;

    useEffect(() => {
        if (isFound) {
            Keyboard.dismiss();
        }
    }, [isFound]);

    useEffect(() => {
        if (linkedOwnBoardId) {
            openBoard(linkedOwnBoardId);
        }
    }, [linkedOwnBoardId]);

    return (
        <Screen
            footer={renderMainAction(form)}
            contentContainerStyle={styles.content}
        >
            <View style={styles.form}>
                <Heading
                    title={isLinkCode ? 'Your invite' : 'Enter your code'}
                    description={
                        isLinkCode
                            ? 'The code is filled in for you.'
                            : 'Type it, or paste a code or invite link.'
                    }
                />
                <InviteCodeField
                    entry={form.entry}
                    isInvalid={problem?.isCodeInvalid ?? false}
                    hasAutoFocus={linkCode === undefined}
                    onChangeText={form.changeText}
                    onSelectCell={form.selectCell}
                />
            </View>
            {problem && <JoinNotice problem={problem} />}
            {preview && <InvitePreviewCard preview={preview} />}
            {preview && form.canJoin && (
                <Text
                    variant="caption"
                    color="secondaryText"
                    isCentered
                    style={styles.disclosure}
                >
                    Members will see your name, icon,{' '}
                    {getGame(preview.gameId).name} scores and messages.
                </Text>
            )}
            {form.isLookingUp && <InvitePreviewSkeleton />}
            {!form.canJoin && !form.isLookingUp && (
                <View style={styles.paste}>
                    <PasteButton
                        label="Paste"
                        variant="tinted"
                        size="small"
                        onPaste={form.pasteText}
                    />
                </View>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: spacing.lg },
    form: { gap: spacing.xl, paddingBottom: spacing.xs },
    disclosure: { paddingHorizontal: spacing.xl },
    paste: { alignItems: 'center' },
});
