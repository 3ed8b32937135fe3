import { type ReactNode, useState } from 'react';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getDateAtTime, type TimeOfDay } from '@/lib/reminders';
import type { TimePickerAdapter, TimePickerProps } from '@/platform/timePicker';

interface ReminderTimeRowProps {
    timePicker: TimePickerAdapter;
    time: TimeOfDay;
    onChange: (time: TimeOfDay) => void;
}

export function ReminderTimeRow({
    timePicker,
    time,
    onChange,
}: ReminderTimeRowProps): ReactNode {
    const [today] = useState(() => new Date());
    const pickerProps: TimePickerProps = {
        label: 'Reminder time',
        value: getDateAtTime(time, today),
        onChange: (date) =>
            onChange({ hour: date.getHours(), minute: date.getMinutes() }),
    };

    if (timePicker.kind === 'inline') {
        return (
            <Row
                icon="clock-outline"
                title="Time"
                trailing={<timePicker.Picker {...pickerProps} />}
            />
        );
    }
    return (
        <Row
            icon="clock-outline"
            title="Time"
            trailing={
                <Text variant="bodyStrong" color="link">
                    {pickerProps.value.toLocaleTimeString(undefined, {
                        hour: 'numeric',
                        minute: '2-digit',
                    })}
                </Text>
            }
            onPress={() => timePicker.open(pickerProps)}
        />
    );
}
