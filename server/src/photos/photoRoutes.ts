import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { getSession } from '../auth/authenticator.js';
import {
  photoPathSchema,
  photoUploadQuerySchema,
  type PhotoResponse,
} from '../contract/messages.js';
import { requestLimits } from '../contract/requestLimits.js';
import type { Database } from '../database/connection.js';
import { createJpegParser } from '../http/bodyParsers.js';
import { ApiError, parseRequest } from '../http/errors.js';
import { readPhoto, savePhoto } from './photoQueries.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

const isJpeg = (body: unknown): body is Buffer =>
  Buffer.isBuffer(body) && body.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);

export function createPhotoRouter(database: Database, getCurrentTime: () => Date) {
  const router = Router();

  router.post(
    '/photos',
    createJpegParser(requestLimits.photoByteCount),
    async (request, response) => {
      const content: unknown = request.body;
      if (!isJpeg(content))
        throw new ApiError('unsupported_media_type', 'Request body is not a JPEG image');
      const { key = randomUUID(), profileId } = parseRequest(photoUploadQuerySchema, request.query);
      const { accountId } = getSession(response);
      await savePhoto(database, {
        accountId,
        key,
        profileId,
        content,
        createdAt: getCurrentTime(),
      });
      response.json({ photoRemoteKey: key } satisfies PhotoResponse);
    },
  );

  router.get('/photos/:key', async (request, response) => {
    const { key } = parseRequest(photoPathSchema, request.params);
    const content = await readPhoto(database, getSession(response).accountId, key);
    if (!content) throw new ApiError('not_found', `No photo has the key ${key}`);
    response.type('image/jpeg').send(content);
  });

  return router;
}
