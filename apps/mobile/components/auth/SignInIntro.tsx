import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import mark from '@/assets/brand/mark.png';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/theme';

const MARK_SIZE = 76;
/** "Who won" must fit on one line of a 320-point screen. */
const MAX_TITLE_SCALE = 1.4;

export function SignInIntro({ isCompact }: { isCompact: boolean }): ReactNode {
    if (isCompact) {
        return (
            <View style={styles.compactIntro}>
                <Image source={mark} style={styles.compactMark} />
                <Text
                    variant="title"
                    role="heading"
                    style={styles.compactTitle}
                >
                    Who won today?
                </Text>
            </View>
        );
    }
    return (
        <>
            <Image source={mark} style={styles.mark} />
            <View style={styles.labels}>
                <Text
                    variant="hero"
                    role="heading"
                    maxFontSizeMultiplier={MAX_TITLE_SCALE}
                >
                    {'Who won\ntoday?'}
                </Text>
                <Text color="secondaryText">
                    Daymedal keeps your daily puzzle scores, and your friends’,
                    in one place.
                </Text>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    mark: { width: MARK_SIZE, height: MARK_SIZE },
    labels: { gap: spacing.sm, paddingVertical: spacing.xs },
    compactIntro: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
    },
    compactMark: { width: sizes.control, height: sizes.control },
    compactTitle: { flex: 1 },
});
