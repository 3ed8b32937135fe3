import { getGame, MAX_MEMBERS_PER_BOARD } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Board } from '@/api/types';
import { GameHeaderCard } from '@/components/games/GameCard';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { palette, radius, spacing, typography } from '@/theme';

const MAX_QR_CODE_SIZE = 184;
/** Leaves the code under it in view on a short phone. */
const QR_CODE_HEIGHT_RATIO = 0.2;
/** Nine characters at this scale fill the card on the narrowest phone. */
const MAX_CODE_FONT_SCALE = 1.1;

interface InviteCardProps {
    board: Board;
    onCopyCode: () => void;
    onCopyLink: () => void;
}

export function InviteCard({
    board,
    onCopyCode,
    onCopyLink,
}: InviteCardProps): ReactNode {
    const qrCodeSize = Math.min(
        Math.round(useWindowDimensions().height * QR_CODE_HEIGHT_RATIO),
        MAX_QR_CODE_SIZE
    );

    return (
        <GameHeaderCard
            gameId={board.gameId}
            title={board.name}
            subtitle={`${getGame(board.gameId).name} · ${board.memberCount} of ${MAX_MEMBERS_PER_BOARD} members`}
            style={styles.body}
        >
            <View
                accessible
                role="img"
                aria-label="QR code of the invite link"
                style={styles.quietZone}
            >
                <QRCode
                    value={board.inviteUrl}
                    size={qrCodeSize}
                    color={palette.black}
                    backgroundColor={palette.white}
                />
            </View>
            <View style={styles.labels}>
                <Text
                    variant="largeTitle"
                    aria-label={`Code ${board.code.split('').join(' ')}`}
                    maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
                    selectable
                    isCentered
                    style={styles.code}
                >
                    {board.code}
                </Text>
                <Text variant="caption" color="secondaryText" isCentered>
                    {board.inviteUrl.replace(/^https?:\/\//, '')}
                </Text>
            </View>
            <View style={styles.actions}>
                <Button
                    label="Copy code"
                    icon="content-copy"
                    variant="tinted"
                    size="small"
                    onPress={onCopyCode}
                />
                <Button
                    label="Copy link"
                    icon="link-variant"
                    variant="tinted"
                    size="small"
                    onPress={onCopyLink}
                />
            </View>
        </GameHeaderCard>
    );
}

const styles = StyleSheet.create({
    body: {
        gap: spacing.sm,
        paddingVertical: spacing.lg,
        paddingHorizontal: spacing.sm,
    },
    // Scanners need dark modules on a light margin, in the dark theme too.
    quietZone: {
        padding: spacing.xl,
        borderRadius: radius.medium,
        backgroundColor: palette.white,
    },
    labels: { alignSelf: 'stretch' },
    code: {
        fontSize: 36,
        lineHeight: typography.hero.lineHeight,
        letterSpacing: 1.5,
    },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: spacing.sm,
    },
});
