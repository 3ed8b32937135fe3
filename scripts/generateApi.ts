import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { generateTypesForDocument } from 'openapi-client-axios-typegen';

const SERVER_DOCUMENT_PATH = 'apps/api/openapi/openapi.json';
const APP_DOCUMENT_PATH = 'apps/mobile/api/generated/openapi.json';
const APP_TYPES_PATH = 'apps/mobile/api/generated/openapi.d.ts';

const isCheck = process.argv.includes('--check');

function emitFile(path: string, content: string): void {
    if (!isCheck) {
        writeFileSync(path, content);
    } else if (readFileSync(path, 'utf8') !== content) {
        console.error(`${path} is stale: run "npm run generate:api".`);
        process.exit(1);
    }
}

const document = execFileSync(
    'npm',
    ['run', '--silent', 'print:openapi', '--prefix', 'apps/api'],
    { encoding: 'utf8' }
);
emitFile(SERVER_DOCUMENT_PATH, document);
emitFile(APP_DOCUMENT_PATH, document);

// The generator would spell out an array with `maxItems` as a tuple.
const definition = JSON.parse(document, (key, value: unknown) =>
    key === 'maxItems' ? undefined : value
) as Parameters<typeof generateTypesForDocument>[0];
const typeSections = await generateTypesForDocument(definition, {
    transformOperationName: (name) => name,
});
emitFile(APP_TYPES_PATH, `${typeSections.join('\n')}\n`);
