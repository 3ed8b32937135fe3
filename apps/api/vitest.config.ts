import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

function resolvePath(relativePath: string): string {
    return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig({
    resolve: {
        alias: {
            '@/dev': resolvePath('dev'),
            '@/tests': resolvePath('tests'),
            '@': resolvePath('src'),
        },
    },
    test: {
        testTimeout: 90_000,
        hookTimeout: 90_000,
        // Each file holds a pool; PostgreSQL allows 100 connections by default.
        maxWorkers: 3,
        // Every file has its own server and database, and importing the
        // server's packages once per file takes as long as the tests.
        isolate: false,
        expect: { poll: { timeout: 30_000 } },
    },
});
