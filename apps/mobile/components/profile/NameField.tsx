import { MAX_USER_NAME_LENGTH } from '@daymedal/domain';
import type { ReactNode } from 'react';

import { TextField } from '@/components/ui/TextField';
import type { NameForm } from '@/hooks/useNameForm';

export function NameField({
    form,
    autoFocus,
}: {
    form: NameForm;
    autoFocus: boolean;
}): ReactNode {
    return (
        <TextField
            label="Your name"
            hint={`${form.characterCount}/${MAX_USER_NAME_LENGTH}`}
            value={form.text}
            error={form.error}
            onChangeText={form.changeText}
            onSubmitEditing={form.submit}
            autoFocus={autoFocus}
            autoComplete="given-name"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
        />
    );
}
