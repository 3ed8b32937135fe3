import { expect, it } from 'vitest';

import { createOpenApiDocument } from '@/http/openapi';
import { routes } from '@/http/routes';
import { socketHandlers } from '@/realtime/socketHandlers';
import {
    type JsonSchema,
    listSchemaPaths,
    listValuePaths,
    mutateField,
    MUTATIONS,
    RAW_BODIES,
    TIME_ZONES,
    URL_VALUES,
} from '@/tests/support/malformedValues';
import {
    callOperation,
    createFixture,
    createInput,
    type OperationInput,
} from '@/tests/support/operations';
import { connectSocket } from '@/tests/support/sockets';
import { setUpTestServer } from '@/tests/support/testServer';

interface OpenApiOperation {
    operationId: string;
    parameters?: { in: 'path' | 'query'; name: string }[];
    requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

type Variant = (input: OperationInput) => OperationInput;

const document = createOpenApiDocument(routes) as {
    paths: Record<string, Record<string, OpenApiOperation>>;
    components: { schemas: Record<string, JsonSchema> };
};

const server = setUpTestServer();

function listParameterVariants({ parameters = [] }: OpenApiOperation) {
    return parameters.flatMap((parameter) => {
        const location = parameter.in === 'path' ? 'params' : 'query';
        return URL_VALUES.map((value): Variant => (input) => ({
            ...input,
            [location]: { ...input[location], [parameter.name]: value },
        }));
    });
}

function listBodyVariants({ requestBody }: OpenApiOperation) {
    const schema = requestBody?.content['application/json']?.schema;
    const paths = schema
        ? listSchemaPaths(schema, document.components.schemas)
        : [];
    return [
        ...paths.flatMap((path) =>
            MUTATIONS.map((mutate): Variant => (input) => ({
                ...input,
                body: mutateField(input.body, path, mutate),
            }))
        ),
        ...RAW_BODIES.map((body): Variant => (input) => ({ ...input, body })),
    ];
}

function describeInput(input: unknown) {
    return JSON.stringify(input, (_key, value) =>
        typeof value === 'string' ? value.slice(0, 80) : value
    )?.slice(0, 500);
}

it.each(Object.values(document.paths).flatMap((path) => Object.values(path)))(
    'answers no malformed request to $operationId with a server error',
    async (operation) => {
        const { operationId } = operation;
        const fixture = await createFixture(server);
        const { creator } = fixture;
        const requests = [
            ...[
                ...listParameterVariants(operation),
                ...listBodyVariants(operation),
            ].map((vary) => ({ vary, timeZone: 'UTC' })),
            ...TIME_ZONES.map((timeZone) => ({
                vary: (input: OperationInput) => input,
                timeZone,
            })),
        ];

        for (const { vary, timeZone } of requests) {
            const input = vary(
                await createInput(operationId, fixture, creator)
            );
            const { ok, status, body } = await callOperation(
                creator.api,
                operationId,
                input
            ).set('X-Time-Zone', timeZone);

            const description = describeInput({ timeZone, ...input });
            expect(status, description).toBeLessThan(500);
            expect(ok || body.message.length > 0, description).toBe(true);
        }
    }
);

it.each(socketHandlers)(
    'answers no malformed payload of $eventName with a server error',
    async ({ eventName }) => {
        const fixture = await createFixture(server);
        const connection = await connectSocket(fixture.creator);
        const createPayload = async () =>
            (await createInput(eventName, fixture, fixture.creator)).body;

        for (const path of listValuePaths(await createPayload())) {
            for (const mutate of MUTATIONS) {
                const payload = mutateField(
                    await createPayload(),
                    path,
                    mutate
                );
                const result = await connection.request(eventName, payload);

                expect(
                    result.ok || result.error.status < 500,
                    describeInput(payload)
                ).toBe(true);
            }
        }
    }
);

it.each(['/join/', '/assets/'])(
    'answers no malformed path below %s with a server error',
    async (prefix) => {
        for (const value of URL_VALUES) {
            const { status } = await server.anonymous.get(prefix + value);

            expect([400, 404], value).toContain(status);
        }
    }
);
