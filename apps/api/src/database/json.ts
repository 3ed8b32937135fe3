/** As JSON columns, several lists share one round trip. */
export function buildJsonArray(select: string): string {
    return `to_json(ARRAY(SELECT item FROM (${select}) AS item))`;
}

/** Inside JSON, a timestamp bypasses the type parser that formats it. */
export function buildIsoTimestamp(timestamp: string): string {
    return `to_char(${timestamp} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
