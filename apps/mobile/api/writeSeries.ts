import type { QueryClient } from '@tanstack/react-query';

/**
 * The optimistic writes in flight for one value. A later write cannot roll back
 * to what the cache showed before it, because that was itself unsaved.
 */
export interface WriteSeries<Value> {
    /** What the server last confirmed. */
    savedValue: Value;
    /** Ends one write, and returns whether it was the last of the series. */
    endWrite(): boolean;
}

type BeginWrite<Value> = (
    queryClient: QueryClient,
    key: string,
    shownValue: Value
) => WriteSeries<Value>;

/** A series outlives the screen that began it, as its requests do. */
export function createWriteTracker<Value>(): BeginWrite<Value> {
    type CountedSeries = WriteSeries<Value> & { writeCount: number };
    const seriesByClient = new WeakMap<
        QueryClient,
        Map<string, CountedSeries>
    >();

    return function beginWrite(queryClient, key, shownValue) {
        const seriesByKey =
            seriesByClient.get(queryClient) ?? new Map<string, CountedSeries>();
        const series: CountedSeries = seriesByKey.get(key) ?? {
            savedValue: shownValue,
            writeCount: 0,
            endWrite() {
                series.writeCount -= 1;
                return series.writeCount === 0 && seriesByKey.delete(key);
            },
        };
        series.writeCount += 1;
        seriesByClient.set(queryClient, seriesByKey.set(key, series));
        return series;
    };
}
