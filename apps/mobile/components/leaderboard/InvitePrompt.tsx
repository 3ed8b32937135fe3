import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { spacing } from '@/theme';

export function InvitePrompt({
    onInvite,
}: {
    onInvite: () => void;
}): ReactNode {
    return (
        <Card style={styles.card}>
            <Heading
                variant="title"
                title="It’s just you so far"
                description="Gold is sweeter with somebody to beat."
            />
            <Button
                label="Invite friends"
                icon="account-plus-outline"
                variant="tinted"
                size="small"
                onPress={onInvite}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
