import { MAX_PHOTO_BYTES } from '@daymedal/domain';
import express, { type Request, type Response } from 'express';
import { promisify } from 'node:util';
import { z } from 'zod';

import { ApiError } from '@/errors';
import { PHOTO_MEDIA_TYPES } from '@/features/photos/encoding';
import { getPhoto, replacePhoto } from '@/features/photos/service';
import { userSchema } from '@/features/users/schemas';
import { getHttpStatus } from '@/http/errorHandler';
import { authenticateRequest, type Route } from '@/http/route';
import { idSchema, parseInput } from '@/validation';

const photoParamsSchema = z.object({ id: idSchema });

/** The bytes decide the format, so any Content-Type is read. */
const parseRawBody = promisify(
    express.raw({ type: () => true, limit: MAX_PHOTO_BYTES })
);

async function readUpload(
    request: Request,
    response: Response
): Promise<Buffer> {
    try {
        await parseRawBody(request, response);
    } catch (error) {
        throw getHttpStatus(error) === 413
            ? new ApiError('photoTooLarge')
            : error;
    }
    if (!Buffer.isBuffer(request.body)) {
        throw new ApiError('photoInvalid');
    }
    return request.body;
}

export const photoRoutes: Route[] = [
    {
        operationId: 'uploadPhoto',
        summary: 'Replaces the user’s icon or photo with the uploaded image',
        method: 'put',
        path: '/me/photo',
        binaryBodyTypes: PHOTO_MEDIA_TYPES,
        response: userSchema,
        requiresSession: true,
        async respond(context, request, response) {
            // First, so that an upload without a session is never buffered.
            const caller = await authenticateRequest(context, request);
            const upload = await readUpload(request, response);
            response.json(
                userSchema.parse(await replacePhoto(context, caller, upload))
            );
        },
    },
    {
        operationId: 'getPhoto',
        summary: 'Returns the photo of the user or of a co-member',
        method: 'get',
        path: '/users/:id/photo',
        params: photoParamsSchema,
        binaryResponseTypes: ['image/jpeg'],
        requiresSession: true,
        async respond(context, request, response) {
            const caller = await authenticateRequest(context, request);
            const { id } = parseInput(photoParamsSchema, request.params);
            const jpeg = await getPhoto(context, caller, id);
            response.type('image/jpeg').send(jpeg);
        },
    },
];
