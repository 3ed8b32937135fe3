import { type Html, html } from '@/http/html';

const APP_MARK = html`<svg
    class="mark"
    viewBox="0 0 100 100"
    aria-hidden="true"
>
    <rect width="100" height="100" rx="24" fill="#2C5FE0" />
    <path d="M17 -30h17l22 70h-15z" fill="#9DB6F2" />
    <path d="M83 -30h-17l-22 70h15z" fill="#FFF" />
    <circle cx="50" cy="60" r="27" fill="#F2C14E" />
    <rect x="37.5" y="47.5" width="11.5" height="11.5" rx="3" fill="#7A5600" />
    <rect x="51" y="47.5" width="11.5" height="11.5" rx="3" fill="#7A5600" />
    <rect x="37.5" y="61" width="11.5" height="11.5" rx="3" fill="#7A5600" />
    <rect x="51" y="61" width="11.5" height="11.5" rx="3" fill="#FFF" />
</svg>`;

interface Page {
    title: string;
    description: string;
    content: Html;
}

/** `title` and `description` are also the link's preview in a chat app. */
export function renderLayout(publicUrl: string, page: Page): Html {
    return html`<!doctype html>
        <html lang="en">
            <head>
                <meta charset="utf-8" />
                <meta
                    name="viewport"
                    content="width=device-width, initial-scale=1"
                />
                <meta name="robots" content="noindex" />
                <title>${page.title}</title>
                <meta name="description" content="${page.description}" />
                <meta property="og:type" content="website" />
                <meta property="og:site_name" content="Daymedal" />
                <meta property="og:title" content="${page.title}" />
                <meta property="og:description" content="${page.description}" />
                <meta
                    property="og:image"
                    content="${publicUrl}/assets/link-preview.png"
                />
                <meta property="og:image:width" content="1200" />
                <meta property="og:image:height" content="630" />
                <meta name="twitter:card" content="summary_large_image" />
                <link rel="icon" href="/assets/icon.png" />
                <link rel="stylesheet" href="/assets/invite.css" />
                <script type="module" src="/assets/invite.js"></script>
            </head>
            <body>
                <header>${APP_MARK} Daymedal</header>
                <main>${page.content}</main>
                <footer>
                    No ads. No tracking. Only your groups see you.<br />
                    Independent of the games’ publishers.
                </footer>
            </body>
        </html>`;
}
