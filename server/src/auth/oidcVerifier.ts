import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../http/errors.js';

/** Returns the `authSubject` of the credential's account, or throws an `ApiError`. */
export type VerifyCredential = (credential: string) => Promise<string>;

interface OidcProvider {
  issuer: string;
  /** The accepted values of the `aud` claim. */
  clientIds: string[];
}

const MAX_TOKEN_AGE = '10 minutes';
const CLOCK_TOLERANCE = '1 minute';
const DISCOVERY_TIMEOUT_MS = 5000;
const ALGORITHMS = ['RS256', 'PS256', 'ES256', 'EdDSA'];

async function discoverKeySet(issuer: string) {
  const url = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const response = await fetch(url, { signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  const metadata = z
    .object({ issuer: z.literal(issuer), jwks_uri: z.url() })
    .parse(await response.json());
  return createRemoteJWKSet(new URL(metadata.jwks_uri));
}

/** Verifies ID tokens. Discovery runs at the first sign-in and repeats until it succeeds. */
export function createOidcVerifier({ issuer, clientIds }: OidcProvider): VerifyCredential {
  let keySet: JWTVerifyGetKey | undefined;

  const getKey: JWTVerifyGetKey = async (header, token) => {
    try {
      keySet ??= await discoverKeySet(issuer);
      return await keySet(header, token);
    } catch (cause) {
      const isTokenError =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokenError) throw cause;
      throw new ApiError('unavailable', "Cannot load the identity provider's keys", { cause });
    }
  };

  return async (credential) => {
    try {
      const { payload } = await jwtVerify(credential, getKey, {
        issuer,
        audience: clientIds,
        algorithms: ALGORITHMS,
        requiredClaims: ['sub', 'exp'],
        maxTokenAge: MAX_TOKEN_AGE,
        clockTolerance: CLOCK_TOLERANCE,
      });
      // A subject is unique only within its issuer.
      return `${issuer}#${payload.sub}`;
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw new ApiError('unauthorized', `credential is not a valid ID token: ${error.message}`);
    }
  };
}
