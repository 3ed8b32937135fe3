import { type Browser, expect } from '@playwright/test';
import path from 'node:path';

import type { Account } from './account';

const SCREENSHOT_DIRECTORY = path.join(
    import.meta.dirname,
    '../../screenshots'
);
const VIEWPORT_HEIGHTS: Record<string, number> = {
    320: 640,
    390: 844,
    430: 932,
};
const SCREENSHOT_WIDTHS = (process.env.SCREENSHOT_WIDTHS ?? '390').split(',');
/** Longer than the app's longest transition. */
const SETTLE_DELAY_MS = 400;

export interface PhoneOptions {
    /** Without one, the app starts signed out. */
    account?: Account;
    /** The link that launches the app. */
    link?: string;
    timeZone?: string;
}

/** Opens the app in a browser context of its own, which stands for one phone. */
export async function openPhone(
    browser: Browser,
    { appUrl, serverUrl }: { appUrl: string; serverUrl: string },
    { account, link, timeZone = account?.timeZone ?? 'UTC' }: PhoneOptions
) {
    const storage: Record<string, string> = {
        'dev.serverUrl': serverUrl,
        'dev.hidePanel': 'true',
    };
    if (account) {
        storage['dev.token'] = account.token;
        storage.user = JSON.stringify({
            state: { user: account.user },
            version: 1,
        });
    }
    const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: 2,
        locale: 'en-US',
        timezoneId: timeZone,
        permissions: ['clipboard-read', 'clipboard-write'],
        storageState: {
            cookies: [],
            origins: [
                {
                    origin: appUrl,
                    localStorage: Object.entries(storage).map(
                        ([name, value]) => ({ name, value })
                    ),
                },
            ],
        },
    });
    const page = await context.newPage();
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const allowedHosts = [appUrl, serverUrl].map((url) => new URL(url).host);
    const foreignUrls: string[] = [];
    function recordUrl(url: string) {
        // data: and blob: URLs have no host.
        const { host } = new URL(url);
        if (host !== '' && !allowedHosts.includes(host)) {
            foreignUrls.push(url);
        }
    }
    page.on('request', (request) => recordUrl(request.url()));
    page.on('websocket', (socket) => recordUrl(socket.url()));
    // A dev preview would reload the page whenever a file is saved.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top: 47, bottom: 34 },
    });

    async function launch(launchLink?: string) {
        await page.goto(
            launchLink
                ? `${appUrl}/?link=${encodeURIComponent(launchLink)}`
                : appUrl
        );
        await page.waitForFunction('window.navigationRef?.isReady()', null, {
            timeout: 60_000,
        });
    }

    /** Triggers a stand-in of apps/mobile/dev/browser. */
    function dispatchDevEvent(name: string, detail?: unknown) {
        return page.evaluate(
            (event) =>
                void window.dispatchEvent(new CustomEvent(event.name, event)),
            { name, detail }
        );
    }

    /** Earlier screens stay in the document, hidden. */
    function getText(text: string | RegExp) {
        return page.getByText(text, { exact: true }).filter({ visible: true });
    }

    function getButton(name: string | RegExp) {
        return page.getByRole('button', { name, exact: true });
    }

    await launch(link);

    return {
        page,
        pageErrors,
        /** Requested from any host but the preview and the server. */
        foreignUrls,
        launch,
        dispatchDevEvent,
        getText,
        getButton,
        expectText: (text: string | RegExp) =>
            expect(getText(text).first()).toBeVisible(),
        pressButton: (name: string | RegExp) => getButton(name).click(),
        longPressButton: (name: string | RegExp) =>
            getButton(name).click({ delay: 800 }),
        openLink: (url: string) => dispatchDevEvent('dev:link', url),
        setClipboard: (text: string) =>
            page.evaluate(
                (value) => navigator.clipboard.writeText(value),
                text
            ),
        setOffline: (isOffline: boolean) => context.setOffline(isOffline),
        navigate: (name: string, params?: object) =>
            page.evaluate(
                `navigationRef.navigate(${JSON.stringify(name)}, ${JSON.stringify(params)})`
            ),
        /** Writes screenshots/<width>/<name>.<light or dark>.png. */
        async capture(name: string) {
            for (const width of SCREENSHOT_WIDTHS) {
                await page.setViewportSize({
                    width: Number(width),
                    height: VIEWPORT_HEIGHTS[width],
                });
                for (const colorScheme of ['dark', 'light'] as const) {
                    await page.emulateMedia({ colorScheme });
                    await page.waitForTimeout(SETTLE_DELAY_MS);
                    await page.screenshot({
                        path: path.join(
                            SCREENSHOT_DIRECTORY,
                            width,
                            `${name}.${colorScheme}.png`
                        ),
                    });
                }
            }
        },
    };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
