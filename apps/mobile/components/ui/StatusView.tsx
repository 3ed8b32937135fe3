import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { Icon, type IconName } from '@/components/ui/Icon';
import { createStyles, radius, spacing } from '@/theme';

interface StatusViewProps {
    icon: IconName;
    title: string;
    description?: string;
    /** What to do next. */
    children?: ReactNode;
}

/** An empty, error or offline state, centered in the available space. */
export function StatusView({
    icon,
    title,
    description,
    children,
}: StatusViewProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.status}>
            <View style={styles.disc}>
                <Icon name={icon} size={44} color="secondaryText" />
            </View>
            <Heading variant="title" title={title} description={description} />
            {children}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    status: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.lg,
        paddingVertical: spacing.xl,
    },
    disc: {
        width: 96,
        height: 96,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.full,
        backgroundColor: colors.fill,
    },
}));
