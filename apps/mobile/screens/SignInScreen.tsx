import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import mark from '@/assets/brand/mark.png';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function SignInScreen(): ReactNode {
    return (
        <Screen hasHeader={false}>
            <Image source={mark} style={styles.mark} />
            <Text variant="hero" role="heading">
                Who won today?
            </Text>
        </Screen>
    );
}

const styles = StyleSheet.create({ mark: { width: 76, height: 76 } });
