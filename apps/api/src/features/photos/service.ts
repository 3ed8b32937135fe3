import { randomBytes } from 'node:crypto';

import type { Caller, ServiceContext } from '@/context';
import { ApiError } from '@/errors';
import { encodePhoto } from '@/features/photos/encoding';
import { findVisiblePhoto, upsertPhoto } from '@/features/photos/queries';
import type { User } from '@/features/users/schemas';
import {
    getUser,
    lockUser,
    publishProfileChanged,
} from '@/features/users/service';

export async function replacePhoto(
    context: ServiceContext,
    caller: Caller,
    upload: Buffer
): Promise<User> {
    const { userId } = caller;
    const jpeg = await encodePhoto(upload);
    // The app caches images by URL.
    const url = `/users/${userId}/photo?version=${randomBytes(6).toString('hex')}`;
    await context.database.runTransaction(async (transaction) => {
        await lockUser(transaction, userId);
        await upsertPhoto(transaction, userId, { jpeg, url });
    });
    await publishProfileChanged(context, userId);
    return getUser(context, caller);
}

/** A stranger's photo is indistinguishable from a missing one. */
export async function getPhoto(
    context: ServiceContext,
    caller: Caller,
    userId: string
): Promise<Buffer> {
    const jpeg = await findVisiblePhoto(
        context.database,
        userId,
        caller.userId
    );
    if (!jpeg) {
        throw new ApiError('photoNotFound');
    }
    return jpeg;
}
