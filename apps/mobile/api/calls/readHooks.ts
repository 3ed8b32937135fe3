import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/api/services';
import type { ReadPosition } from '@/api/types';

// A failed write only leaves the unread dot on, so neither hook reports it.
// The server announces a changed read state with `board:changed`.

/** Marks `channel` as read up to `sequence`, and clears "Mark unread". */
export function useUpdateReadPosition(
    boardId: string
): UseMutationResult<unknown, Error, ReadPosition> {
    const { api } = useServices();
    return useMutation({
        mutationFn: (position: ReadPosition) =>
            api.updateReadPosition({ id: boardId }, position),
    });
}

/** Marks scores as read on every board that shows them. */
export function useCreateReadMarks(): UseMutationResult<
    unknown,
    Error,
    string[]
> {
    const { api } = useServices();
    return useMutation({
        mutationFn: (scoreIds: string[]) =>
            api.createReadMarks(null, { scoreIds }),
    });
}
