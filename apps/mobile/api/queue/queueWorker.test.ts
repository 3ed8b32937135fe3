import { ApiError, createUnreachableError } from '@/api/errors';
import { type QueueWorker, startQueueWorker } from '@/api/queue/queueWorker';
import {
    addPendingPosts,
    type PendingPost,
    retryPendingPost,
    usePendingPostsStore,
} from '@/stores/pendingPostsStore';

const base = { createdAt: '2027-01-10T12:00:00Z', state: 'queued' } as const;
const SERVER_ERROR = new ApiError(500, 'internalError', 'Try again.');

function createScore(id: string): PendingPost {
    return { ...base, id, kind: 'score', gameId: 'wordle', rawText: '' };
}

function createMessage(id: string): PendingPost {
    return {
        ...base,
        id,
        kind: 'message',
        boardId: '',
        text: '',
        mentions: [],
    };
}

function getStates() {
    return usePendingPostsStore.getState().posts.map((post) => post.state);
}

let worker: QueueWorker;

async function startWorker(posts: PendingPost[], send = jest.fn()) {
    await addPendingPosts(posts);
    const onScoreOutcome = jest.fn();
    worker = startQueueWorker({
        sendScore: send,
        sendMessage: send,
        onScoreOutcome,
    });
    await jest.advanceTimersByTimeAsync(0);
    return {
        send,
        getSentIds: () => send.mock.calls.map(([post]) => post.id),
        getOutcomes: () =>
            onScoreOutcome.mock.calls.map(
                ([post, outcome]) => `${post.id} ${outcome.kind}`
            ),
    };
}

function rejectWith(error: Error) {
    return jest.fn().mockRejectedValue(error);
}

afterEach(() => worker.stop());

describe('startQueueWorker', () => {
    it('sends scores before messages, each kind in order', async () => {
        const { getSentIds } = await startWorker([
            createMessage('m1'),
            createScore('s1'),
            createMessage('m2'),
            createScore('s2'),
        ]);

        expect(getSentIds()).toEqual(['s1', 's2', 'm1', 'm2']);
        expect(getStates()).toEqual([]);
    });

    it('resends a post that a killed app left sending', async () => {
        const { getSentIds } = await startWorker([
            { ...createScore('s1'), state: 'sending' },
        ]);

        expect(getSentIds()).toEqual(['s1']);
    });

    it.each([
        ['a network error', createUnreachableError()],
        ['a gateway error', new ApiError(503, 'unreachable', 'Unavailable')],
        ['an expired session', new ApiError(401, 'sessionRequired', 'Sign in')],
    ])('keeps every post queued after %s', async (_name, error) => {
        const { getOutcomes } = await startWorker(
            [createScore('s1'), createScore('s2')],
            rejectWith(error)
        );

        expect(getStates()).toEqual(['queued', 'queued']);
        expect(getOutcomes()).toEqual(['s1 waiting', 's2 waiting']);
    });

    it('sends other scores, but no message, past a score with a server error', async () => {
        const { getSentIds, getOutcomes } = await startWorker(
            [createScore('s1'), createMessage('m1'), createScore('s2')],
            jest.fn().mockRejectedValueOnce(SERVER_ERROR)
        );

        expect(getSentIds()).toEqual(['s1', 's2']);
        expect(getOutcomes()).toEqual(['s1 waiting', 's2 posted']);
    });

    it('retries a skipped score, then sends the messages behind it', async () => {
        const { getSentIds } = await startWorker(
            [createScore('s1'), createMessage('m1')],
            jest.fn().mockRejectedValueOnce(SERVER_ERROR)
        );

        await jest.advanceTimersByTimeAsync(1000);

        expect(getSentIds()).toEqual(['s1', 's1', 'm1']);
    });

    it('sends no message past one with a server error', async () => {
        const { getSentIds } = await startWorker(
            [createMessage('m1'), createMessage('m2')],
            rejectWith(SERVER_ERROR)
        );

        expect(getSentIds()).toEqual(['m1']);
    });

    it('doubles the retry delay from 1 second up to 60', async () => {
        const attemptSeconds: number[] = [];
        const startTime = Date.now();
        await startWorker(
            [createScore('s1')],
            jest.fn(async () => {
                attemptSeconds.push((Date.now() - startTime) / 1000);
                throw createUnreachableError();
            })
        );

        await jest.advanceTimersByTimeAsync(183_000);

        expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
    });

    it('restarts the backoff on retryNow', async () => {
        const { send } = await startWorker(
            [createScore('s1')],
            rejectWith(createUnreachableError())
        );
        await jest.advanceTimersByTimeAsync(63_000);
        send.mockClear();

        worker.retryNow();
        await jest.advanceTimersByTimeAsync(1000);

        expect(send).toHaveBeenCalledTimes(2);
    });

    it('never sends a post twice at once', async () => {
        const { getSentIds } = await startWorker(
            [createScore('s1')],
            jest.fn(() => new Promise(() => {}))
        );

        worker.retryNow();
        await addPendingPosts([createScore('s2')]);

        expect(getSentIds()).toEqual(['s1']);
    });

    it('fails a refused post, and sends it again only on Retry', async () => {
        const { getSentIds } = await startWorker(
            [createScore('s1'), createScore('s2')],
            jest
                .fn()
                .mockRejectedValueOnce(new ApiError(422, 'scoreIdInUse', 'No'))
        );
        await jest.advanceTimersByTimeAsync(120_000);
        expect(getStates()).toEqual(['failed']);

        retryPendingPost('s1');
        await jest.advanceTimersByTimeAsync(0);

        expect(getSentIds()).toEqual(['s1', 's2', 's1']);
    });

    it('drops a score that was already posted', async () => {
        const { getOutcomes } = await startWorker(
            [createScore('s1')],
            rejectWith(new ApiError(409, 'scoreAlreadyPosted', 'Posted'))
        );

        expect(getOutcomes()).toEqual(['s1 alreadyPosted']);
        expect(getStates()).toEqual([]);
    });

    it('drops a message that was delivered and then deleted', async () => {
        await startWorker(
            [createMessage('m1')],
            rejectWith(new ApiError(404, 'messageNotFound', 'Not found.'))
        );

        expect(getStates()).toEqual([]);
    });

    it('ignores a response that arrives after stop', async () => {
        const { getOutcomes, getSentIds } = await startWorker(
            [createScore('s1'), createScore('s2')],
            jest.fn(() => new Promise((resolve) => setTimeout(resolve, 5000)))
        );

        worker.stop();
        await jest.advanceTimersByTimeAsync(5000);

        expect(getOutcomes()).toEqual([]);
        expect(getSentIds()).toEqual(['s1']);
        expect(getStates()).toEqual(['sending', 'queued']);
    });
});
