import { QueryClient } from '@tanstack/react-query';

import {
    addCachedMessage,
    applyCachedEdit,
    compactHistory,
    type MessageHistory,
    removeCachedMessage,
} from '@/api/messageCache';
import { queryKeys } from '@/api/queryKeys';
import type { MessagePage } from '@/api/types';
import { BOARD_ID, TODAY } from '@/tests/support/fixtures';
import {
    createHiddenMessage,
    createMessage,
    createMessagePage,
} from '@/tests/support/messages';

const queryKey = queryKeys.messages(BOARD_ID);

function createCache(...pages: MessagePage[]) {
    const queryClient = new QueryClient();
    if (pages.length > 0) {
        queryClient.setQueryData(queryKey, {
            pages,
            pageParams: pages.map(() => undefined),
        });
    }
    return queryClient;
}

function listTexts(queryClient: QueryClient) {
    return queryClient
        .getQueryData<MessageHistory>(queryKey)!
        .pages.flatMap((page) => page.messages.map(({ text }) => text));
}

function createEdit(sequence: number, text: string, minute: number) {
    return createMessage(sequence, {
        text,
        editedAt: `2027-01-10T12:0${minute}:00.000Z`,
    });
}

/** Starts a fetch and returns the function that answers it. */
function startFetch(queryClient: QueryClient) {
    let resolvePage = (_page: MessagePage) => {};
    const response = new Promise<MessagePage>((resolve) => {
        resolvePage = resolve;
    });
    const fetched = queryClient.fetchInfiniteQuery({
        queryKey,
        queryFn: () => response,
        initialPageParam: undefined,
    });
    return (page: MessagePage) => {
        resolvePage(page);
        return fetched;
    };
}

it('orders reordered and repeated events by sequence', () => {
    const cache = createCache(createMessagePage([createMessage(1)], '1'));

    [3, 2, 3].forEach((sequence) =>
        addCachedMessage(cache, createMessage(sequence))
    );

    expect(listTexts(cache)).toEqual(['Message 3', 'Message 2', 'Message 1']);
});

it('keeps an edit that arrives before its message', () => {
    const cache = createCache(createMessagePage([]));

    applyCachedEdit(cache, createEdit(1, 'Edited', 1));
    addCachedMessage(cache, createMessage(1));

    expect(listTexts(cache)).toEqual(['Edited']);
});

it('keeps the later of two reordered edits', () => {
    const cache = createCache(createMessagePage([createMessage(1)]));

    applyCachedEdit(cache, createEdit(1, 'Second', 2));
    applyCachedEdit(cache, createEdit(1, 'First', 1));

    expect(listTexts(cache)).toEqual(['Second']);
});

it('hides a message that an edit moved to an unplayed day', () => {
    const cache = createCache(
        createMessagePage([createMessage(1, { puzzleDay: TODAY - 1 })])
    );

    applyCachedEdit(cache, createHiddenMessage(1));

    expect(listTexts(cache)).toEqual([null]);
});

it('ignores an edit of a message in a page that is not loaded', () => {
    const cache = createCache(createMessagePage([createMessage(50)], '50'));

    applyCachedEdit(cache, createEdit(1, 'Edited', 1));

    expect(listTexts(cache)).toEqual(['Message 50']);
});

it('does not restore a message whose deletion arrived first', () => {
    const cache = createCache(createMessagePage([]));

    removeCachedMessage(cache, createMessage(1));
    addCachedMessage(cache, createMessage(1));

    expect(listTexts(cache)).toEqual([]);
});

it('keeps a message that arrives during the first fetch', async () => {
    const cache = createCache();
    const answerFetch = startFetch(cache);

    addCachedMessage(cache, createMessage(2));
    await answerFetch(createMessagePage([createMessage(1)]));

    expect(listTexts(cache)).toEqual(['Message 2', 'Message 1']);
});

it('keeps an edit and a deletion over an older response', async () => {
    const page = createMessagePage([createMessage(1), createMessage(2)]);
    const cache = createCache(page);
    const answerFetch = startFetch(cache);

    applyCachedEdit(cache, createEdit(1, 'Edited', 1));
    removeCachedMessage(cache, createMessage(2));
    await answerFetch(page);

    expect(listTexts(cache)).toEqual(['Edited']);
});

it('keeps a newer response over an edit that arrived during the fetch', async () => {
    const cache = createCache(createMessagePage([createMessage(1)]));
    const answerFetch = startFetch(cache);

    applyCachedEdit(cache, createEdit(1, 'First', 1));
    await answerFetch(createMessagePage([createEdit(1, 'Second', 2)]));

    expect(listTexts(cache)).toEqual(['Second']);
});

it('compacts the history into one page of the four newest pages', () => {
    const cache = createCache(
        ...[5, 4, 3, 2, 1].map((sequence) =>
            createMessagePage([createMessage(sequence)], String(sequence))
        )
    );

    compactHistory(cache, BOARD_ID);

    expect(cache.getQueryData<MessageHistory>(queryKey)!.pages).toMatchObject([
        {
            messages: [5, 4, 3, 2].map((sequence) => ({ sequence })),
            nextCursor: '2',
        },
    ]);
});
