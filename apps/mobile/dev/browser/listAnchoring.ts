const CONTENT_SELECTOR = '[data-testid="message-list"] > :first-child';
const CONTENT_CLASS = 'legend-list-content-container';

/**
 * Phones keep the chat's position natively when older messages are prepended.
 * Legend List's web build does it through an element with CONTENT_CLASS, which
 * the keyboard-aware scroll view does not render.
 */
export function enableListAnchoring(): void {
    new MutationObserver(() => {
        for (const content of document.querySelectorAll(CONTENT_SELECTOR)) {
            content.classList.add(CONTENT_CLASS);
        }
    }).observe(document.body, { childList: true, subtree: true });
}
