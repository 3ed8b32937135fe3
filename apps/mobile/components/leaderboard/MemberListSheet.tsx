import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Member } from '@/api/types';
import { StreakLabel } from '@/components/leaderboard/StreakLabel';
import { Avatar } from '@/components/profile/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { SheetState } from '@/hooks/useSheet';
import { getDisplayName } from '@/lib/standings';
import { spacing } from '@/theme';

export interface MemberList {
    title: string;
    entries: { member: Member; streak?: number }[];
    areStreaksPending?: boolean;
}

interface MemberListSheetProps {
    sheet: SheetState<MemberList>;
    viewerId: string;
    onSelectMember: (userId: string) => void;
}

/** Names the members behind a stack of avatars. */
export function MemberListSheet({
    sheet,
    viewerId,
    onSelectMember,
}: MemberListSheetProps): ReactNode {
    const list = sheet.subject;
    if (!list) {
        return null;
    }
    return (
        <Sheet sheet={sheet}>
            <Heading variant="title" title={list.title} />
            <RowGroup style={styles.rows}>
                {list.entries.map(({ member, streak = 0 }) => (
                    <Row
                        key={member.userId}
                        title={getDisplayName(member, viewerId)}
                        leading={<Avatar profile={member} size={36} />}
                        trailing={
                            <StreakLabel
                                streak={streak}
                                isPending={list.areStreaksPending}
                            />
                        }
                        hasChevron
                        onPress={() =>
                            sheet.close(() => onSelectMember(member.userId))
                        }
                    />
                ))}
            </RowGroup>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    rows: { marginHorizontal: -spacing.lg, borderRadius: 0 },
});
