import type { Phone } from './phone';

export const LEADERBOARD_URL = /\/boards\/[\w-]+(\?.*)?$/;

/** Captures `<name>-loading`, `-error` and `-offline` for an uncached request. */
export async function captureFallbacks(
    phone: Phone,
    name: string,
    urlPattern: RegExp,
    openScreen: () => Promise<unknown>
) {
    await phone.page.addInitScript(() => localStorage.removeItem('queryCache'));
    await phone.page.route(urlPattern, () => {});
    await openScreen();
    await phone.capture(`${name}-loading`);

    await phone.page.route(urlPattern, (route) => route.abort());
    await phone.launch();
    await openScreen();
    await phone.expectText('That didn’t load');
    await phone.capture(`${name}-error`);

    await phone.setOffline(true);
    await phone.pressButton('Retry');
    await phone.expectText('You’re offline');
    await phone.capture(`${name}-offline`);
    await phone.setOffline(false);
}
