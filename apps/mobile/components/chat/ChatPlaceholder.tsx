import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatusView } from '@/components/ui/StatusView';
import { spacing } from '@/theme';

const SKELETON_BUBBLES = [
    { width: '55%', isOwn: false },
    { width: '70%', isOwn: false },
    { width: '45%', isOwn: true },
    { width: '60%', isOwn: false },
    { width: '50%', isOwn: true },
] as const;

interface ChatPlaceholderProps {
    /** The query that has no data yet; without one, the chat is empty. */
    pendingQuery?: ComponentProps<typeof QueryFallback>['query'];
}

/** Takes the position of the list while it has no rows. */
export function ChatPlaceholder({
    pendingQuery,
}: ChatPlaceholderProps): ReactNode {
    const skeleton = SKELETON_BUBBLES.map(({ width, isOwn }) => (
        <View key={width} style={isOwn && styles.own}>
            <Skeleton width={width} height={40} />
        </View>
    ));
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        >
            {pendingQuery ? (
                <QueryFallback query={pendingQuery} skeleton={skeleton} />
            ) : (
                <StatusView
                    icon="chat-outline"
                    title="No messages yet"
                    description="Say hello. Once you’ve played, what you write stays hidden from friends until they play too."
                />
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.lg },
    own: { alignItems: 'flex-end' },
});
