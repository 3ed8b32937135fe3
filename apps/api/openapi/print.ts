import { createOpenApiDocument } from '@/http/openapi';
import { routes } from '@/http/routes';

console.log(JSON.stringify(createOpenApiDocument(routes), null, 2));
