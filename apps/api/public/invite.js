const CONFIRMATION_DURATION_MS = 2000;

async function copyWithConfirmation(button, label) {
    try {
        await navigator.clipboard.writeText(button.dataset.copy);
        button.textContent = 'Copied';
    } catch {
        button.textContent = 'Couldn’t copy';
    }
    setTimeout(() => (button.textContent = label), CONFIRMATION_DURATION_MS);
}

async function copyAndNavigate(link) {
    try {
        await navigator.clipboard.writeText(link.dataset.copy);
    } finally {
        location.assign(link.href);
    }
}

for (const button of document.querySelectorAll('button[data-copy]')) {
    const label = button.textContent;
    button.addEventListener(
        'click',
        () => void copyWithConfirmation(button, label)
    );
}

for (const link of document.querySelectorAll('a[data-copy]')) {
    link.addEventListener('click', (event) => {
        // Navigating at once can cancel the write.
        event.preventDefault();
        void copyAndNavigate(link);
    });
}
