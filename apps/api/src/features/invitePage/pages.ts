import { getGame, MAX_MEMBERS_PER_BOARD } from '@daymedal/domain';

import type { Settings } from '@/config';
import type { ErrorCode } from '@/errors';
import type { BoardRow } from '@/features/boards/queries';
import { renderLayout } from '@/features/invitePage/layout';
import { getInviteUrl } from '@/features/invites/codes';
import { type Html, html } from '@/http/html';

interface ErrorText {
    title: string;
    description: string;
}

const ERROR_TEXTS: Partial<Record<ErrorCode, ErrorText>> = {
    inviteNotFound: {
        title: 'Code not found',
        description:
            'This invite was mistyped or has been replaced. Ask the friend who sent it for a new link.',
    },
    tooManyInviteLookups: {
        title: 'Too many tries',
        description: 'Wait 10 minutes, then open the link again.',
    },
};

const UNEXPECTED_ERROR_TEXT: ErrorText = {
    title: 'Something went wrong',
    description: 'That’s on our side. Open the link again in a moment.',
};

const PODIUM = html`<div class="podium" aria-hidden="true">
    <span>2</span><span>1</span><span>3</span>
</div>`;

function describeBoard(board: BoardRow): string {
    const noun = board.memberCount === 1 ? 'member' : 'members';
    return `${getGame(board.gameId).name} · ${board.memberCount} ${noun}`;
}

function renderBoardCard(board: BoardRow, body: Html): Html {
    return html`<section class="card">
        <div class="board" style="background: ${getGame(board.gameId).color}">
            <div>
                <h2><bdi>${board.name}</bdi></h2>
                <p>${describeBoard(board)}</p>
            </div>
            ${PODIUM}
        </div>
        <div class="card-body">${body}</div>
    </section>`;
}

function renderCode(code: string): Html {
    const cells = Array.from(code, (character) =>
        character === '-'
            ? html`<span>–</span>`
            : html`<span class="cell">${character}</span>`
    );
    return html`<div class="code" role="img" aria-label="Invite code ${code}">
            ${cells}
        </div>
        <button class="chip" data-copy="${code}" aria-live="polite">
            Copy code
        </button>`;
}

/** The app's first launch reads the code from the install referrer. */
function createPlayStoreLink(playStoreUrl: string, code: string): string {
    const url = new URL(playStoreUrl);
    url.searchParams.set('referrer', `invite=${code}`);
    return url.href;
}

/** iOS has no install referrer, so the App Store button copies the link. */
function renderStoreLinks(settings: Settings, code: string): Html {
    const { appStoreUrl, playStoreUrl } = settings;
    if (!appStoreUrl && !playStoreUrl) {
        return html`<p class="note">
            New to Daymedal? Install the app, tap Join and enter the code.
        </p>`;
    }
    const appStoreLink =
        appStoreUrl &&
        html`<a
            class="button"
            href="${appStoreUrl}"
            data-copy="${getInviteUrl(settings, code)}"
            >App Store</a
        >`;
    const playStoreLink =
        playStoreUrl &&
        html`<a class="button" href="${createPlayStoreLink(playStoreUrl, code)}"
            >Google Play</a
        >`;
    return html`<h2 class="divider">New to Daymedal?</h2>
        <div class="stores">${appStoreLink} ${playStoreLink}</div>
        <p class="note">
            Your invite comes with you.
            ${appStoreUrl && 'On iPhone we copy the link, so tap Paste when the app opens.'}
        </p>`;
}

function renderOpenLink(code: string): Html {
    return html`<a class="button primary" href="daymedal://join/${code}"
        >Open in Daymedal</a
    >`;
}

function renderOpenBoard(settings: Settings, board: BoardRow): Html {
    return html`<h1>You’re invited</h1>
        <p class="lead">
            Share your daily ${getGame(board.gameId).name} score and see who
            won.
        </p>
        ${renderBoardCard(board, renderCode(board.code))}
        ${renderOpenLink(board.code)} ${renderStoreLinks(settings, board.code)}`;
}

function renderFullBoard(board: BoardRow): Html {
    const advice = html`<p>
        Ask the friend who invited you to make room, or to start another
        leaderboard.
    </p>`;
    return html`<h1>Board full (${String(MAX_MEMBERS_PER_BOARD)})</h1>
        <p class="lead">Every spot on this leaderboard is taken.</p>
        ${renderBoardCard(board, advice)}
        <h2 class="divider">Already a member?</h2>
        ${renderOpenLink(board.code)}`;
}

export function renderInvitePage(settings: Settings, board: BoardRow): Html {
    return renderLayout(settings.publicUrl, {
        title: `Join ${board.name} on Daymedal`,
        description: `${describeBoard(board)}. Share your score and see who won today.`,
        content:
            board.memberCount >= MAX_MEMBERS_PER_BOARD
                ? renderFullBoard(board)
                : renderOpenBoard(settings, board),
    });
}

export function renderErrorPage(settings: Settings, code: ErrorCode): Html {
    const text = ERROR_TEXTS[code] ?? UNEXPECTED_ERROR_TEXT;
    return renderLayout(settings.publicUrl, {
        ...text,
        content: html`<section class="card empty">
            ${PODIUM}
            <h1>${text.title}</h1>
            <p class="lead">${text.description}</p>
        </section>`,
    });
}
