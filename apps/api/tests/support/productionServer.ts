import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, beforeEach, vi } from 'vitest';

import { connectClient } from '@/database/connect';
import { dropDatabase, ensureDatabase } from '@/dev/databases';
import { startGorushMock } from '@/tests/support/gorushMock';
import { startSmtpServer } from '@/tests/support/smtpServer';
import { TEST_ENVIRONMENT } from '@/tests/support/testServer';

const PROCESS_TIMEOUT_MS = 40_000;

const runFile = promisify(execFile);

/** Builds the server into a directory outside the checkout. */
async function buildServer() {
    const directory = await mkdtemp(join(tmpdir(), 'daymedal-'));
    await runFile('npm', [
        'run',
        'build',
        '--',
        `--outdir=${join(directory, 'dist')}`,
    ]);
    for (const name of ['package.json', 'migrations', 'public']) {
        await cp(name, join(directory, name), { recursive: true });
    }
    await symlink(resolve('node_modules'), join(directory, 'node_modules'));
    return directory;
}

/** Gives the enclosing file a production build, a database, SMTP and a relay. */
export function setUpProductionServer() {
    const databaseName = `daymedal_test_${randomUUID().slice(0, 8)}`;
    const stopFunctions: (() => Promise<void>)[] = [];
    let databaseUrl: string;
    let directory: string;
    let environment: NodeJS.ProcessEnv;
    let smtp: Awaited<ReturnType<typeof startSmtpServer>>;
    let relay: Awaited<ReturnType<typeof startGorushMock>>;

    beforeAll(async () => {
        [directory, databaseUrl, smtp, relay] = await Promise.all([
            buildServer(),
            ensureDatabase(databaseName),
            startSmtpServer(),
            startGorushMock(),
        ]);
        environment = {
            ...process.env,
            ...TEST_ENVIRONMENT,
            DATABASE_URL: databaseUrl,
            SMTP_URL: smtp.url,
            PUSH_RELAY_URL: relay.url,
            APPLE_APP_ID: 'ABCDE12345.example.daymedal',
            PORT: '0',
        };
    });

    beforeEach(() => {
        relay.availability = 'available';
        relay.notifications.length = 0;
    });

    afterAll(async () => {
        await stopProcesses();
        relay.close();
        await smtp.close();
        await dropDatabase(databaseName);
        await rm(directory, { recursive: true });
    });

    async function stopProcesses() {
        await Promise.all(stopFunctions.splice(0).map((stop) => stop()));
    }

    async function startProcess(overrides = {}) {
        const child = spawn(process.execPath, ['dist/main.js'], {
            cwd: directory,
            env: { ...environment, ...overrides },
            stdio: ['ignore', 'pipe', 'inherit'],
        });
        const exit = once(child, 'exit');
        stopFunctions.push(async () => {
            child.kill('SIGKILL');
            await exit;
        });
        let output = '';
        child.stdout.on(
            'data',
            (chunk: Buffer) => (output += chunk.toString())
        );
        const waitForOutput = (pattern: RegExp) =>
            vi.waitUntil(() => pattern.exec(output), PROCESS_TIMEOUT_MS);

        const [, port] = await waitForOutput(/"port":(\d+)/);
        return {
            url: `http://127.0.0.1:${port}`,
            child,
            exit,
            waitForOutput,
            getOutput: () => output,
        };
    }

    /** Opens a connection per call, since tests terminate the others. */
    async function runSql(sql: string, values?: unknown[]) {
        const client = await connectClient(databaseUrl);
        const result = await client
            .query(sql, values)
            .finally(() => client.end());
        return result.rows;
    }

    return {
        databaseName,
        get databaseUrl() {
            return databaseUrl;
        },
        get smtp() {
            return smtp;
        },
        get relay() {
            return relay;
        },
        startProcess,
        stopProcesses,
        runSql,
        runScript: (args: string[], overrides = {}) =>
            runFile(process.execPath, args, {
                cwd: directory,
                env: { ...environment, ...overrides },
                timeout: PROCESS_TIMEOUT_MS,
            }),
    };
}

export type ProductionServer = ReturnType<typeof setUpProductionServer>;
export type ServerProcess = Awaited<
    ReturnType<ProductionServer['startProcess']>
>;
