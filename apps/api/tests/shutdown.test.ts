import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, it, onTestFinished, vi } from 'vitest';

import { shutDown } from '@/shutdown';
import { setUpProductionServer } from '@/tests/support/productionServer';

const LISTENERS = `pg_stat_activity WHERE datname = current_database()
    AND query LIKE 'LISTEN "socket.io%'`;

const production = setUpProductionServer();

/** Forwards to the test database, and can hold back new connections. */
async function startDatabaseProxy() {
    const url = new URL(production.databaseUrl);
    const target = { host: url.hostname, port: Number(url.port || 5432) };
    let resumption: Promise<unknown> = Promise.resolve();
    const server = createServer((socket) => {
        void resumption.then(() =>
            pipeline(socket, connect(target), socket, () => socket.destroy())
        );
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void server.close());
    url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
    return {
        url: url.href,
        waitForConnection: () => once(server, 'connection'),
        pauseUntil: (promise: Promise<unknown>) => void (resumption = promise),
    };
}

it('exits with 0 after SIGTERM during a LISTEN reconnection', async () => {
    const proxy = await startDatabaseProxy();
    const { child, exit, waitForOutput } = await production.startProcess({
        DATABASE_URL: proxy.url,
    });
    await expect
        .poll(() => production.runSql(`SELECT FROM ${LISTENERS}`))
        .toHaveLength(1);
    proxy.pauseUntil(waitForOutput(/Draining/));
    await Promise.all([
        proxy.waitForConnection(),
        production.runSql(`SELECT pg_terminate_backend(pid) FROM ${LISTENERS}`),
    ]);

    child.kill('SIGTERM');

    expect(await exit).toEqual([0, null]);
});

it('exits with 1 when the drain exceeds 25 seconds', () => {
    vi.useFakeTimers();
    const printError = vi.spyOn(console, 'error').mockReturnValue();
    vi.spyOn(process, 'exit').mockImplementation((code) => {
        throw new Error(`Exit code ${code}`);
    });
    onTestFinished(() => {
        vi.useRealTimers();
        vi.restoreAllMocks();
    });

    void shutDown({ close: () => new Promise(() => undefined) });

    expect(() => vi.advanceTimersByTime(25_000)).toThrow('Exit code 1');
    expect(printError).toHaveBeenCalledWith('The drain exceeded 25000 ms');
});
