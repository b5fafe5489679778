import type { RequestHandler, Response } from 'express';
import type { Database } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import { resumeSession, type Session } from './sessions.js';

export const createAuthenticator =
  (database: Database, getCurrentTime: () => Date): RequestHandler =>
  async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token)
      throw new ApiError('unauthorized', 'Expected the header Authorization: Bearer <token>');
    const session = await resumeSession(database, token, getCurrentTime());
    if (!session) throw new ApiError('unauthorized', 'The token is unknown, expired or revoked');
    response.locals.session = session;
    next();
  };

/** Returns the session that the authenticator found for this request. */
export const getSession = (response: Response) => response.locals.session as Session;
