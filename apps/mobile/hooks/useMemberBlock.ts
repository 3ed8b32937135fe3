import {
    useBlockedUsersQuery,
    useBlockUser,
    useUnblockUser,
} from '@/api/calls/safetyHooks';
import type { Member } from '@/api/types';

export interface MemberBlock {
    /** False until the list has loaded; the server accepts a repeated block. */
    isBlocked: boolean;
    isSaving: boolean;
    blockMember: (member: Member) => void;
    unblockMember: (member: Member) => void;
}

export function useMemberBlock(userId: string): MemberBlock {
    const { data: blockedMembers = [] } = useBlockedUsersQuery();
    const blockUser = useBlockUser();
    const unblockUser = useUnblockUser();
    return {
        isBlocked: blockedMembers.some((member) => member.userId === userId),
        isSaving: blockUser.isPending || unblockUser.isPending,
        blockMember: blockUser.mutate,
        unblockMember: unblockUser.mutate,
    };
}
