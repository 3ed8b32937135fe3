import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import type { TimePickerProps } from '@/platform/timePicker';
import { radius, sizes, spacing, typography, useTheme } from '@/theme';

/** Stands in for the compact picker of iOS. */
export function BrowserTimePicker({
    label,
    value,
    onChange,
}: TimePickerProps): ReactNode {
    const { colors, isDark } = useTheme();

    function handleChange(time: string): void {
        // The input reports an empty string while a field is cleared.
        if (time !== '') {
            const date = dayjs(value).format('YYYY-MM-DD');
            onChange(new Date(`${date}T${time}`));
        }
    }

    return (
        <>
            <style>
                {'::-webkit-calendar-picker-indicator { display: none }'}
            </style>
            <input
                type="time"
                aria-label={label}
                defaultValue={dayjs(value).format('HH:mm')}
                onChange={(event) => handleChange(event.target.value)}
                style={{
                    height: sizes.touchTarget - spacing.sm,
                    paddingInline: spacing.sm,
                    border: 0,
                    borderRadius: radius.small,
                    background: colors.fill,
                    color: colors.text,
                    colorScheme: isDark ? 'dark' : 'light',
                    fontFamily: typography.callout.fontFamily,
                    fontSize: typography.callout.fontSize,
                }}
            />
        </>
    );
}
