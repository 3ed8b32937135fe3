import DateTimePicker, {
    DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

export interface TimePickerProps {
    label: string;
    value: Date;
    onChange: (value: Date) => void;
}

/** iOS has a control that sits in a row; Android has a dialog. */
export type TimePickerAdapter =
    | { kind: 'inline'; Picker: ComponentType<TimePickerProps> }
    | { kind: 'dialog'; open: (props: TimePickerProps) => void };

function CompactPicker({ label, value, onChange }: TimePickerProps): ReactNode {
    return (
        <DateTimePicker
            accessibilityLabel={label}
            mode="time"
            display="compact"
            value={value}
            onValueChange={(_event, date) => onChange(date)}
        />
    );
}

function openDialog({ value, onChange }: TimePickerProps): void {
    DateTimePickerAndroid.open({
        mode: 'time',
        value,
        is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
        onValueChange: (_event, date) => onChange(date),
    });
}

export const phoneTimePicker: TimePickerAdapter =
    Platform.OS === 'android'
        ? { kind: 'dialog', open: openDialog }
        : { kind: 'inline', Picker: CompactPicker };
