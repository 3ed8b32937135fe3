import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StatusView } from '@/components/ui/StatusView';

export function FormerMemberView({
    onGoBack,
}: {
    onGoBack: () => void;
}): ReactNode {
    return (
        <StatusView
            icon="account-arrow-right-outline"
            title="No longer a member"
            description="This person has left the leaderboard, and their scores and messages left with them."
        >
            <Button
                label="Back"
                variant="tinted"
                size="small"
                onPress={onGoBack}
            />
        </StatusView>
    );
}
