import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { StatusView } from '@/components/ui/StatusView';
import { spacing } from '@/theme';

interface QueryFallbackProps {
    query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
        refetch: () => unknown;
    };
    /** Placeholders in the shape of the content. */
    skeleton: ReactNode;
}

/** Stands in for a query that has no data: loading, offline or failed. */
export function QueryFallback({
    query,
    skeleton,
}: QueryFallbackProps): ReactNode {
    if (query.isPaused) {
        return (
            <StatusView
                icon="cloud-off-outline"
                title="You’re offline"
                description="This loads when you’re back online."
            />
        );
    }
    if (query.error && !query.isFetching) {
        return (
            <StatusView
                icon="alert-circle-outline"
                title="That didn’t load"
                description={getErrorMessage(query.error)}
            >
                <Button
                    label="Retry"
                    icon="refresh"
                    variant="tinted"
                    size="small"
                    onPress={() => query.refetch()}
                />
            </StatusView>
        );
    }
    return (
        <View accessible aria-label="Loading" aria-busy style={styles.skeleton}>
            {skeleton}
        </View>
    );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg } });
