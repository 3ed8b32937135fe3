import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform, ScrollView, Text } from 'react-native';
import Modal from 'react-native-modal';

import { Sheet } from '@/components/ui/Sheet';
import { useSheet } from '@/hooks/useSheet';

function Example({ onHidden }: { onHidden: () => void }) {
    const sheet = useSheet();
    return (
        <>
            <Button title="Open" onPress={() => sheet.open()} />
            <Sheet sheet={sheet}>
                <Text>Content</Text>
                <Button title="Choose" onPress={() => sheet.close(onHidden)} />
            </Sheet>
        </>
    );
}

function finishAnimation() {
    return act(() => jest.advanceTimersByTimeAsync(500));
}

async function openSheet() {
    const onHidden = jest.fn();
    render(<Example onHidden={onHidden} />);
    fireEvent.press(screen.getByText(/Open/i));
    await finishAnimation();
    return onHidden;
}

/** Returns whether the content keeps a touch from the swipe responder. */
function layOutContent(contentHeight: number) {
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    fireEvent(scrollView, 'layout', {
        nativeEvent: { layout: { height: 500 } },
    });
    fireEvent(scrollView, 'contentSizeChange', 390, contentHeight);
    return scrollView.props.children.props.onStartShouldSetResponder();
}

it('runs the chosen action once it is hidden', async () => {
    const onHidden = await openSheet();

    fireEvent.press(screen.getByText(/Choose/i));
    expect(onHidden).not.toHaveBeenCalled();
    await finishAnimation();

    expect(onHidden).toHaveBeenCalledTimes(1);
});

it('waits for the native dismissal on iOS only', async () => {
    const onHidden = await openSheet();
    fireEvent.press(screen.getByText(/Choose/i));

    screen.UNSAFE_getByType(Modal).props.onModalHide?.();

    expect(onHidden).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

it('keeps the chosen action when the backdrop is tapped as it closes', async () => {
    const onHidden = await openSheet();

    fireEvent.press(screen.getByText(/Choose/i));
    fireEvent.press(screen.getByLabelText('Dismiss'));
    await finishAnimation();

    expect(onHidden).toHaveBeenCalledTimes(1);
});

it('leaves a drag to the scroll view when the content overflows', async () => {
    await openSheet();

    expect(layOutContent(900)).toBe(true);
});

it('leaves a drag to the swipe when the content fits', async () => {
    await openSheet();

    expect(layOutContent(500)).toBe(false);
});
