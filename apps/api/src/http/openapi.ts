import {
    OpenApiGeneratorV3,
    OpenAPIRegistry,
    type RouteConfig,
    type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { ERROR_CODES } from '@/errors';
import type { Route } from '@/http/route';

const errorSchema = z
    .object({ code: z.enum(ERROR_CODES), message: z.string() })
    .meta({ id: 'ErrorBody' });

function describeJson(schema: z.ZodType): ZodContentObject {
    return { 'application/json': { schema } };
}

/** Returns undefined for a request or response that has no body. */
function describeContent(
    jsonSchema?: z.ZodType,
    binaryTypes?: string[]
): ZodContentObject | undefined {
    if (binaryTypes) {
        return Object.fromEntries(
            binaryTypes.map((type) => [
                type,
                { schema: { type: 'string', format: 'binary' } },
            ])
        );
    }
    return jsonSchema && describeJson(jsonSchema);
}

function describeRoute(route: Route): RouteConfig {
    const requestContent = describeContent(route.body, route.binaryBodyTypes);
    const content = describeContent(route.response, route.binaryResponseTypes);
    const successStatus = content ? (route.status ?? 200) : 204;
    return {
        operationId: route.operationId,
        summary: route.summary,
        method: route.method,
        path: route.path.replace(/:(\w+)/g, '{$1}'),
        security: route.requiresSession ? [{ session: [] }] : [],
        request: {
            params: route.params,
            query: route.query,
            body: requestContent && { required: true, content: requestContent },
        },
        responses: {
            [successStatus]: { description: 'Success', content },
            '4XX': {
                description: 'Refusal',
                content: describeJson(errorSchema),
            },
        },
    };
}

export function createOpenApiDocument(routes: Route[]): object {
    const registry = new OpenAPIRegistry();
    registry.registerComponent('securitySchemes', 'session', {
        type: 'http',
        scheme: 'bearer',
    });
    for (const route of routes) {
        registry.registerPath(describeRoute(route));
    }
    return new OpenApiGeneratorV3(registry.definitions).generateDocument({
        openapi: '3.0.3',
        info: {
            title: 'Daymedal API',
            version: '1.0.0',
            description:
                'A call with a session sends the user’s IANA time zone in the X-Time-Zone header.',
        },
    });
}
