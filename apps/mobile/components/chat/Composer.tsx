import { countCodePoints } from '@daymedal/domain';
import type { ReactNode, RefObject } from 'react';
import {
    ActivityIndicator,
    TextInput,
    useWindowDimensions,
    View,
} from 'react-native';

import type { Member } from '@/api/types';
import { EditBanner, LengthCounter } from '@/components/chat/ComposerStatus';
import {
    KeyboardDock,
    useKeyboardOffset,
} from '@/components/chat/KeyboardDock';
import { MentionPicker } from '@/components/chat/MentionPicker';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useDraftInput } from '@/hooks/useDraftInput';
import {
    areDraftsEqual,
    canSendDraft,
    type Draft,
    EMPTY_DRAFT,
    trimDraft,
} from '@/lib/drafts';
import {
    endMessageEdit,
    setDraft,
    setMessageEdit,
    useDraftsStore,
} from '@/stores/draftsStore';
import {
    createStyles,
    fonts,
    MAX_FONT_SCALE,
    radius,
    sizes,
    spacing,
    typography,
    useInputColors,
    useTheme,
} from '@/theme';

const MAX_HEIGHT_RATIO = 0.18;
/**
 * The tap on Send also accepts a pending autocorrection on iOS, whose change
 * event follows the press. Sending at once would send the typo and leave the
 * corrected text in the field (facebook/react-native#27019).
 */
const AUTOCORRECT_DELAY_MS = 30;

interface ComposerProps {
    boardId: string;
    mentionableMembers: Member[];
    isSavingEdit: boolean;
    onSend: (draft: Draft) => void;
    onSaveEdit: (messageId: string, draft: Draft) => void;
    inputRef: RefObject<TextInput | null>;
}

/** The only subscriber to the draft, so that typing renders nothing else. */
export function Composer({
    boardId,
    mentionableMembers,
    isSavingEdit,
    onSend,
    onSaveEdit,
    inputRef,
}: ComposerProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const inputColors = useInputColors();
    const paddingBottom = useKeyboardOffset() + spacing.sm;
    const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
    const edit = useDraftsStore((state) => state.edits[boardId]);
    const savedDraft = useDraftsStore((state) => state.drafts[boardId]);
    const draft = edit?.draft ?? savedDraft ?? EMPTY_DRAFT;
    const { inputProps, suggestions, selectMember } = useDraftInput(
        draft,
        (changed) =>
            edit
                ? setMessageEdit(boardId, { ...edit, draft: changed })
                : setDraft(boardId, changed),
        mentionableMembers
    );

    const content = trimDraft(draft);
    const canSubmit = canSendDraft(content);
    const isSaving = edit !== undefined && isSavingEdit;

    // Reads the store, because the text may have changed since the press.
    function submitDraft(): void {
        const { drafts, edits } = useDraftsStore.getState();
        const latestEdit = edits[boardId];
        const latest = trimDraft(
            latestEdit?.draft ?? drafts[boardId] ?? EMPTY_DRAFT
        );
        if (!canSendDraft(latest)) {
            return;
        }
        if (!latestEdit) {
            onSend(latest);
            setDraft(boardId, undefined);
        } else if (areDraftsEqual(latest, latestEdit.original)) {
            endMessageEdit(boardId, latestEdit.messageId);
        } else {
            onSaveEdit(latestEdit.messageId, latest);
        }
    }

    return (
        <KeyboardDock style={[styles.composer, { paddingBottom }]}>
            {suggestions.length > 0 && (
                <MentionPicker
                    suggestions={suggestions}
                    onSelect={(member) => {
                        selectMember(member);
                        inputRef.current?.focus();
                    }}
                />
            )}
            {edit && (
                <EditBanner
                    originalText={edit.original.text}
                    onCancel={() => endMessageEdit(boardId, edit.messageId)}
                />
            )}
            <LengthCounter length={countCodePoints(content.text)} />
            <View style={styles.row}>
                <TextInput
                    {...inputProps}
                    ref={inputRef}
                    aria-label="Message"
                    placeholder="Message"
                    {...inputColors}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    multiline
                    style={[styles.input, { maxHeight }]}
                />
                <Touchable
                    aria-label={edit ? 'Save' : 'Send'}
                    aria-busy={isSaving}
                    disabled={!canSubmit || isSaving}
                    onPress={() =>
                        setTimeout(submitDraft, AUTOCORRECT_DELAY_MS)
                    }
                    style={[styles.submit, !canSubmit && styles.disabled]}
                >
                    {isSaving ? (
                        <ActivityIndicator color={colors.onPrimary} />
                    ) : (
                        <Icon
                            name={edit ? 'check' : 'arrow-up'}
                            size={24}
                            color="onPrimary"
                        />
                    )}
                </Touchable>
            </View>
        </KeyboardDock>
    );
}

const useStyles = createStyles(({ colors }) => ({
    composer: {
        gap: spacing.sm,
        paddingTop: spacing.xs,
        paddingHorizontal: spacing.md,
        backgroundColor: colors.background,
    },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    input: {
        flex: 1,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.lg,
        // iOS ignores `paddingVertical` at the top of a multiline input.
        paddingTop: spacing.sm + 2,
        paddingBottom: spacing.sm + 2,
        borderWidth: 1,
        borderColor: colors.hairline,
        borderRadius: sizes.touchTarget / 2,
        backgroundColor: colors.card,
        color: colors.text,
        fontFamily: fonts.regular,
        fontSize: typography.body.fontSize,
    },
    submit: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.full,
        backgroundColor: colors.primary,
    },
    disabled: { backgroundColor: colors.outline },
}));
