import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radius } from '@/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
    const styles = useStyles();
    return <View style={[styles.card, style]} {...props} />;
}

export function Separator(): ReactNode {
    const styles = useStyles();
    return <View style={styles.separator} />;
}

/** A card with a separator between its rows. */
export function RowGroup({ children, ...props }: ViewProps): ReactNode {
    return (
        <Card {...props}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <Separator />}
                        {row}
                    </Fragment>
                ))}
        </Card>
    );
}

const useStyles = createStyles(({ colors }) => ({
    card: {
        backgroundColor: colors.card,
        borderRadius: radius.card,
        borderCurve: 'continuous',
        overflow: 'hidden',
    },
    separator: { height: 1, backgroundColor: colors.hairline },
}));
