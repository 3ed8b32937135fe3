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

const typeSections = await generateTypesForDocument(SERVER_DOCUMENT_PATH, {
    transformOperationName: (name) => name,
});
emitFile(APP_TYPES_PATH, `${typeSections.join('\n')}\n`);
