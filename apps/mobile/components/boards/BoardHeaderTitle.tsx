import { type GameId, getGame } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/text';
import { sizes, spacing } from '@/theme';

/** A native header does not constrain a custom title, so its sides are reserved. */
const BACK_BUTTON_WIDTH = sizes.touchTarget + spacing.xl;
const TWO_BUTTONS_WIDTH = 2 * sizes.touchTarget + spacing.sm;
/** A narrower title would truncate the member count. */
const MIN_WIDTH_FOR_COUNT = 168;
/** The native header's height is fixed. */
const MAX_FONT_SCALE = 1.1;

interface BoardHeaderTitleProps {
    board: { name: string; gameId: GameId; memberCount?: number };
    /** The header has two buttons on its right. */
    hasButtons?: boolean;
}

export function BoardHeaderTitle({
    board,
    hasButtons,
}: BoardHeaderTitleProps): ReactNode {
    const { width } = useWindowDimensions();
    const maxWidth =
        width - 2 * (hasButtons ? TWO_BUTTONS_WIDTH : BACK_BUTTON_WIDTH);
    const { name: gameName } = getGame(board.gameId);
    return (
        <View accessible role="heading" style={{ maxWidth }}>
            <Text
                variant="bodyStrong"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                isCentered
            >
                {board.name}
            </Text>
            <Text
                variant="caption"
                color="secondaryText"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                isCentered
            >
                {board.memberCount === undefined ||
                maxWidth < MIN_WIDTH_FOR_COUNT
                    ? gameName
                    : `${gameName} · ${formatCount(board.memberCount, 'member')}`}
            </Text>
        </View>
    );
}
