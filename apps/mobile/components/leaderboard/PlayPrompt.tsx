import { type GameId, getGame } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PasteButton } from '@/components/paste/PasteButton';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/theme';

interface PlayPromptProps {
    gameId: GameId;
    onPlay: () => void;
    onPaste: (text: string) => void;
}

export function PlayPrompt({
    gameId,
    onPlay,
    onPaste,
}: PlayPromptProps): ReactNode {
    return (
        <View style={styles.buttons}>
            <Button
                label={`Play ${getGame(gameId).name}`}
                icon="play"
                size="small"
                onPress={onPlay}
            />
            <PasteButton
                label="Paste"
                variant="tinted"
                size="small"
                onPaste={onPaste}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: spacing.sm,
        paddingHorizontal: spacing.sm,
        paddingBottom: spacing.md,
    },
});
