import type { LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { KeyboardGestureArea } from 'react-native-keyboard-controller';

import {
    queueMessage,
    useDeleteMessage,
    useEditMessage,
} from '@/api/calls/messageHooks';
import { BoardHeaderTitle } from '@/components/boards/BoardHeaderTitle';
import {
    type ChatActions,
    ChatActionsContext,
} from '@/components/chat/chatActions';
import { ChatPlaceholder } from '@/components/chat/ChatPlaceholder';
import { Composer } from '@/components/chat/Composer';
import { HiddenDaySheet } from '@/components/chat/HiddenDaySheet';
import { MessageList } from '@/components/chat/MessageList';
import { MessageMenu } from '@/components/chat/MessageMenu';
import { NoSpoilersCard } from '@/components/chat/NoSpoilersCard';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { playHaptic } from '@/haptics';
import { useChat } from '@/hooks/useChat';
import { useMessageCommands } from '@/hooks/useMessageCommands';
import { usePlayGame } from '@/hooks/usePlayGame';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import type { MessageItem } from '@/lib/chatItems';
import type { ScreenProps } from '@/navigation/routes';
import { setMessageEdit } from '@/stores/draftsStore';

export function ChatScreen({
    navigation,
    route,
}: ScreenProps<'Chat'>): ReactNode {
    const { boardId } = route.params;
    const user = useUser();
    const { board, items, ...chat } = useChat(boardId);
    const commands = useMessageCommands(boardId);
    const editMessage = useEditMessage();
    const deleteMessage = useDeleteMessage(boardId);
    const playGame = usePlayGame();
    const menuSheet = useSheet<MessageItem>();
    const hiddenDaySheet = useSheet<number>();
    const deleteSheet = useSheet<string>();
    const listRef = useRef<LegendListRef>(null);
    const inputRef = useRef<TextInput>(null);

    useLayoutEffect(() => {
        if (board) {
            navigation.setOptions({
                headerTitle: () => <BoardHeaderTitle board={board} />,
            });
        }
    }, [navigation, board]);

    const actions: ChatActions = {
        ...commands,
        openMenu(item) {
            playHaptic('selection');
            menuSheet.open(item);
        },
        openHiddenDay: ({ puzzleDay }) => hiddenDaySheet.open(puzzleDay),
        deleteMessage: ({ id }) => deleteSheet.open(id),
        editMessage({ id, text, mentions }) {
            const draft = { text: text ?? '', mentions };
            setMessageEdit(boardId, { messageId: id, original: draft, draft });
            inputRef.current?.focus();
        },
    };

    return (
        <ChatActionsContext value={actions}>
            <KeyboardGestureArea interpolator="ios" style={styles.screen}>
                {!chat.pendingQuery && <OfflineBanner />}
                {board && chat.spoilerCount > 0 && (
                    <NoSpoilersCard
                        gameId={board.gameId}
                        hiddenCount={chat.spoilerCount}
                        onPlay={() => playGame(board.gameId)}
                    />
                )}
                <MessageList
                    items={items}
                    placeholder={
                        <ChatPlaceholder pendingQuery={chat.pendingQuery} />
                    }
                    openedHiddenDay={hiddenDaySheet.subject}
                    olderMessagesState={chat.olderMessagesState}
                    onLoadOlder={chat.loadOlderMessages}
                    listRef={listRef}
                />
                {board && (
                    <Composer
                        boardId={boardId}
                        mentionableMembers={board.members.filter(
                            (member) => member.userId !== user.id
                        )}
                        isSavingEdit={editMessage.isPending}
                        onSend={(draft) => {
                            queueMessage(boardId, draft);
                            // An animated scroll that overlaps the new row's
                            // layout can end short of it.
                            void listRef.current?.scrollToEnd({
                                animated: false,
                            });
                        }}
                        onSaveEdit={(id, draft) =>
                            editMessage.mutate({ id, ...draft })
                        }
                        inputRef={inputRef}
                    />
                )}
            </KeyboardGestureArea>
            {menuSheet.subject && (
                <MessageMenu
                    sheet={menuSheet}
                    openedItem={menuSheet.subject}
                    items={items}
                />
            )}
            {board && hiddenDaySheet.subject !== undefined && (
                <HiddenDaySheet
                    sheet={hiddenDaySheet}
                    gameId={board.gameId}
                    puzzleDay={hiddenDaySheet.subject}
                />
            )}
            <ConfirmSheet
                sheet={deleteSheet}
                title="Delete this message?"
                description="It disappears for everyone on this leaderboard."
                confirmLabel="Delete message"
                isDestructive
                onConfirm={() =>
                    deleteSheet.subject &&
                    deleteMessage.mutate(deleteSheet.subject)
                }
            />
        </ChatActionsContext>
    );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
