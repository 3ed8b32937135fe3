import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/api/services';
import { useClockStore } from '@/stores/clockStore';

const CHECK_INTERVAL_MS = 60_000;

/**
 * Returns the server's time, updated each minute, on foreground and exactly at
 * `nextRolloverAt`. Refetches after a rollover or a change of time zone.
 */
export function useRollover(nextRolloverAt: string | undefined): Date {
    const { adapters, queryClient } = useServices();
    const clockOffsetMs = useClockStore((state) => state.offsetMs);
    const [phoneTime, setPhoneTime] = useState(() => Date.now());

    useEffect(() => {
        const timeZone = adapters.getTimeZone();
        const rolloverTime = nextRolloverAt
            ? Date.parse(nextRolloverAt) - clockOffsetMs
            : Infinity;

        function updateTime(): void {
            setPhoneTime(Date.now());
            if (
                Date.now() >= rolloverTime ||
                adapters.getTimeZone() !== timeZone
            ) {
                void queryClient.invalidateQueries(undefined, {
                    cancelRefetch: false,
                });
            }
        }

        const remainingTime = rolloverTime - Date.now();
        const timer = setTimeout(
            updateTime,
            remainingTime > 0
                ? Math.min(remainingTime, CHECK_INTERVAL_MS)
                : CHECK_INTERVAL_MS
        );
        const unsubscribe = focusManager.subscribe(updateTime);
        return () => {
            clearTimeout(timer);
            unsubscribe();
        };
    }, [adapters, queryClient, nextRolloverAt, clockOffsetMs, phoneTime]);

    return new Date(phoneTime + clockOffsetMs);
}
