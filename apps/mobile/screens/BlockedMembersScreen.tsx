import type { ReactNode } from 'react';

import { useBlockedUsersQuery, useUnblockUser } from '@/api/calls/safetyHooks';
import type { Member } from '@/api/types';
import { Avatar } from '@/components/profile/Avatar';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusView } from '@/components/ui/StatusView';
import { Text } from '@/components/ui/Text';

/** Each row has its own mutation, so that several can be pending at once. */
function BlockedMemberRow({ member }: { member: Member }): ReactNode {
    const unblockUser = useUnblockUser();
    return (
        <Row
            title={member.name}
            leading={<Avatar profile={member} size={36} />}
            trailing={
                <Button
                    label="Unblock"
                    accessibilityLabel={`Unblock ${member.name}`}
                    variant="tinted"
                    size="small"
                    isLoading={unblockUser.isPending}
                    onPress={() => unblockUser.mutate(member)}
                />
            }
        />
    );
}

function BlockedMemberList({ members }: { members: Member[] }): ReactNode {
    if (members.length === 0) {
        return (
            <StatusView
                icon="shield-check-outline"
                title="Nobody is blocked"
                description="To block someone, tap them on a leaderboard and choose Block."
            />
        );
    }
    return (
        <>
            <RowGroup>
                {members.map((member) => (
                    <BlockedMemberRow key={member.userId} member={member} />
                ))}
            </RowGroup>
            <Text variant="caption" color="secondaryText" isCentered>
                You don’t see their messages, reactions or notifications. Their
                scores still count, and they aren’t told.
            </Text>
        </>
    );
}

export function BlockedMembersScreen(): ReactNode {
    const query = useBlockedUsersQuery();
    return (
        <Screen hasOfflineBanner={query.data !== undefined}>
            {query.data ? (
                <BlockedMemberList members={query.data} />
            ) : (
                <QueryFallback
                    query={query}
                    skeleton={<SkeletonRows rowCount={3} leadingSize={36} />}
                />
            )}
        </Screen>
    );
}
