import { MAX_MEMBERS_PER_BOARD } from '@daymedal/domain';
import type { ReactNode } from 'react';

import type { Leaderboard, Member } from '@/api/types';
import { MemberRow } from '@/components/boards/MemberRow';
import { RowGroup } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Section } from '@/components/ui/Section';
import { useSheet } from '@/hooks/useSheet';

interface MemberSectionProps {
    board: Pick<Leaderboard, 'members' | 'creatorId'>;
    viewerId: string;
    /** The members whose removal is in flight. */
    removingUserIds: string[];
    onSelect: (userId: string) => void;
    onRemove: (member: Member) => void;
}

export function MemberSection({
    board: { members, creatorId },
    viewerId,
    removingUserIds,
    onSelect,
    onRemove,
}: MemberSectionProps): ReactNode {
    const removeSheet = useSheet<Member>();
    const selectedMember = removeSheet.subject;

    return (
        <Section
            title="Members"
            detail={`${members.length} of ${MAX_MEMBERS_PER_BOARD}`}
        >
            <RowGroup>
                {members.map((member) => (
                    <MemberRow
                        key={member.userId}
                        member={member}
                        isViewer={member.userId === viewerId}
                        isCreator={member.userId === creatorId}
                        isBeingRemoved={removingUserIds.includes(member.userId)}
                        onPress={() => onSelect(member.userId)}
                        onRemove={
                            viewerId === creatorId && member.userId !== viewerId
                                ? () => removeSheet.open(member)
                                : undefined
                        }
                    />
                ))}
            </RowGroup>
            {selectedMember && (
                <ConfirmSheet
                    sheet={removeSheet}
                    title={`Remove ${selectedMember.name}?`}
                    description="Their messages and reactions here will be deleted, and their scores will leave the standings. The invite code changes, so the old one stops working."
                    confirmLabel="Remove"
                    isDestructive
                    onConfirm={() => onRemove(selectedMember)}
                />
            )}
        </Section>
    );
}
