import { Router } from 'express';
import { signInRequestSchema } from '../contract/messages.js';
import { requestLimits } from '../contract/requestLimits.js';
import type { Database } from '../database/connection.js';
import { createJsonParser } from '../http/bodyParsers.js';
import { parseRequest } from '../http/errors.js';
import { deleteAccount } from './accounts.js';
import { getSession } from './authenticator.js';
import type { VerifyCredential } from './oidcVerifier.js';
import { createSession, deleteSession } from './sessions.js';

export function createSignInRouter(
  database: Database,
  verifyCredential: VerifyCredential,
  getCurrentTime: () => Date,
) {
  const router = Router();

  router.post(
    '/auth/signin',
    createJsonParser(requestLimits.signInByteCount),
    async (request, response) => {
      const { credential } = parseRequest(signInRequestSchema, request.body);
      const authSubject = await verifyCredential(credential);
      response.json(await createSession(database, authSubject, getCurrentTime()));
    },
  );

  return router;
}

export function createAccountRouter(database: Database) {
  const router = Router();

  router.post('/auth/signout', async (_request, response) => {
    await deleteSession(database, getSession(response));
    response.status(204).end();
  });

  router.delete('/account', async (_request, response) => {
    await deleteAccount(database, getSession(response).accountId);
    response.status(204).end();
  });

  return router;
}
