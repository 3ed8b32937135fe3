import { createContext, use } from 'react';

import type { MenuAction } from '@/components/ui/MenuSheet';
import type { MessageCommands } from '@/hooks/useMessageCommands';
import type { ChatMessage, HiddenDayItem, MessageItem } from '@/lib/chatItems';

/** What the rows of the chat can do. */
export interface ChatActions extends MessageCommands {
    openMenu: (item: MessageItem) => void;
    openHiddenDay: (item: HiddenDayItem) => void;
    editMessage: (message: ChatMessage) => void;
    deleteMessage: (message: ChatMessage) => void;
}

export const ChatActionsContext = createContext<ChatActions | null>(null);

export function useChatActions(): ChatActions {
    const actions = use(ChatActionsContext);
    if (!actions) {
        throw new Error('useChatActions was called outside ChatActionsContext');
    }
    return actions;
}

/** Lists the menu of a message, which screen readers get as actions. */
export function listMenuActions(
    { message, isOwn }: MessageItem,
    actions: ChatActions
): MenuAction[] {
    const copy: MenuAction = {
        title: 'Copy',
        icon: 'content-copy',
        onSelect: () => actions.copyMessage(message),
    };
    if (message.deliveryState) {
        return [copy];
    }
    if (!isOwn) {
        return [
            copy,
            {
                title: 'Report',
                icon: 'flag-outline',
                isDestructive: true,
                onSelect: () => actions.reportMessage(message),
            },
        ];
    }
    return [
        {
            title: 'Edit',
            icon: 'pencil-outline',
            onSelect: () => actions.editMessage(message),
        },
        copy,
        {
            title: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onSelect: () => actions.deleteMessage(message),
        },
    ];
}
