import { randomUUID } from 'node:crypto';

/** Keys from the root of a JSON value; an array's item is `0`. */
export type FieldPath = string[];

export interface JsonSchema {
    $ref?: string;
    properties?: Record<string, JsonSchema>;
    items?: JsonSchema;
}

const REPLACEMENTS = [
    undefined,
    null,
    true,
    [],
    [[null]],
    {},
    { length: 1, toString: null },
    -1,
    0.5,
    2 ** 31 - 1,
    2 ** 31,
    1e308,
    '',
    '\0',
    '\ud800',
    "'; --",
    '__proto__',
    randomUUID(),
    '0000-01-01T00:00:00+23:59',
    'a'.repeat(20_000),
];

/** Each turns a field's valid value into a malformed or extreme one. */
export const MUTATIONS: ((value: unknown) => unknown)[] = [
    ...REPLACEMENTS.map((replacement) => () => replacement),
    ...['\0', '\udc00', '9'.repeat(20)].flatMap((insertion) => [
        (value: unknown) =>
            typeof value === 'string' ? value + insertion : value,
        (value: unknown) =>
            typeof value === 'string'
                ? value.replace(/[\s@]|\d(?=\D*$)/, `${insertion}$&`)
                : value,
    ]),
];

/** For path and query parameters, already percent-encoded. */
export const URL_VALUES = [
    '',
    '0',
    '-1',
    '1.5',
    '1e9',
    '1000000',
    '999999999',
    '2147483648',
    '9'.repeat(400),
    'null',
    '%00',
    '%ED%A0%80',
    '%',
    '%27',
    '1&puzzleDay=2&cursor=2',
    randomUUID(),
];

export const TIME_ZONES = [
    'Mars/Olympus',
    '+25:00',
    '-23:59',
    'Etc/GMT-14',
    '__proto__',
    'é',
    'a'.repeat(5000),
];

export const RAW_BODIES = [
    Buffer.from('{'),
    Buffer.from([0xff, 0xfe, 0]),
    Buffer.from('['.repeat(20_000) + ']'.repeat(20_000)),
    Buffer.from('{"__proto__":{"name":1},"constructor":1e999}'),
];

export function listSchemaPaths(
    schema: JsonSchema,
    components: Record<string, JsonSchema>
): FieldPath[] {
    const { properties, items } = schema.$ref
        ? components[schema.$ref.replace('#/components/schemas/', '')]
        : schema;
    const children = Object.entries(items ? { 0: items } : (properties ?? {}));
    return [
        [],
        ...children.flatMap(([key, child]) =>
            listSchemaPaths(child, components).map((path) => [key, ...path])
        ),
    ];
}

export function listValuePaths(value: unknown): FieldPath[] {
    const children = value instanceof Object ? Object.entries(value) : [];
    return [
        [],
        ...children.flatMap(([key, child]) =>
            listValuePaths(child).map((path) => [key, ...path])
        ),
    ];
}

export function mutateField(
    value: unknown,
    [key, ...rest]: FieldPath,
    mutate: (value: unknown) => unknown
): unknown {
    if (key === undefined) {
        return mutate(value);
    }
    const parent = value as Record<string, unknown>;
    return Object.assign(structuredClone(parent), {
        [key]: mutateField(parent[key], rest, mutate),
    });
}
