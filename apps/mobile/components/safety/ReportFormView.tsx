import { MAX_REPORT_DETAILS_LENGTH } from '@daymedal/domain';
import type { ReactNode } from 'react';

import { ReasonPicker } from '@/components/safety/ReasonPicker';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { ReportForm } from '@/hooks/useReportForm';

interface ReportFormViewProps {
    form: ReportForm;
    subject: ReactNode;
}

export function ReportFormView({
    form,
    subject,
}: ReportFormViewProps): ReactNode {
    return (
        <Screen
            footer={
                <>
                    <ErrorText message={form.sendError} />
                    <Button
                        label="Send report"
                        isLoading={form.isSending}
                        onPress={form.sendReport}
                    />
                </>
            }
        >
            {subject}
            <Section title="What’s wrong?">
                <ReasonPicker
                    selectedReason={form.reason}
                    onSelect={form.selectReason}
                />
            </Section>
            <TextField
                label="Details (optional)"
                placeholder="Anything that helps us understand"
                hint={`${form.detailsLength}/${MAX_REPORT_DETAILS_LENGTH}`}
                error={form.detailsError}
                value={form.details}
                onChangeText={form.setDetails}
                multiline
            />
            <Text variant="caption" color="secondaryText" isCentered>
                Reports go to the people who run Daymedal. Nobody on the
                leaderboard is told.
            </Text>
        </Screen>
    );
}
