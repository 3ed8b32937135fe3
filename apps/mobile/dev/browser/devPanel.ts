import type { TestLogin } from '@/dev/testLogins';

const PANEL_HTML = `
<style>
    #dev-panel { position: fixed; top: 40%; right: 0; z-index: 1; font: 15px/20px system-ui; color: #17171A }
    #dev-panel summary { padding: 12px 0; border-radius: 6px 0 0 6px; background: #62636B; color: #FFF; font-size: 10px; line-height: 14px; writing-mode: vertical-rl; list-style: none; cursor: pointer }
    #dev-panel[open] { top: 16px; display: flex }
    #dev-panel form { box-sizing: border-box; width: 300px; display: grid; gap: 8px; padding: 16px; border-radius: 0 0 0 16px; background: #FFF; box-shadow: 0 4px 24px #0003 }
    #dev-panel h2 { margin: 8px 0 0; font-size: 15px }
    #dev-panel p { display: flex; flex-wrap: wrap; gap: 8px; margin: 0 }
    #dev-panel button { padding: 8px 14px; border: 0; border-radius: 99px; background: #E6EDFE; color: #2456D6; font: inherit; cursor: pointer }
    #dev-panel textarea { padding: 8px; border: 1px solid #C9CBD2; border-radius: 12px; font: inherit }
</style>
<details id="dev-panel">
    <summary>DEV</summary>
    <form>
        <h2>Demo logins</h2>
        <p id="dev-logins"></p>
        <h2>Simulate</h2>
        <textarea name="text" rows="6" aria-label="Simulated text" placeholder="A puzzle result or an invite link"></textarea>
        <p>
            <button value="dev:share">Share to the app</button>
            <button value="dev:link">Open as a link</button>
        </p>
    </form>
</details>`;

interface DevPanelOptions {
    /** The window that runs the app and receives the `dev:*` events. */
    getAppWindow: () => Window | null;
    logins: Promise<TestLogin[]>;
    /** Whether there is room for the panel beside the app. */
    isPinned: boolean;
}

/** Offers the demo logins and simulates what other apps would send. */
export async function mountDevPanel({
    getAppWindow,
    logins,
    isPinned,
}: DevPanelOptions): Promise<void> {
    document.body.insertAdjacentHTML('beforeend', PANEL_HTML);
    const panel = document.getElementById('dev-panel') as HTMLDetailsElement;
    const form = panel.querySelector('form') as HTMLFormElement;
    panel.open = isPinned;

    form.addEventListener('submit', (event) => {
        event.preventDefault();
        const button = event.submitter as HTMLButtonElement;
        const detail = button.dataset.email ?? new FormData(form).get('text');
        getAppWindow()?.dispatchEvent(
            new CustomEvent(button.value, { detail })
        );
        panel.open = isPinned;
    });

    for (const { name, email } of await logins) {
        const button = Object.assign(document.createElement('button'), {
            value: 'dev:signIn',
            textContent: name,
        });
        button.dataset.email = email;
        document.getElementById('dev-logins')?.append(button);
    }
}
