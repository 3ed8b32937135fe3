import { type GameId, getGame } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/text';
import { sizes, spacing } from '@/theme';

/** A native header does not constrain a custom title; two buttons a side fit. */
const RESERVED_WIDTH = 2 * (2 * sizes.touchTarget + spacing.sm);
/** A narrower phone would truncate the member count. */
const MIN_WIDTH_FOR_COUNT = 360;
/** The native header's height is fixed. */
const MAX_FONT_SCALE = 1.1;

interface BoardHeaderTitleProps {
    board: { name: string; gameId: GameId; memberCount?: number };
}

export function BoardHeaderTitle({ board }: BoardHeaderTitleProps): ReactNode {
    const { width } = useWindowDimensions();
    const { name: gameName } = getGame(board.gameId);
    return (
        <View
            accessible
            role="heading"
            style={{ maxWidth: width - RESERVED_WIDTH }}
        >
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
                {board.memberCount === undefined || width < MIN_WIDTH_FOR_COUNT
                    ? gameName
                    : `${gameName} · ${formatCount(board.memberCount, 'member')}`}
            </Text>
        </View>
    );
}
