import type { LegendListRef } from '@legendapp/list/react-native';
import {
    type ReactNode,
    type RefObject,
    useEffect,
    useEffectEvent,
    useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { useServices } from '@/api/services';
import { HiddenDayRow } from '@/components/chat/HiddenRows';
import { useKeyboardOffset } from '@/components/chat/KeyboardDock';
import { MessageRow } from '@/components/chat/MessageRow';
import { NewMessagesButton } from '@/components/chat/NewMessagesButton';
import { OlderMessagesStatus } from '@/components/chat/OlderMessagesStatus';
import { TimeSwipe } from '@/components/chat/TimeSwipe';
import { Text } from '@/components/ui/Text';
import type { ChatItem, OlderMessagesState } from '@/lib/chatItems';
import { spacing } from '@/theme';

const ESTIMATED_ROW_HEIGHT = 60;
/** In viewport heights. */
const FOLLOW_THRESHOLD = 0.2;
const PREFETCH_THRESHOLD = 1;

interface MessageListProps {
    items: ChatItem[];
    /** Shown while `items` is empty. */
    placeholder: ReactNode;
    /** The collapsed puzzle day last opened, whose messages fade in. */
    openedHiddenDay: number | undefined;
    olderMessagesState: OlderMessagesState;
    onLoadOlder: () => void;
    listRef: RefObject<LegendListRef | null>;
}

/** Counts incoming messages since the list left its end; null at the end. */
function useUnseenCount(
    listRef: MessageListProps['listRef'],
    items: ChatItem[]
): number | null {
    const [seenSequence, setSeenSequence] = useState<number | null>(null);
    const sequences = items.flatMap((item) =>
        item.type === 'message' && !item.isOwn ? [item.message.sequence] : []
    );

    const updateSeenSequence = useEffectEvent(() => {
        const state = listRef.current?.getState();
        const isAtEnd =
            state?.isFollowingEnd ||
            state?.isWithinMaintainScrollAtEndThreshold;
        const latestSequence = sequences.at(-1) ?? 0;
        setSeenSequence((seen) => (isAtEnd ? null : (seen ?? latestSequence)));
    });

    useEffect(() => {
        const state = listRef.current?.getState();
        const unsubscribers = (
            ['isFollowingEnd', 'isWithinMaintainScrollAtEndThreshold'] as const
        ).map((name) => state?.listen(name, () => updateSeenSequence()));
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    }, [listRef]);

    return seenSequence === null
        ? null
        : sequences.filter((sequence) => sequence > seenSequence).length;
}

/**
 * Stays mounted without items: it learns the keyboard's height from events, so
 * mounted under an open keyboard it would leave its last rows covered.
 */
export function MessageList({
    items,
    placeholder,
    openedHiddenDay,
    olderMessagesState,
    onLoadOlder,
    listRef,
}: MessageListProps): ReactNode {
    const { ChatList } = useServices().adapters;
    const keyboardOffset = useKeyboardOffset();
    const swipeOffset = useSharedValue(0);
    // Until its initial scroll to the end, the list counts as near its start.
    const [isPositioned, setIsPositioned] = useState(false);
    const isEmpty = items.length === 0;
    const unseenCount = useUnseenCount(listRef, items);

    function loadOlderIfAvailable(): void {
        if (isPositioned && olderMessagesState === 'available') {
            onLoadOlder();
        }
    }

    // `onStartReached` does not fire again if it fired during another fetch,
    // or if a page of collapsed messages added no row.
    const continueLoading = useEffectEvent(() => {
        if (listRef.current?.getState().isNearStart) {
            loadOlderIfAvailable();
        }
    });
    useEffect(
        () => continueLoading(),
        [isPositioned, olderMessagesState, items]
    );

    function renderItem({ item }: { item: ChatItem }): ReactNode {
        switch (item.type) {
            case 'message':
                return (
                    <MessageRow
                        item={item}
                        swipeOffset={swipeOffset}
                        wasCollapsed={
                            item.message.puzzleDay === openedHiddenDay
                        }
                    />
                );
            case 'hiddenDay':
                return <HiddenDayRow item={item} />;
            case 'divider':
                return (
                    <Text
                        variant="captionStrong"
                        color="secondaryText"
                        role="heading"
                        isCentered
                        style={styles.divider}
                    >
                        {item.label}
                    </Text>
                );
        }
    }

    return (
        <TimeSwipe offset={swipeOffset}>
            <ChatList
                ref={listRef}
                testID="message-list"
                data={items}
                renderItem={renderItem}
                keyExtractor={(item) => item.key}
                getItemType={(item) => item.type}
                itemsAreEqual={shallow}
                estimatedItemSize={ESTIMATED_ROW_HEIGHT}
                // A row remembers whether its message was hidden.
                recycleItems={false}
                alignItemsAtEnd
                initialScrollAtEnd
                maintainScrollAtEnd
                maintainScrollAtEndThreshold={FOLLOW_THRESHOLD}
                maintainVisibleContentPosition
                onReady={() => setIsPositioned(!isEmpty)}
                onStartReached={loadOlderIfAvailable}
                onStartReachedThreshold={PREFETCH_THRESHOLD}
                ListHeaderComponent={
                    isEmpty || olderMessagesState === 'none' ? null : (
                        <OlderMessagesStatus
                            hasFailed={olderMessagesState === 'failed'}
                            onRetry={onLoadOlder}
                        />
                    )
                }
                keyboardOffset={keyboardOffset}
                keyboardDismissMode="interactive"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
                style={styles.list}
            />
            {isEmpty && placeholder}
            {!isEmpty && unseenCount !== null && (
                <NewMessagesButton
                    messageCount={unseenCount}
                    onPress={() =>
                        void listRef.current?.scrollToEnd({ animated: true })
                    }
                />
            )}
        </TimeSwipe>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    content: { paddingBottom: spacing.sm },
    divider: { paddingTop: spacing.lg },
});
