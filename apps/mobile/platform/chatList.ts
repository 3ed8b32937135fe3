import { KeyboardAwareLegendList } from '@legendapp/list/keyboard';
import type { ComponentProps, ReactNode } from 'react';

export type ChatListProps<Item> = ComponentProps<
    typeof KeyboardAwareLegendList<Item>
>;

/** A Legend List whose content moves with the keyboard. */
export type ChatListAdapter = <Item>(props: ChatListProps<Item>) => ReactNode;

export const PhoneChatList: ChatListAdapter = KeyboardAwareLegendList;
