import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Member } from '@/api/types';
import { Avatar } from '@/components/profile/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { createStyles, radius, spacing } from '@/theme';

const MAX_QUOTE_LINE_COUNT = 4;

interface ReportSubjectProps {
    member: Member;
    boardName: string;
    messageText: string | null;
}

export function ReportSubject({
    member,
    boardName,
    messageText,
}: ReportSubjectProps): ReactNode {
    const styles = useStyles();
    return (
        <Card>
            <Row
                title={member.name}
                subtitle={`${messageText === null ? 'Member of' : 'Message in'} ${boardName}`}
                leading={<Avatar profile={member} size={40} />}
                isEmphasized
            />
            {messageText !== null && (
                <View style={styles.quote}>
                    <Text
                        variant="callout"
                        numberOfLines={MAX_QUOTE_LINE_COUNT}
                    >
                        “{messageText}”
                    </Text>
                </View>
            )}
        </Card>
    );
}

const useStyles = createStyles(({ colors }) => ({
    quote: {
        marginHorizontal: spacing.lg,
        marginBottom: spacing.lg,
        padding: spacing.md,
        borderRadius: radius.small,
        backgroundColor: colors.fill,
    },
}));
