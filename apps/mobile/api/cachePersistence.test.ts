import { dehydrate, QueryClient } from '@tanstack/react-query';

import { serializeCache } from '@/api/cachePersistence';
import { queryKeys } from '@/api/queryKeys';
import {
    createBoardSummary,
    createHome,
    createLeaderboard,
    createMember,
    createRankingEntry,
} from '@/tests/support/fixtures';

const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;

function createSequence<Item>(
    length: number,
    createItem: (index: number) => Item
) {
    return Array.from({ length }, (_, index) => createItem(index));
}

/** Caches 100 boards of 50 members, each with 10 pages of three-byte text. */
function serializeBusyCache() {
    const queryClient = new QueryClient();
    const boards = createSequence(100, (index) =>
        createBoardSummary({ id: `board-${index}` })
    );
    const members = createSequence(50, (index) =>
        createMember(`Member ${index}`)
    );
    const ranking = members.map((member) =>
        createRankingEntry(member.userId, 1, 3)
    );
    const page = {
        messages: createSequence(30, (id) => ({ id, text: '語'.repeat(400) })),
    };
    queryClient.setQueryData(queryKeys.home(), createHome(boards), {
        updatedAt: 1,
    });
    for (const [index, { id }] of boards.entries()) {
        const options = { updatedAt: index + 2 };
        queryClient.setQueryData(
            queryKeys.leaderboard(id),
            createLeaderboard({ id, members, ranking }),
            options
        );
        queryClient.setQueryData(
            queryKeys.messages(id),
            {
                pages: createSequence(10, () => page),
                pageParams: createSequence(10, String),
            },
            options
        );
    }
    return serializeCache({
        buster: '',
        timestamp: 0,
        clientState: dehydrate(queryClient),
    });
}

function getSavedKeys() {
    return JSON.parse(serializeBusyCache()).clientState.queries.map(
        (query: { queryKey: unknown }) => query.queryKey
    );
}

describe('the persisted cache of 100 busy boards', () => {
    it('stays below Android’s limit for one value', () => {
        expect(Buffer.byteLength(serializeBusyCache())).toBeLessThan(
            ANDROID_VALUE_LIMIT_BYTES
        );
    });

    it('keeps Home, although it was loaded first', () => {
        expect(getSavedKeys()).toContainEqual(['home']);
    });

    it('keeps the most recently loaded chat', () => {
        expect(getSavedKeys()).toContainEqual([
            'board',
            'board-99',
            'messages',
        ]);
    });
});
