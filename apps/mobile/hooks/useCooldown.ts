import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

interface Cooldown {
    remainingSeconds: number;
    restart: () => void;
}

/** Counts down from mount. Reads the clock: timers pause in the background. */
export function useCooldown(durationSeconds: number): Cooldown {
    const [startedAt, setStartedAt] = useState(Date.now);
    const [now, setNow] = useState(startedAt);
    const remainingSeconds = Math.max(
        0,
        durationSeconds - Math.floor((now - startedAt) / SECOND_MS)
    );
    const isRunning = remainingSeconds > 0;

    useEffect(() => {
        if (!isRunning) {
            return undefined;
        }
        const interval = setInterval(() => setNow(Date.now()), SECOND_MS);
        return () => clearInterval(interval);
    }, [isRunning]);

    return {
        remainingSeconds,
        restart() {
            const restartedAt = Date.now();
            setStartedAt(restartedAt);
            setNow(restartedAt);
        },
    };
}
