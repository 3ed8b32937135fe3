import {
    useMutation,
    type UseMutationResult,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { applyCachedBlock } from '@/api/blockCache';
import { getErrorMessage } from '@/api/errors';
import type { MessageHistory } from '@/api/messageCache';
import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/api/services';
import type { Member, ReportInput } from '@/api/types';
import { presentErrorToast, presentSuccessToast } from '@/toast';

export function useBlockedUsersQuery(): UseQueryResult<Member[]> {
    const { api } = useServices();
    return useQuery({
        queryKey: queryKeys.blockedUsers(),
        queryFn: async () => (await api.listBlockedUsers()).data.users,
        // No socket event reports the unblocking of a former co-member.
        staleTime: 0,
    });
}

export function useBlockUser(): UseMutationResult<unknown, Error, Member> {
    const { api, queryClient } = useServices();
    return useMutation({
        mutationFn: ({ userId }: Member) => api.blockUser({ userId }),
        async onSuccess(_result, member) {
            await applyCachedBlock(queryClient, member, true);
            presentSuccessToast(`Blocked ${member.name}`);
        },
        onError: (error, member) =>
            presentErrorToast(`Couldn’t block ${member.name}.`, {
                description: getErrorMessage(error),
            }),
    });
}

export function useUnblockUser(): UseMutationResult<unknown, Error, Member> {
    const { api, queryClient } = useServices();
    return useMutation({
        mutationFn: ({ userId }: Member) => api.unblockUser({ userId }),
        async onSuccess(_result, member) {
            await applyCachedBlock(queryClient, member, false);
            presentSuccessToast(`Unblocked ${member.name}`);
        },
        onError: (error, member) =>
            presentErrorToast(`Couldn’t unblock ${member.name}.`, {
                description: getErrorMessage(error),
            }),
    });
}

export function useCreateReport(): UseMutationResult<
    unknown,
    Error,
    ReportInput
> {
    const { api } = useServices();
    return useMutation({
        mutationFn: (report: ReportInput) => api.createReport(null, report),
    });
}

/** Reads the text once, so that it outlives the message's deletion. */
export function useReportedText(
    boardId: string,
    messageId: string | undefined
): string | null {
    const { queryClient } = useServices();
    const [text] = useState(
        () =>
            queryClient
                .getQueryData<MessageHistory>(queryKeys.messages(boardId))
                ?.pages.flatMap((page) => page.messages)
                .find((message) => message.id === messageId)?.text ?? null
    );
    return text;
}
