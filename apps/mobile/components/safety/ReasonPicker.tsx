import type { ReactNode } from 'react';

import type { ReportReason } from '@/api/types';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';

const REASONS: { reason: ReportReason; title: string }[] = [
    { reason: 'spam', title: 'Spam or scam' },
    { reason: 'harassment', title: 'Harassment or bullying' },
    { reason: 'inappropriate', title: 'Offensive content' },
    { reason: 'other', title: 'Something else' },
];

interface ReasonPickerProps {
    selectedReason: ReportReason | undefined;
    onSelect: (reason: ReportReason) => void;
}

export function ReasonPicker({
    selectedReason,
    onSelect,
}: ReasonPickerProps): ReactNode {
    return (
        <RowGroup role="radiogroup" aria-label="Reason">
            {REASONS.map(({ reason, title }) => {
                const isSelected = reason === selectedReason;
                return (
                    <Touchable
                        key={reason}
                        role="radio"
                        aria-label={title}
                        aria-checked={isSelected}
                        feedback="highlight"
                        onPress={() => onSelect(reason)}
                    >
                        <Row
                            title={title}
                            leading={
                                <Icon
                                    name={
                                        isSelected
                                            ? 'radiobox-marked'
                                            : 'radiobox-blank'
                                    }
                                    color={
                                        isSelected ? 'link' : 'secondaryText'
                                    }
                                />
                            }
                        />
                    </Touchable>
                );
            })}
        </RowGroup>
    );
}
