import { type ReactNode, useState } from 'react';

import { useReportedText } from '@/api/calls/safetyHooks';
import { ReportFormView } from '@/components/safety/ReportFormView';
import { ReportSentView } from '@/components/safety/ReportSentView';
import { ReportSubject } from '@/components/safety/ReportSubject';
import { FormerMemberView } from '@/components/stats/FormerMemberView';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useBoardMember } from '@/hooks/useBoardMember';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMemberBlock } from '@/hooks/useMemberBlock';
import { useReportForm } from '@/hooks/useReportForm';
import type { ScreenProps } from '@/navigation/routes';

const SKELETON = (
    <>
        <SkeletonRows rowCount={1} />
        <Skeleton height={24} width={140} />
        <Skeleton height={212} />
    </>
);

export function ReportScreen({
    navigation,
    route,
}: ScreenProps<'Report'>): ReactNode {
    const { boardId, userId, messageId } = route.params;
    const {
        boardQuery,
        member: currentMember,
        hasLeft,
    } = useBoardMember(boardId, userId);
    const messageText = useReportedText(boardId, messageId);
    const form = useReportForm(route.params);
    const block = useMemberBlock(userId);
    const board = boardQuery.data;

    // Held in state, so that the form stays if the member leaves meanwhile.
    const [member, setMember] = useState(currentMember);
    if (currentMember && !member) {
        setMember(currentMember);
    }

    const discardGuard = useDiscardGuard(form.hasUnsentText);

    if (!board || !member) {
        return (
            <Screen>
                {hasLeft ? (
                    <FormerMemberView onGoBack={() => navigation.goBack()} />
                ) : (
                    <QueryFallback query={boardQuery} skeleton={SKELETON} />
                )}
            </Screen>
        );
    }
    if (form.isSent) {
        return (
            <ReportSentView
                member={member}
                block={block}
                onDone={() => navigation.goBack()}
            />
        );
    }
    return (
        <>
            <ReportFormView
                form={form}
                subject={
                    <ReportSubject
                        member={member}
                        boardName={board.name}
                        messageText={messageText}
                    />
                }
            />
            <DiscardSheet
                guard={discardGuard}
                title="Discard this report?"
                description="What you wrote hasn’t been sent."
            />
        </>
    );
}
