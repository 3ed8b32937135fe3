import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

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

/** Covers the list while it has no rows. */
export function ChatPlaceholder({
    pendingQuery,
}: ChatPlaceholderProps): ReactNode {
    const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
    // Stays centered in the area that the keyboard leaves.
    const keyboardStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: keyboardTranslation.get() / 2 }],
    }));
    const skeleton = SKELETON_BUBBLES.map(({ width, isOwn }) => (
        <View key={width} style={isOwn && styles.own}>
            <Skeleton width={width} height={40} />
        </View>
    ));
    return (
        <Animated.ScrollView
            keyboardDismissMode="on-drag"
            style={[StyleSheet.absoluteFill, keyboardStyle]}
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
        </Animated.ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.lg },
    own: { alignItems: 'flex-end' },
});
