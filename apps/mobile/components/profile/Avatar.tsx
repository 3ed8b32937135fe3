import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAuthorizationHeader } from '@/api/client';
import { useServices } from '@/api/services';
import type { Member } from '@/api/types';
import { PROFILE_ICONS } from '@/assets/profileIcons';
import { Icon } from '@/components/ui/Icon';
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

function ProfileIcon({
    iconId,
    size,
}: {
    iconId: number | null;
    size: number;
}): ReactNode {
    // The server withholds the profile of a blocked user who shares no board.
    if (iconId === null) {
        return <Icon name="account" size={size} color="onMedal" />;
    }
    return (
        <Image
            source={PROFILE_ICONS[iconId]?.image}
            style={{ width: size, height: size }}
        />
    );
}

/** Decorative: the member's name is always beside it or on its control. */
export function Avatar({ profile, size }: AvatarProps): ReactNode {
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
                <ProfileIcon iconId={profile.iconId} size={size * ICON_SCALE} />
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
