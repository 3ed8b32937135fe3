import { createElement, useEffect, useRef } from 'react';
import { type ModalProps, Platform } from 'react-native';

/** Like the preset's mock, and calls `onDismiss` on iOS as the real one does. */
export default function FakeModal(props: ModalProps) {
    const { visible, onDismiss } = props;
    const wasVisible = useRef(visible);

    useEffect(() => {
        if (wasVisible.current && !visible && Platform.OS === 'ios') {
            onDismiss?.();
        }
        wasVisible.current = visible;
    }, [visible, onDismiss]);

    return visible ? createElement('Modal', props) : null;
}
