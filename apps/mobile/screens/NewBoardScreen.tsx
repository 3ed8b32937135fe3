import {
    countCodePoints,
    type GameId,
    GAMES,
    getGame,
    getNameError,
    isBlank,
    MAX_BOARD_NAME_LENGTH,
    normalizeName,
} from '@daymedal/domain';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { useCreateBoard } from '@/api/calls/inviteHooks';
import { getErrorMessage } from '@/api/errors';
import type { Board } from '@/api/types';
import { GamePicker } from '@/components/games/GamePicker';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { playHaptic } from '@/haptics';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { openAboveHome, type ScreenProps } from '@/navigation/routes';

/** The leaderboard goes under Invite, so that closing Invite reveals it. */
function openInvite({ id: boardId }: Board): void {
    Keyboard.dismiss();
    playHaptic('success');
    openAboveHome(
        { name: 'Leaderboard', params: { boardId } },
        { name: 'Invite', params: { boardId } }
    );
}

export function NewBoardScreen({ route }: ScreenProps<'NewBoard'>): ReactNode {
    const [gameId, setGameId] = useState(route.params?.gameId ?? GAMES[0].id);
    const [nameText, setNameText] = useState('');
    const [isSubmitted, setIsSubmitted] = useState(false);
    const nameInputRef = useRef<TextInput>(null);
    const createMutation = useCreateBoard();

    const name = normalizeName(nameText);
    const nameError = getNameError(name, MAX_BOARD_NAME_LENGTH);
    const isSaving = createMutation.isPending || createMutation.isSuccess;

    const discardGuard = useDiscardGuard(!isBlank(name));

    function selectGame(nextGameId: GameId): void {
        playHaptic('selection');
        setGameId(nextGameId);
    }

    function createBoard(): void {
        setIsSubmitted(true);
        if (nameError) {
            playHaptic('error');
            nameInputRef.current?.focus();
        } else if (!isSaving) {
            createMutation.mutate(
                { gameId, name },
                { onSuccess: openInvite, onError: () => playHaptic('error') }
            );
        }
    }

    return (
        <Screen
            footer={
                <>
                    <ErrorText
                        message={
                            createMutation.error &&
                            getErrorMessage(createMutation.error)
                        }
                    />
                    <Button
                        label={`Create ${getGame(gameId).name} leaderboard`}
                        isLoading={isSaving}
                        onPress={createBoard}
                    />
                </>
            }
        >
            <TextField
                ref={nameInputRef}
                label="Leaderboard name"
                placeholder="Family, Office, Book club…"
                hint={`${countCodePoints(name)}/${MAX_BOARD_NAME_LENGTH}`}
                error={isSubmitted || !isBlank(name) ? nameError : null}
                value={nameText}
                onChangeText={setNameText}
                autoComplete="off"
                returnKeyType="done"
            />
            <Section title="Pick a game" detail="Includes today’s scores">
                <GamePicker selectedGameId={gameId} onSelect={selectGame} />
            </Section>
            <DiscardSheet
                guard={discardGuard}
                title="Discard this leaderboard?"
                description={`${name} hasn’t been created yet.`}
            />
        </Screen>
    );
}
