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
        testTimeout: 30_000,
        hookTimeout: 60_000,
        // Each file holds a pool; PostgreSQL allows 100 connections by default.
        maxWorkers: 3,
        expect: { poll: { timeout: 10_000 } },
    },
});
