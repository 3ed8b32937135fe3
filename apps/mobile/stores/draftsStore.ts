import { areDraftsEqual, type Draft, trimDraft } from '@/lib/drafts';
import { createPersistedStore } from '@/stores/createPersistedStore';

export interface MessageEdit {
    messageId: string;
    original: Draft;
    draft: Draft;
}

/** Both maps are keyed by board id; an edit leaves the board's draft intact. */
export const useDraftsStore = createPersistedStore<{
    drafts: Partial<Record<string, Draft>>;
    edits: Partial<Record<string, MessageEdit>>;
}>('drafts', { drafts: {}, edits: {} });

export function setDraft(boardId: string, draft: Draft | undefined): void {
    useDraftsStore.setState(({ drafts }) => ({
        drafts: { ...drafts, [boardId]: draft },
    }));
}

export function setMessageEdit(
    boardId: string,
    edit: MessageEdit | undefined
): void {
    useDraftsStore.setState(({ edits }) => ({
        edits: { ...edits, [boardId]: edit },
    }));
}

/** Leaves an edit of any other message open. */
export function endMessageEdit(boardId: string, messageId: string): void {
    if (useDraftsStore.getState().edits[boardId]?.messageId === messageId) {
        setMessageEdit(boardId, undefined);
    }
}

/** Ends the edit, unless the user typed more while `saved` was being saved. */
export function completeMessageEdit(
    boardId: string,
    messageId: string,
    saved: Draft
): void {
    const edit = useDraftsStore.getState().edits[boardId];
    if (edit?.messageId === messageId) {
        const isUnchanged = areDraftsEqual(trimDraft(edit.draft), saved);
        setMessageEdit(
            boardId,
            isUnchanged ? undefined : { ...edit, original: saved }
        );
    }
}
