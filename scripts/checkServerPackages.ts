import { existsSync } from 'node:fs';

if (!existsSync('apps/api/node_modules')) {
    console.error(
        'The server’s packages are missing: run "npm ci --prefix apps/api".'
    );
    process.exit(1);
}
