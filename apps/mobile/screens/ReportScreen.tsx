import {
    type NavigationAction,
    usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLeaderboardQuery } from '@/api/calls/leaderboardHooks';
import { useReportedText } from '@/api/calls/safetyHooks';
import { ReportFormView } from '@/components/safety/ReportFormView';
import { ReportSentView } from '@/components/safety/ReportSentView';
import { ReportSubject } from '@/components/safety/ReportSubject';
import { FormerMemberView } from '@/components/stats/FormerMemberView';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useMemberBlock } from '@/hooks/useMemberBlock';
import { useReportForm } from '@/hooks/useReportForm';
import { useSheet } from '@/hooks/useSheet';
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
    const boardQuery = useLeaderboardQuery(boardId);
    const messageText = useReportedText(boardId, messageId);
    const form = useReportForm(route.params);
    const block = useMemberBlock(userId);
    const discardSheet = useSheet<NavigationAction>();
    const board = boardQuery.data;

    // Held in state, so that the form stays if the member leaves meanwhile.
    const currentMember = board?.members.find((item) => item.userId === userId);
    const [member, setMember] = useState(currentMember);
    if (currentMember && !member) {
        setMember(currentMember);
    }

    usePreventRemove(form.hasUnsentText, ({ data: { action } }) => {
        // The app resets the stack when the board is gone or a link opens.
        if (action.type === 'RESET') {
            navigation.dispatch(action);
        } else {
            Keyboard.dismiss();
            discardSheet.open(action);
        }
    });

    if (!board || !member) {
        return (
            <Screen>
                {board && !boardQuery.isFetching ? (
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
            <ConfirmSheet
                sheet={discardSheet}
                title="Discard this report?"
                description="What you wrote hasn’t been sent."
                confirmLabel="Discard"
                cancelLabel="Keep editing"
                isDestructive
                onConfirm={() =>
                    discardSheet.subject &&
                    navigation.dispatch(discardSheet.subject)
                }
            />
        </>
    );
}
