import {
    countCodePoints,
    isBlank,
    MAX_REPORT_DETAILS_LENGTH,
} from '@daymedal/domain';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useCreateReport } from '@/api/calls/safetyHooks';
import { getErrorMessage, hasErrorCode } from '@/api/errors';
import type { ReportInput, ReportReason } from '@/api/types';
import { playHaptic } from '@/haptics';

export interface ReportForm {
    reason: ReportReason | undefined;
    details: string;
    detailsLength: number;
    detailsError: string | null;
    /** Why the last press of Send did not send. */
    sendError: string | null;
    hasUnsentText: boolean;
    isSending: boolean;
    isSent: boolean;
    selectReason: (reason: ReportReason) => void;
    setDetails: (details: string) => void;
    sendReport: () => void;
}

export function useReportForm({
    boardId,
    userId,
    messageId,
}: Omit<ReportInput, 'reason' | 'details'>): ReportForm {
    const createReport = useCreateReport();
    const [reason, setReason] = useState<ReportReason>();
    const [details, setDetails] = useState('');
    const [sendError, setSendError] = useState<string | null>(null);
    const [isMessageDeleted, setIsMessageDeleted] = useState(false);

    const detailsLength = countCodePoints(details.trim());
    const detailsError =
        detailsLength > MAX_REPORT_DETAILS_LENGTH
            ? `Use ${MAX_REPORT_DETAILS_LENGTH} characters or fewer.`
            : null;

    function showSendError(message: string): void {
        playHaptic('error');
        setSendError(message);
    }

    function handleFailure(error: Error): void {
        if (hasErrorCode(error, 'messageNotFound')) {
            setIsMessageDeleted(true);
            showSendError(
                'That message was deleted. Send again to report its author.'
            );
        } else {
            showSendError(getErrorMessage(error));
        }
    }

    function handleSuccess(): void {
        Keyboard.dismiss();
        playHaptic('success');
        AccessibilityInfo.announceForAccessibility('Report sent');
    }

    function sendReport(): void {
        if (!reason) {
            showSendError('Choose what’s wrong first.');
        } else if (detailsError) {
            showSendError('Shorten the details first.');
        } else {
            setSendError(null);
            createReport.mutate(
                {
                    boardId,
                    userId,
                    messageId: isMessageDeleted ? undefined : messageId,
                    reason,
                    details: details.trim() || undefined,
                },
                { onSuccess: handleSuccess, onError: handleFailure }
            );
        }
    }

    return {
        reason,
        details,
        detailsLength,
        detailsError,
        sendError,
        hasUnsentText: !isBlank(details) && !createReport.isSuccess,
        isSending: createReport.isPending,
        isSent: createReport.isSuccess,
        selectReason(nextReason) {
            playHaptic('selection');
            setReason(nextReason);
            setSendError(null);
        },
        setDetails(nextDetails) {
            setDetails(nextDetails);
            setSendError(null);
        },
        sendReport,
    };
}
