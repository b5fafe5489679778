import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { createAccountRouter, createSignInRouter } from './auth/authRoutes.js';
import { createAuthenticator } from './auth/authenticator.js';
import type { VerifyCredential } from './auth/oidcVerifier.js';
import type { Database } from './database/connection.js';
import { handleError, handleUnknownRoute } from './http/errors.js';
import { createHealthRouter } from './http/healthRoutes.js';
import {
  createAccountLimiter,
  createSignInLimiter,
  defaultRateLimits,
  type RateLimits,
} from './http/rateLimits.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createPhotoRouter } from './photos/photoRoutes.js';
import { createSyncRouter } from './sync/syncRoutes.js';

export interface AppDependencies {
  database: Database;
  verifyCredential: VerifyCredential;
  logger: Logger;
  getCurrentTime?: () => Date;
  rateLimits?: RateLimits;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount?: number;
}

export function createApp({
  database,
  verifyCredential,
  logger,
  getCurrentTime = () => new Date(),
  rateLimits = defaultRateLimits,
  trustedProxyCount = 0,
}: AppDependencies) {
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(
    compression({ level: 1, brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } } }),
  );
  // The phone's HTTP cache would keep health data after sign-out.
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(createHealthRouter(database));
  app.use('/auth/signin', createSignInLimiter(rateLimits));
  app.use(createSignInRouter(database, verifyCredential, getCurrentTime));

  // Every route below requires a session.
  app.use(createAuthenticator(database, getCurrentTime), createAccountLimiter(rateLimits));
  app.use(createAccountRouter(database));
  app.use(createSyncRouter(database, getCurrentTime));
  app.use(createPhotoRouter(database, getCurrentTime));

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
