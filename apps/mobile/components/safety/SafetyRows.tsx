import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Member } from '@/api/types';
import { BLOCK_EFFECTS } from '@/components/safety/blockText';
import { RowGroup } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import type { MemberBlock } from '@/hooks/useMemberBlock';
import { useSheet } from '@/hooks/useSheet';

interface SafetyRowsProps {
    member: Member;
    block: MemberBlock;
    onReport: () => void;
}

export function SafetyRows({
    member,
    block: { isBlocked, isSaving, blockMember, unblockMember },
    onReport,
}: SafetyRowsProps): ReactNode {
    const blockSheet = useSheet();
    const toggleBlock = (): void =>
        isBlocked ? unblockMember(member) : blockSheet.open();

    return (
        <>
            <RowGroup>
                <Row
                    title={`${isBlocked ? 'Unblock' : 'Block'} ${member.name}`}
                    icon={isBlocked ? 'account-check-outline' : 'cancel'}
                    isDestructive={!isBlocked}
                    trailing={isSaving && <ActivityIndicator />}
                    onPress={isSaving ? undefined : toggleBlock}
                />
                <Row
                    title={`Report ${member.name}`}
                    icon="flag-outline"
                    isDestructive
                    onPress={onReport}
                />
            </RowGroup>
            <ConfirmSheet
                sheet={blockSheet}
                title={`Block ${member.name}?`}
                description={BLOCK_EFFECTS}
                confirmLabel="Block"
                isDestructive
                onConfirm={() => blockMember(member)}
            />
        </>
    );
}
