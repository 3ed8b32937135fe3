import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAuthorizationHeader } from '@/api/client';
import { useServices } from '@/api/services';
import type { Member } from '@/api/types';
import { PROFILE_ICONS } from '@/assets/profileIcons';
import { useTokenStore } from '@/stores/sessionStore';
import { radius } from '@/theme';

const ICON_SCALE = 0.66;

interface AvatarProps {
    profile: Pick<Member, 'iconId' | 'iconColor' | 'photoUrl'>;
    size: number;
}

function Photo({ photoUrl }: { photoUrl: string }): ReactNode {
    const { adapters } = useServices();
    const token = useTokenStore((state) => state.token);
    if (!token) {
        return null;
    }
    const source = {
        uri: adapters.serverUrl + photoUrl,
        headers: { Authorization: getAuthorizationHeader(token) },
    };
    return <Image source={source} style={StyleSheet.absoluteFill} />;
}

/** Decorative: the member's name is always beside it or on its control. */
export function Avatar({ profile, size }: AvatarProps): ReactNode {
    const icon =
        profile.iconId === null ? undefined : PROFILE_ICONS[profile.iconId];
    const iconSize = size * ICON_SCALE;
    return (
        <View
            aria-hidden
            style={[
                styles.avatar,
                {
                    width: size,
                    height: size,
                    backgroundColor: profile.iconColor,
                },
            ]}
        >
            {profile.photoUrl ? (
                <Photo photoUrl={profile.photoUrl} />
            ) : (
                <Image
                    source={icon?.image}
                    style={{ width: iconSize, height: iconSize }}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.full,
        overflow: 'hidden',
    },
});
