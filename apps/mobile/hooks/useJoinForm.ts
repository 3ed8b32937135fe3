import {
    MAX_BOARDS_PER_USER,
    MAX_MEMBERS_PER_BOARD,
    parseInviteCode,
} from '@daymedal/domain';
import { useState } from 'react';

import { useHomeQuery } from '@/api/calls/homeHooks';
import { useInvitePreviewQuery, useJoinBoard } from '@/api/calls/inviteHooks';
import { ApiError, hasErrorCode } from '@/api/errors';
import type { Board, InvitePreview } from '@/api/types';
import {
    applyTextChange,
    type CodeEntry,
    createCodeEntry,
    getCompleteCode,
    moveCursor,
} from '@/lib/codeEntry';
import {
    getJoinProblem,
    JOIN_PROBLEMS,
    type JoinProblem,
} from '@/lib/joinProblems';

export interface JoinForm {
    entry: CodeEntry;
    /** Set once the field holds a well-formed code. */
    code: string | null;
    preview: InvitePreview | undefined;
    problem: JoinProblem | null;
    canJoin: boolean;
    isLookingUp: boolean;
    isJoining: boolean;
    changeText: (text: string) => void;
    selectCell: (index: number) => void;
    pasteText: (text: string) => void;
    retryLookup: () => void;
    joinBoard: (onJoined: (board: Board) => void) => void;
}

function getErrorProblem(error: Error | null): JoinProblem | null {
    return (
        error &&
        getJoinProblem(error instanceof ApiError ? error.code : 'internalError')
    );
}

/** The refusals that are known before Join is pressed, in the server's order. */
function getPreviewProblem(
    preview: InvitePreview,
    boardCount: number
): JoinProblem | null {
    if (preview.joinedBoardId) {
        return JOIN_PROBLEMS.alreadyMember;
    }
    if (preview.memberCount >= MAX_MEMBERS_PER_BOARD) {
        return JOIN_PROBLEMS.boardFull;
    }
    return boardCount >= MAX_BOARDS_PER_USER
        ? JOIN_PROBLEMS.boardLimitReached
        : null;
}

export function useJoinForm(initialCode?: string): JoinForm {
    const [entry, setEntry] = useState(() => createCodeEntry(initialCode));
    const [isPasteRejected, setIsPasteRejected] = useState(false);
    const completeCode = getCompleteCode(entry);
    const code = completeCode && parseInviteCode(completeCode);
    const previewQuery = useInvitePreviewQuery(code);
    const joinMutation = useJoinBoard();
    const boardCount = useHomeQuery().data?.boards.length ?? 0;

    // The code can be replaced after its preview has loaded.
    const isCodeUnknown = [previewQuery.error, joinMutation.error].some(
        (error) => hasErrorCode(error, 'inviteNotFound')
    );
    const preview = isCodeUnknown ? undefined : previewQuery.data;
    // The new membership must not show as "Already a member" on the way out.
    const isJoining = joinMutation.isPending || joinMutation.isSuccess;

    function getProblem(): JoinProblem | null {
        if (isPasteRejected) {
            return JOIN_PROBLEMS.noCodePasted;
        }
        if (isCodeUnknown) {
            return JOIN_PROBLEMS.inviteNotFound;
        }
        if (completeCode && !code) {
            return JOIN_PROBLEMS.malformedCode;
        }
        if (preview) {
            return (
                getPreviewProblem(preview, boardCount) ??
                getErrorProblem(joinMutation.error)
            );
        }
        return previewQuery.isPaused
            ? JOIN_PROBLEMS.offline
            : getErrorProblem(previewQuery.error);
    }

    const problem = isJoining ? null : getProblem();
    const canJoin = Boolean(preview) && (problem?.canRetry ?? problem === null);

    function updateEntry(nextEntry: CodeEntry | null): void {
        if (isJoining) {
            return;
        }
        setIsPasteRejected(nextEntry === null && !canJoin);
        if (nextEntry) {
            setEntry(nextEntry);
            joinMutation.reset();
        }
    }

    return {
        entry,
        code,
        preview,
        problem,
        canJoin,
        isLookingUp: previewQuery.isLoading,
        isJoining,
        changeText: (text) => updateEntry(applyTextChange(entry, text)),
        selectCell: (index) => setEntry(moveCursor(entry, index)),
        pasteText(text) {
            const pastedCode = parseInviteCode(text);
            updateEntry(pastedCode ? createCodeEntry(pastedCode) : null);
        },
        retryLookup: () => void previewQuery.refetch(),
        joinBoard(onJoined) {
            if (code) {
                joinMutation.mutate(code, { onSuccess: onJoined });
            }
        },
    };
}
