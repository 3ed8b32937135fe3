import {
    OpenApiGeneratorV3,
    OpenAPIRegistry,
    type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { ERROR_CODES } from '@/errors';
import type { Route } from '@/http/route';

const errorSchema = z
    .object({ code: z.enum(ERROR_CODES), message: z.string() })
    .meta({ id: 'ErrorBody' });

function describeJson(schema: z.ZodType): {
    'application/json': { schema: z.ZodType };
} {
    return { 'application/json': { schema } };
}

function describeRoute(route: Route): RouteConfig {
    const success: RouteConfig['responses'] = route.response
        ? {
              [route.status ?? 200]: {
                  description: 'Success',
                  content: describeJson(route.response),
              },
          }
        : { 204: { description: 'Success' } };
    return {
        operationId: route.operationId,
        summary: route.summary,
        method: route.method,
        path: route.path.replace(/:(\w+)/g, '{$1}'),
        security: route.requiresSession ? [{ session: [] }] : [],
        request: {
            params: route.params,
            query: route.query,
            body: route.body && {
                required: true,
                content: describeJson(route.body),
            },
        },
        responses: {
            ...success,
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
