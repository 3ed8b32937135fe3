import type { ReactNode } from 'react';

import type { Member } from '@/api/types';
import { BLOCK_EFFECTS } from '@/components/safety/blockText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import type { MemberBlock } from '@/hooks/useMemberBlock';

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
        <Screen
            footer={
                <>
                    {!isBlocked && (
                        <Button
                            label={`Block ${member.name}`}
                            variant="danger"
                            isLoading={isSaving}
                            onPress={() => blockMember(member)}
                        />
                    )}
                    <Button label="Done" onPress={onDone} />
                </>
            }
        >
            <StatusView icon="shield-check-outline" title="Report sent" />
            <Card>
                <Row
                    title={
                        isBlocked
                            ? `${member.name} is blocked`
                            : 'Block them too?'
                    }
                    subtitle={BLOCK_EFFECTS}
                    isEmphasized
                />
            </Card>
        </Screen>
    );
}
