import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Row, type RowProps } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';

const STATEMENTS: RowProps[] = [
    {
        icon: 'eye-off-outline',
        title: 'No ads, no tracking',
        subtitle: 'Daymedal shows no ads and has no analytics or trackers.',
    },
    {
        icon: 'account-group-outline',
        title: 'Only your groups see you',
        subtitle:
            'People on your leaderboards see your name, icon, scores and messages. There are no public profiles and no search.',
    },
    {
        icon: 'email-lock-outline',
        title: 'Your email stays private',
        subtitle: 'It signs you in. Other members never see it.',
    },
    {
        icon: 'trash-can-outline',
        title: 'Leave at any time',
        subtitle:
            'Deleting your account removes your profile, scores, messages and reactions.',
    },
    {
        icon: 'puzzle-outline',
        title: 'Independent',
        subtitle:
            'Daymedal is independent of the games’ publishers. Game names belong to their owners.',
    },
];

export function PrivacyScreen({
    navigation,
}: ScreenProps<'Privacy'>): ReactNode {
    return (
        <Screen>
            <RowGroup>
                {STATEMENTS.map((statement) => (
                    <Row key={statement.title} isEmphasized {...statement} />
                ))}
            </RowGroup>
            <RowGroup>
                <Row
                    title="Licenses"
                    subtitle="Fonts, icons and open-source software"
                    icon="file-document-outline"
                    hasChevron
                    onPress={() => navigation.navigate('Licenses')}
                />
            </RowGroup>
        </Screen>
    );
}
