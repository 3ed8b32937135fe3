import type { ReactNode } from 'react';

import { useServices } from '@/api/services';
import { LICENSES } from '@/assets/licenses';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, type RowProps } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { showErrorToast } from '@/toast';

const STATEMENTS: RowProps[] = [
    {
        icon: 'eye-off-outline',
        title: 'No ads. No tracking.',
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

export function PrivacyScreen(): ReactNode {
    const { links } = useServices().adapters;

    function openLicense(url: string): void {
        links
            .openUrl(url)
            .catch(() => showErrorToast('Couldn’t open the license.'));
    }

    return (
        <Screen>
            <RowGroup>
                {STATEMENTS.map((statement) => (
                    <Row key={statement.title} isEmphasized {...statement} />
                ))}
            </RowGroup>
            <Section title="Licenses">
                <RowGroup>
                    {LICENSES.map(({ name, notice, url }) => (
                        <Row
                            key={name}
                            title={name}
                            subtitle={notice}
                            trailing={
                                <Icon
                                    name="open-in-new"
                                    size={18}
                                    color="secondaryText"
                                />
                            }
                            onPress={() => openLicense(url)}
                        />
                    ))}
                </RowGroup>
            </Section>
        </Screen>
    );
}
