import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import type { Member } from '@/api/types';
import { applyTextChange, type Draft, insertMention } from '@/lib/drafts';
import {
    findMentionQuery,
    type MentionSuggestion,
    searchMembers,
} from '@/lib/mentionSearch';

interface DraftInput {
    inputProps: Pick<
        TextInputProps,
        'value' | 'selection' | 'onChangeText' | 'onSelectionChange'
    >;
    suggestions: MentionSuggestion[];
    selectMember: (member: Member) => void;
}

/** Binds a text input to `draft` and suggests members after an `@`. */
export function useDraftInput(
    draft: Draft,
    onChange: (draft: Draft) => void,
    members: Member[]
): DraftInput {
    // A permanently controlled selection makes the caret jump on Android.
    const [caret, setCaret] = useState({
        index: draft.text.length,
        isControlled: false,
    });
    const caretIndex = Math.min(caret.index, draft.text.length);
    const query = findMentionQuery(draft, caretIndex);

    function moveCaret(index: number, isControlled = false): void {
        setCaret({ index, isControlled });
    }

    return {
        inputProps: {
            value: draft.text,
            selection: caret.isControlled
                ? { start: caretIndex, end: caretIndex }
                : undefined,
            onChangeText(text) {
                const change = applyTextChange(draft, text, caretIndex);
                onChange(change.draft);
                moveCaret(change.caretIndex);
            },
            onSelectionChange: ({ nativeEvent }) =>
                moveCaret(nativeEvent.selection.start),
        },
        suggestions: query
            ? searchMembers(
                  members,
                  draft.text.slice(query.start + 1, query.end)
              )
            : [],
        selectMember(member) {
            if (query) {
                const change = insertMention(draft, query, member);
                onChange(change.draft);
                moveCaret(change.caretIndex, true);
            }
        },
    };
}
