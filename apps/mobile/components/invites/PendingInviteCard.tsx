import { MAX_MEMBERS_PER_BOARD } from '@daymedal/domain';
import type { ReactNode } from 'react';

import { GameTile } from '@/components/games/GameTile';
import { formatInviteSummary } from '@/components/invites/InvitePreviewCard';
import { PasteButton } from '@/components/paste/PasteButton';
import { IconButton } from '@/components/ui/IconButton';
import {
    NOTICE_TILE_SIZE,
    NoticeCard,
    NoticeTile,
} from '@/components/ui/NoticeCard';
import type { PendingInvite } from '@/hooks/usePendingInvite';
import { JOIN_PROBLEMS } from '@/lib/joinProblems';

function getLabels({
    code,
    preview,
    isNotFound,
}: PendingInvite): [title: string, description: string] {
    if (code === null) {
        return ['Were you invited?', 'Paste the invite link you copied.'];
    }
    if (isNotFound) {
        return [
            JOIN_PROBLEMS.inviteNotFound.title,
            `Check ${code} with the friend who sent it.`,
        ];
    }
    if (!preview) {
        return [
            `Invite ${code} is saved`,
            'You’ll join once you’re signed in.',
        ];
    }
    const { title, description } = JOIN_PROBLEMS.boardFull;
    return [
        `You’re invited to ${preview.name}`,
        preview.memberCount >= MAX_MEMBERS_PER_BOARD
            ? `${title}. ${description}`
            : `${formatInviteSummary(preview)}. Sign in to join.`,
    ];
}

/** Shows on Sign-in the invite that is applied after Setup. */
export function PendingInviteCard(props: PendingInvite): ReactNode {
    const { code, preview, isNotFound, onPaste, onDismiss } = props;
    const [title, description] = getLabels(props);

    return (
        <NoticeCard
            tile={
                preview && !isNotFound ? (
                    <GameTile gameId={preview.gameId} size={NOTICE_TILE_SIZE} />
                ) : (
                    <NoticeTile
                        icon={isNotFound ? 'link-variant-off' : 'link-variant'}
                        isDanger={isNotFound}
                    />
                )
            }
            title={title}
            description={description}
            action={
                code === null && (
                    <PasteButton
                        label="Paste invite"
                        variant="tinted"
                        size="small"
                        onPaste={onPaste}
                    />
                )
            }
            dismissButton={
                <IconButton
                    icon="close"
                    label="Dismiss invite"
                    color="secondaryText"
                    onPress={onDismiss}
                />
            }
        />
    );
}
