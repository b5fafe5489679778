import { rateLimit, type Options } from 'express-rate-limit';
import { getSession } from '../auth/authenticator.js';
import { ApiError } from './errors.js';

/** Requests per minute, counted in each process. */
export interface RateLimits {
  signInsPerAddress: number;
  requestsPerAccount: number;
}

/** A restore of 500,000 records takes about 100 requests. Carriers share an address among phones. */
export const defaultRateLimits: RateLimits = { signInsPerAddress: 600, requestsPerAccount: 6000 };

const createLimiter = (limit: number, options?: Partial<Options>) =>
  rateLimit({
    windowMs: 60_000,
    limit,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new ApiError('rate_limited', `Too many requests: limit is ${limit} per minute`)),
    ...options,
  });

export const createSignInLimiter = (limits: RateLimits) => createLimiter(limits.signInsPerAddress);

export const createAccountLimiter = (limits: RateLimits) =>
  createLimiter(limits.requestsPerAccount, {
    keyGenerator: (_request, response) => getSession(response).accountId,
  });
