import type { Phone } from './phone';

/** Scrolls at the smallest size, so that `text` is in view at every size. */
export async function scrollToText(phone: Phone, text: string) {
    await phone.page.setViewportSize({ width: 320, height: 640 });
    await phone.getText(text).evaluate((element) => element.scrollIntoView());
}
