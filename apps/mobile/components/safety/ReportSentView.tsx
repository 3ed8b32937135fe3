import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Member } from '@/api/types';
import { Avatar } from '@/components/profile/Avatar';
import { BLOCK_EFFECTS } from '@/components/safety/blockText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { Text } from '@/components/ui/Text';
import type { MemberBlock } from '@/hooks/useMemberBlock';
import { spacing } from '@/theme';

interface ReportSentViewProps {
    member: Member;
    block: MemberBlock;
    onDone: () => void;
}

export function ReportSentView({
    member,
    block: { isBlocked, isSaving, blockMember },
    onDone,
}: ReportSentViewProps): ReactNode {
    return (
        <Screen footer={<Button label="Done" onPress={onDone} />}>
            <StatusView
                icon="shield-check-outline"
                title="Report sent"
                description="Thank you. It’s with the people who run Daymedal."
            />
            <Card style={styles.offer}>
                <Avatar profile={member} size={40} />
                <Text variant="bodyStrong" isCentered>
                    {isBlocked
                        ? `${member.name} is blocked`
                        : `Block ${member.name} too?`}
                </Text>
                <Text variant="callout" color="secondaryText" isCentered>
                    {BLOCK_EFFECTS}
                </Text>
                {!isBlocked && (
                    <Button
                        label="Block"
                        accessibilityLabel={`Block ${member.name}`}
                        icon="cancel"
                        variant="danger"
                        size="small"
                        isLoading={isSaving}
                        onPress={() => blockMember(member)}
                    />
                )}
            </Card>
        </Screen>
    );
}

const styles = StyleSheet.create({
    offer: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
