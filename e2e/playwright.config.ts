import { defineConfig } from '@playwright/test';

import { findChromium } from './support/chromium';

const PREVIEW_PORT = 8090;

/** The address of a running `npm run dev` preview, which skips the export. */
const runningPreviewUrl = process.env.E2E_APP_URL;

export default defineConfig({
    outputDir: `../test-results/${process.env.E2E_RUN_NAME ?? 'latest'}`,
    fullyParallel: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
        actionTimeout: 15_000,
        launchOptions: { executablePath: findChromium() },
    },
    projects: [
        { name: 'flows', testDir: 'flows' },
        { name: 'screenshots', testDir: 'screenshots' },
    ],
    webServer: runningPreviewUrl
        ? undefined
        : {
              command: `npm run export:preview && npm run serve:preview -- --port ${PREVIEW_PORT}`,
              cwd: '../apps/mobile',
              port: PREVIEW_PORT,
              timeout: 600_000,
          },
});
