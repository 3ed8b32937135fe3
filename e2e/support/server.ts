import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

import { dropDatabase } from '../../apps/api/dev/databases';

async function findFreePort() {
    const probe = createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const { port } = probe.address() as AddressInfo;
    await once(probe.close(), 'close');
    return port;
}

/** Starts the real server through its dev entry, on an empty database. */
export async function startServer(publicUrl?: string) {
    const port = await findFreePort();
    const url = `http://127.0.0.1:${port}`;
    const databaseName = `daymedal_e2e_${randomUUID().slice(0, 8)}`;
    const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
        cwd: path.join(import.meta.dirname, '../../apps/api'),
        env: {
            ...process.env,
            PORT: String(port),
            PUBLIC_URL: publicUrl ?? `http://localhost:${port}`,
            DEV_DATABASE_NAME: databaseName,
            DEV_DEMO_DATA: 'off',
        },
        stdio: ['ignore', 'ignore', 'inherit'],
    });
    const exited = once(child, 'exit');
    await expect(() => fetch(`${url}/health`)).toPass({
        timeout: 60_000,
        intervals: [250],
    });

    return {
        url,
        async stop() {
            child.kill('SIGKILL');
            await exited;
            await dropDatabase(databaseName);
        },
    };
}
