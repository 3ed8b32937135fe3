const CONFIRMATION_DURATION_MS = 2000;

for (const button of document.querySelectorAll('button[data-copy]')) {
    const label = button.textContent;
    button.addEventListener('click', async () => {
        try {
            await navigator.clipboard.writeText(button.dataset.copy);
            button.textContent = 'Copied';
        } catch {
            button.textContent = 'Couldn’t copy';
        }
        setTimeout(
            () => (button.textContent = label),
            CONFIRMATION_DURATION_MS
        );
    });
}

for (const link of document.querySelectorAll('a[data-copy]')) {
    link.addEventListener('click', async (event) => {
        // Navigating at once can cancel the write.
        event.preventDefault();
        try {
            await navigator.clipboard.writeText(link.dataset.copy);
        } finally {
            location.assign(link.href);
        }
    });
}
