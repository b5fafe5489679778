import { Router } from 'express';
import { z } from 'zod';
import { getSession } from '../auth/authenticator.js';
import { createPushRequestSchema, pullQuerySchema } from '../contract/messages.js';
import { requestLimits } from '../contract/requestLimits.js';
import type { Database } from '../database/connection.js';
import { createJsonParser } from '../http/bodyParsers.js';
import { parseRequest } from '../http/errors.js';
import { pullRecords } from './pull.js';
import { pushRecords } from './push.js';

/** `pushRecords` validates each element, so that an invalid one does not fail the request. */
const pushRequestSchema = createPushRequestSchema(z.unknown());

export function createSyncRouter(database: Database, getCurrentTime: () => Date) {
  const router = Router();

  router.post(
    '/sync/push',
    createJsonParser(requestLimits.pushByteCount),
    async (request, response) => {
      const { records } = parseRequest(pushRequestSchema, request.body);
      const { accountId } = getSession(response);
      const result = await pushRecords(database, accountId, records, getCurrentTime());
      response.status(result.staleRecords.length > 0 ? 409 : 200).json(result);
    },
  );

  router.get('/sync/pull', async (request, response) => {
    const { since } = parseRequest(pullQuerySchema, request.query);
    const pageJson = await pullRecords(database, getSession(response).accountId, since);
    response.type('json').send(pageJson);
  });

  return router;
}
