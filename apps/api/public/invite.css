@font-face {
    font-family: 'Bricolage Grotesque';
    font-weight: 700;
    font-display: swap;
    src: url('fonts/bricolage-grotesque-700.woff2');
}
@font-face {
    font-family: Inter;
    font-weight: 400;
    font-display: swap;
    src: url('fonts/inter-400.woff2');
}
@font-face {
    font-family: Inter;
    font-weight: 600;
    font-display: swap;
    src: url('fonts/inter-600.woff2');
}

:root {
    color-scheme: light dark;
    --background: #f3f3f5;
    --card: #ffffff;
    --fill: #e9e9ed;
    --text: #17171a;
    --secondary-text: #62636b;
    --primary: #2c5fe0;
    --link: #2456d6;
    --tint: #e6edfe;
    --outline: #c9cbd2;
    --title-font: 'Bricolage Grotesque', system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
    :root {
        --background: #000000;
        --card: #17171a;
        --fill: #27272c;
        --text: #f6f6f6;
        --secondary-text: #a2a3ab;
        --link: #8ab0ff;
        --tint: #18223d;
        --outline: #45464d;
    }
}

* {
    box-sizing: border-box;
    margin: 0;
}

body {
    display: flex;
    flex-direction: column;
    gap: 24px;
    max-width: 440px;
    min-height: 100dvh;
    margin: 0 auto;
    padding: 20px 16px;
    background: var(--background);
    color: var(--text);
    font:
        1.0625rem / 1.3 Inter,
        system-ui,
        sans-serif;
    text-align: center;
}

header {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    font: 700 1.25rem var(--title-font);
}

.mark {
    width: 36px;
    height: 36px;
    border-radius: 24%;
}

main {
    display: flex;
    flex-direction: column;
    gap: 12px;
    margin-block: auto;
}

h1 {
    font: 700 2rem / 1.2 var(--title-font);
    letter-spacing: -0.02em;
}

.lead {
    margin: -4px 0 8px;
    color: var(--secondary-text);
    font-size: 0.9375rem;
    line-height: 1.4;
    text-wrap: balance;
}

.note,
footer {
    color: var(--secondary-text);
    font-size: 0.8125rem;
    line-height: 1.4;
    text-wrap: balance;
}

.card {
    margin-bottom: 4px;
    overflow: hidden;
    border-radius: 20px;
    background: var(--card);
}

.card-body {
    display: grid;
    justify-items: center;
    gap: 16px;
    padding: 24px 16px 20px;
}

.board {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    padding: 24px 20px 0;
    color: #ffffff;
    text-align: left;
}

.board h2 {
    font: 700 1.5rem / 1.25 var(--title-font);
    overflow-wrap: anywhere;
}

.board p {
    padding: 4px 0 24px;
    font-size: 0.9375rem;
}

.podium {
    display: flex;
    flex: none;
    align-items: flex-end;
    gap: 3px;
    color: #1b1b1f;
    font: 700 15px / 28px var(--title-font);
    text-align: center;
}

.podium span {
    width: 28px;
    border-radius: 8px 8px 0 0;
}

.podium :nth-child(1) {
    height: 48px;
    background: #c3cad5;
}

.podium :nth-child(2) {
    height: 68px;
    background: #f2c14e;
}

.podium :nth-child(3) {
    height: 34px;
    background: #d08b5b;
}

.empty {
    display: grid;
    justify-items: center;
    gap: 12px;
    padding: 40px 24px 28px;
}

.empty .podium {
    margin-bottom: 12px;
    color: var(--secondary-text);
}

.empty .podium span {
    width: 44px;
    background: var(--fill);
}

.code {
    display: flex;
    align-items: center;
    gap: 4px;
    width: 100%;
    color: var(--secondary-text);
    font: 700 min(1.5rem, 7vw) var(--title-font);
}

.cell {
    flex: 1;
    min-width: 0;
    border: 1px solid var(--outline);
    border-radius: 12px;
    color: var(--text);
    line-height: 50px;
}

.button,
.chip {
    display: grid;
    place-items: center;
    padding: 8px 20px;
    border: 0;
    border-radius: 999px;
    background: var(--tint);
    color: var(--link);
    font: inherit;
    font-weight: 600;
    text-decoration: none;
    cursor: pointer;
    transition: transform 150ms;
}

.button {
    min-height: 52px;
}

.chip {
    min-width: 128px;
    min-height: 44px;
    font-size: 0.9375rem;
}

.primary {
    background: var(--primary);
    color: #ffffff;
}

.button:active,
.chip:active {
    transform: scale(0.98);
}

:focus-visible {
    outline: 2px solid var(--link);
    outline-offset: 2px;
}

.divider {
    display: flex;
    align-items: center;
    gap: 12px;
    margin-top: 12px;
    color: var(--secondary-text);
    font-size: 0.8125rem;
    font-weight: 600;
}

.divider::before,
.divider::after {
    content: '';
    flex: 1;
    border-top: 1px solid var(--outline);
}

.stores {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}

.stores .button {
    flex: 1;
    white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
    .button,
    .chip {
        transition: none;
    }
}

@media (max-width: 359px) {
    .board .podium {
        display: none;
    }
    .cell {
        border-radius: 8px;
        line-height: 42px;
    }
}
