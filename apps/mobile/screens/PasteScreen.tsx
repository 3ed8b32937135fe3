import { type ReactNode, useState } from 'react';

import { PasteButton } from '@/components/paste/PasteButton';
import { PasteOffer } from '@/components/paste/PasteOffer';
import { UnreadableText } from '@/components/paste/UnreadableText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { classifyText } from '@/lib/classifyText';
import { openAboveHome, type ScreenProps } from '@/navigation/routes';
import { PastedScoresView } from '@/screens/PastedScoresView';
import { getServerTime } from '@/stores/clockStore';
import { presentErrorToast } from '@/toast';

interface PastedTextProps {
    text: string;
    isShared?: boolean;
    onPaste: (text: string) => void;
    onClose: () => void;
}

function PastedText({
    text,
    isShared = false,
    onPaste,
    onClose,
}: PastedTextProps): ReactNode {
    const [pastedAt] = useState(getServerTime);
    const content = classifyText(text, pastedAt);

    if (content.kind === 'scores') {
        return (
            <PastedScoresView
                scores={content.scores}
                refusals={content.refusals}
                pastedAt={pastedAt}
                onClose={onClose}
            />
        );
    }
    if (content.kind === 'invite') {
        const { code } = content;
        return (
            <Screen
                footer={
                    <Button
                        label={`Join with ${code}`}
                        onPress={() =>
                            openAboveHome({ name: 'Join', params: { code } })
                        }
                    />
                }
            >
                <StatusView
                    icon="key-variant"
                    title="That’s an invite"
                    description="It isn’t a score, but you can use it to join your friends’ leaderboard."
                />
            </Screen>
        );
    }

    function handlePaste(nextText: string): void {
        // The screen would not change, so the press would seem to be ignored.
        const next = classifyText(nextText, getServerTime());
        if (!isShared && JSON.stringify(next) === JSON.stringify(content)) {
            presentErrorToast('Still no score on the clipboard.');
        }
        onPaste(nextText);
    }

    return (
        <Screen
            footer={
                <PasteButton
                    label={isShared ? 'Paste a score' : 'Paste again'}
                    onPaste={handlePaste}
                />
            }
        >
            <UnreadableText refusals={content.refusals} isShared={isShared} />
        </Screen>
    );
}

export function PasteScreen({
    navigation,
    route: { params },
}: ScreenProps<'Paste'>): ReactNode {
    const showText = (text: string): void => navigation.replaceParams({ text });
    const close = (): void => navigation.goBack();

    if ('text' in params) {
        return (
            <PastedText
                key={params.text}
                {...params}
                onPaste={showText}
                onClose={close}
            />
        );
    }
    return (
        <Screen
            footer={
                <>
                    <PasteButton label="Paste my result" onPaste={showText} />
                    <Button label="Not yet" variant="plain" onPress={close} />
                </>
            }
        >
            <PasteOffer gameId={params.playedGameId} />
        </Screen>
    );
}
