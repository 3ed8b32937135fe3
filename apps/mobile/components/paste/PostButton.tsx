import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { PastedScore } from '@/lib/scoreStatus';
import { formatCount } from '@/lib/text';

interface PostButtonProps {
    entries: PastedScore[];
    onPost: () => void;
    onDone: () => void;
}

function getPostLabel(entries: PastedScore[], readyCount: number): string {
    if (entries.length > 1) {
        return `Post ${formatCount(readyCount, 'score')}`;
    }
    const boardCount = entries[0]?.boards?.length;
    if (boardCount === undefined) {
        return 'Post score';
    }
    return boardCount === 0
        ? 'Save score'
        : `Post to ${formatCount(boardCount, 'leaderboard')}`;
}

/** Posts the results that are ready, and closes Paste when none is left. */
export function PostButton({
    entries,
    onPost,
    onDone,
}: PostButtonProps): ReactNode {
    const statuses = entries.map((entry) => entry.status.kind);
    const readyCount = statuses.filter((kind) => kind === 'ready').length;
    if (statuses.includes('posting')) {
        return <Button label="Posting…" isLoading onPress={onPost} />;
    }
    return readyCount > 0 ? (
        <Button label={getPostLabel(entries, readyCount)} onPress={onPost} />
    ) : (
        <Button label="Done" onPress={onDone} />
    );
}
