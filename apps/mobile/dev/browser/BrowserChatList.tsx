import { LegendList } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';

import type { ChatListProps } from '@/platform/chatList';

/**
 * A browser shows no keyboard, and Legend List's web build keeps its position
 * only in its own scroll view. That view passes unknown props to a `div`.
 */
export function BrowserChatList<Item>({
    keyboardOffset: _keyboardOffset,
    keyboardDismissMode: _keyboardDismissMode,
    keyboardShouldPersistTaps: _keyboardShouldPersistTaps,
    testID,
    ...props
}: ChatListProps<Item>): ReactNode {
    return <LegendList data-testid={testID} {...props} />;
}
