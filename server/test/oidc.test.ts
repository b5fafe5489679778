import { createHash } from 'node:crypto';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, expect, onTestFinished } from 'vitest';
import { createOidcVerifier } from '../src/auth/oidcVerifier.js';
import type { Database } from '../src/database/connection.js';
import { requestSignIn, signIn } from './support/client.js';
import { expectError } from './support/errors.js';
import { CLIENT_ID, startIdentityProvider } from './support/identityProvider.js';
import { startApp, test as baseTest } from './support/testServer.js';

const SECOND_CLIENT_ID = 'tsutae-android';

const provider = await startIdentityProvider();
afterAll(provider.stop);

const startOidcApp = (database: Database, issuer: string) =>
  startApp({
    database,
    verifyCredential: createOidcVerifier({ issuer, clientIds: [CLIENT_ID, SECOND_CLIENT_ID] }),
  });

const test = baseTest.extend<{ url: string }>({
  url: async ({ database }: { database: Database }, use) =>
    use(await startOidcApp(database, provider.issuer)),
});

const getSecondsAgo = (seconds: number) => Math.floor(Date.now() / 1000) - seconds;

/** Runs the app's side of the authorization code flow with PKCE. */
async function requestIdToken() {
  const codeVerifier = 'v'.repeat(64);
  const client = { client_id: CLIENT_ID, redirect_uri: 'tsutae://redirect' };
  const query = new URLSearchParams({
    ...client,
    response_type: 'code',
    scope: 'openid',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const redirect = await fetch(`${provider.issuer}/authorize?${query}`, { redirect: 'manual' });
  const code = new URL(redirect.headers.get('location') ?? '').searchParams.get('code') ?? '';
  const response = await fetch(`${provider.issuer}/token`, {
    method: 'POST',
    body: new URLSearchParams({
      ...client,
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
    }),
  });
  return ((await response.json()) as { id_token: string }).id_token;
}

test('the ID token of a code flow opens a session', async ({ url }) => {
  const client = await signIn(url, await requestIdToken());
  expect(await client.pullAll()).toEqual([]);
});

test('a subject has one account across client IDs', async ({ url }) => {
  const first = await signIn(url, await provider.createIdToken());
  const second = await signIn(url, await provider.createIdToken({ aud: SECOND_CLIENT_ID }));
  expect(second.accountId).toBe(first.accountId);
});

test('another subject has another account', async ({ url }) => {
  const first = await signIn(url, await provider.createIdToken());
  const second = await signIn(url, await provider.createIdToken({ sub: 'haruto' }));
  expect(second.accountId).not.toBe(first.accountId);
});

test('the same subject of another issuer has another account', async ({ url, database }) => {
  const otherProvider = await startIdentityProvider();
  onTestFinished(otherProvider.stop);
  const otherUrl = await startOidcApp(database, otherProvider.issuer);
  const first = await signIn(url, await provider.createIdToken());
  const second = await signIn(otherUrl, await otherProvider.createIdToken());
  expect(second.accountId).not.toBe(first.accountId);
});

test.for([
  ['of another audience', { aud: 'another-app' }, '"aud"'],
  ['of another issuer', { iss: 'another-issuer' }, '"iss"'],
  ['that has expired', { exp: getSecondsAgo(120) }, '"exp"'],
  ['issued 20 minutes ago', { iat: getSecondsAgo(1200) }, '"iat"'],
  ['without a subject', { sub: undefined }, '"sub"'],
] as const)('rejects a token %s', async ([, claims, cause], { url }) => {
  expectError(await requestSignIn(url, await provider.createIdToken(claims)), 401, cause);
});

test('rejects a token signed with another key', async ({ url }) => {
  const validToken = await provider.createIdToken();
  const { privateKey } = await generateKeyPair('RS256');
  const token = await new SignJWT(decodeJwt(validToken))
    .setProtectedHeader({ alg: 'RS256', kid: decodeProtectedHeader(validToken).kid })
    .sign(privateKey);
  expectError(await requestSignIn(url, token), 401, 'signature');
});

test('rejects an unsigned token', async ({ url }) => {
  const token = new UnsecuredJWT(decodeJwt(await provider.createIdToken())).encode();
  expectError(await requestSignIn(url, token), 401, '"alg"');
});

test('rejects a credential that is not a token', async ({ url }) => {
  expectError(await requestSignIn(url, 'sample-family'), 401, 'not a valid ID token');
});

test('answers 503 until the provider responds', async ({ database }) => {
  const stoppedProvider = await startIdentityProvider();
  const token = await stoppedProvider.createIdToken();
  await stoppedProvider.stop();
  const url = await startOidcApp(database, stoppedProvider.issuer);
  expectError(await requestSignIn(url, token), 503, 'identity provider');

  const restartedProvider = await startIdentityProvider(stoppedProvider.port);
  onTestFinished(restartedProvider.stop);
  await requestSignIn(url, await restartedProvider.createIdToken()).expect(200);
});
