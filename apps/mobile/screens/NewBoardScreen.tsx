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
import {
    type NavigationAction,
    usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { useCreateBoard } from '@/api/calls/inviteHooks';
import { getErrorMessage } from '@/api/errors';
import type { Board } from '@/api/types';
import { GamePicker } from '@/components/games/GamePicker';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { playHaptic } from '@/haptics';
import { useSheet } from '@/hooks/useSheet';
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

export function NewBoardScreen({
    navigation,
    route,
}: ScreenProps<'NewBoard'>): ReactNode {
    const [gameId, setGameId] = useState(route.params?.gameId ?? GAMES[0].id);
    const [nameText, setNameText] = useState('');
    const [isSubmitted, setIsSubmitted] = useState(false);
    const nameInputRef = useRef<TextInput>(null);
    const createMutation = useCreateBoard();
    const discardSheet = useSheet<NavigationAction>();

    const name = normalizeName(nameText);
    const nameError = getNameError(name, MAX_BOARD_NAME_LENGTH);
    const isSaving = createMutation.isPending || createMutation.isSuccess;

    usePreventRemove(!isBlank(name), ({ data: { action } }) => {
        // A reset comes from the app, such as opening the created board.
        if (action.type === 'RESET') {
            navigation.dispatch(action);
        } else {
            Keyboard.dismiss();
            discardSheet.open(action);
        }
    });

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
            <Section title="Pick a game" detail="Today’s scores are filled in">
                <GamePicker selectedGameId={gameId} onSelect={selectGame} />
            </Section>
            <ConfirmSheet
                sheet={discardSheet}
                title="Discard this leaderboard?"
                description={`${name} hasn’t been created yet.`}
                confirmLabel="Discard"
                cancelLabel="Keep editing"
                isDestructive
                onConfirm={() =>
                    discardSheet.subject &&
                    navigation.dispatch(discardSheet.subject)
                }
            />
        </Screen>
    );
}
