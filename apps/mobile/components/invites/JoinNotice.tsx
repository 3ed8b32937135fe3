import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { playHaptic } from '@/haptics';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { JoinProblem } from '@/lib/joinProblems';
import { spacing } from '@/theme';

export function JoinNotice({
    problem: { title, description, isInformational },
}: {
    problem: JoinProblem;
}): ReactNode {
    // The screen reader's focus is still in the code field.
    useAnnouncement(`${title}. ${description}`);

    useEffect(() => {
        if (!isInformational) {
            playHaptic('error');
        }
    }, [title, description, isInformational]);

    return (
        <View accessible role="alert" style={styles.notice}>
            <Text
                variant="bodyStrong"
                color={isInformational ? 'text' : 'danger'}
                isCentered
            >
                {title}
            </Text>
            <Text variant="callout" color="secondaryText" isCentered>
                {description}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { gap: 2, paddingHorizontal: spacing.sm },
});
