import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Member } from '@/api/types';
import { Avatar } from '@/components/profile/Avatar';
import { Text } from '@/components/ui/Text';
import { createStyles, radius } from '@/theme';

const BORDER_WIDTH = 2;
const OVERLAP_RATIO = 0.3;
const COUNT_FONT_RATIO = 0.36;

interface AvatarStackProps {
    members: Member[];
    /** The diameter of each circle, with its border. */
    size: number;
    /** Past this, the last circle counts the remaining members. */
    maxCircleCount: number;
    borderColor?: string;
}

/** Overlapping avatars. Decorative: the names are on the surrounding control. */
export function AvatarStack({
    members,
    size,
    maxCircleCount,
    borderColor,
}: AvatarStackProps): ReactNode {
    const styles = useStyles();
    const shownMembers =
        members.length > maxCircleCount
            ? members.slice(0, maxCircleCount - 1)
            : members;
    const remainingCount = members.length - shownMembers.length;
    const overlap = size * OVERLAP_RATIO;
    const circleStyle = [
        styles.circle,
        { width: size, height: size, marginLeft: -overlap },
        borderColor !== undefined && { borderColor },
    ];

    return (
        <View aria-hidden style={[styles.stack, { paddingLeft: overlap }]}>
            {shownMembers.map((member) => (
                <View key={member.userId} style={circleStyle}>
                    <Avatar profile={member} size={size - 2 * BORDER_WIDTH} />
                </View>
            ))}
            {remainingCount > 0 && (
                <View style={circleStyle}>
                    <Text
                        variant="captionStrong"
                        allowFontScaling={false}
                        style={{ fontSize: size * COUNT_FONT_RATIO }}
                    >
                        +{remainingCount}
                    </Text>
                </View>
            )}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    stack: { flexDirection: 'row' },
    circle: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: BORDER_WIDTH,
        borderColor: colors.card,
        borderRadius: radius.full,
        backgroundColor: colors.fill,
    },
}));
