import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { User } from '@/api/types';
import { Avatar } from '@/components/profile/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, radius, sizes, spacing } from '@/theme';

const AVATAR_SIZE = 38;

interface HomeHeaderProps {
    user: User;
    now: Date;
    onOpenSettings: () => void;
    onJoin: () => void;
    onCreate: () => void;
}

export function HomeHeader({
    user,
    now,
    onOpenSettings,
    onJoin,
    onCreate,
}: HomeHeaderProps): ReactNode {
    const styles = useStyles();
    return (
        <View>
            <View style={styles.toolbar}>
                <Touchable
                    aria-label="Settings"
                    onPress={onOpenSettings}
                    style={styles.settings}
                >
                    <Avatar profile={user} size={AVATAR_SIZE} />
                    <View style={styles.badge}>
                        <Icon name="cog" size={14} />
                    </View>
                </Touchable>
                <Button
                    label="Join"
                    icon="key-variant"
                    variant="tinted"
                    size="small"
                    onPress={onJoin}
                />
                <Button
                    label="New"
                    icon="plus"
                    variant="tinted"
                    size="small"
                    onPress={onCreate}
                />
            </View>
            <Text variant="captionStrong" color="secondaryText">
                {dayjs(now).format('dddd, MMMM D')}
            </Text>
            <Text
                variant="largeTitle"
                role="heading"
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                Leaderboards
            </Text>
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    toolbar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
        paddingBottom: spacing.xs,
    },
    settings: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        justifyContent: 'center',
        marginRight: 'auto',
    },
    badge: {
        position: 'absolute',
        right: 0,
        bottom: 0,
        padding: 3,
        borderRadius: radius.full,
        backgroundColor: colors.card,
    },
}));
