import type { ReactionEmoji } from '@daymedal/domain';
import { useNavigation } from '@react-navigation/native';

import { useCreatePeek } from '@/api/calls/messageHooks';
import { useToggleReaction } from '@/api/calls/reactionHooks';
import { useServices } from '@/api/services';
import type { ChatMessage } from '@/lib/chatItems';
import {
    removePendingPost,
    retryPendingPost,
} from '@/stores/pendingPostsStore';
import { presentErrorToast, presentInfoToast } from '@/toast';

/** The actions on messages that involve neither a sheet nor the composer. */
export interface MessageCommands {
    openMember: (userId: string) => void;
    openUrl: (url: string) => void;
    peekDay: (puzzleDay: number) => void;
    toggleReaction: (message: ChatMessage, emoji: ReactionEmoji) => void;
    copyMessage: (message: ChatMessage) => void;
    reportMessage: (message: ChatMessage) => void;
    retryMessage: (message: ChatMessage) => void;
    discardMessage: (message: ChatMessage) => void;
}

export function useMessageCommands(boardId: string): MessageCommands {
    const navigation = useNavigation();
    const { links, clipboard } = useServices().adapters;
    const { mutate: peekDay } = useCreatePeek(boardId);
    const toggleReaction = useToggleReaction(boardId);

    return {
        peekDay,
        openMember: (userId) =>
            navigation.navigate('MemberStats', { boardId, userId }),
        openUrl: (url) =>
            void links
                .openUrl(url)
                .catch(() => presentErrorToast('Couldn’t open that link.')),
        toggleReaction: ({ id, reactions }, emoji) =>
            toggleReaction({
                targetType: 'message',
                targetId: id,
                emoji,
                reactions,
            }),
        copyMessage: ({ text }) =>
            void clipboard.copyText(text ?? '').then(
                () => presentInfoToast('Message copied'),
                () => presentErrorToast('Couldn’t copy the message.')
            ),
        reportMessage: ({ id, userId }) =>
            navigation.navigate('Report', { boardId, userId, messageId: id }),
        retryMessage: ({ id }) => retryPendingPost(id),
        discardMessage: ({ id }) => removePendingPost(id),
    };
}
