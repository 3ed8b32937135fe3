import { create } from 'zustand';

/** A smaller difference is not worth a correction. */
const TOLERANCE_MS = 60_000;

/** `offsetMs` is the server's time minus the phone's. */
export const useClockStore = create<{ offsetMs: number }>(() => ({
    offsetMs: 0,
}));

/**
 * Compares the phone's clock with the `Date` header of a response that has just
 * arrived. A time within the round trip counts as equal, because the app can be
 * suspended for hours before it reads a response.
 */
export function updateClockOffset(
    dateHeader: string,
    requestTime: number
): void {
    const serverTime = Date.parse(dateHeader);
    const responseTime = Date.now();
    const isSkewed =
        serverTime < requestTime - TOLERANCE_MS ||
        serverTime > responseTime + TOLERANCE_MS;
    useClockStore.setState({
        offsetMs: isSkewed ? serverTime - responseTime : 0,
    });
}

/** Puzzle days follow the server's clock, since the phone's can be set wrong. */
export function getServerTime(): Date {
    return new Date(Date.now() + useClockStore.getState().offsetMs);
}
