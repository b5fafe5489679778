import { createHash } from 'node:crypto';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { redirectSystemPath } from '../../../app/+native-intent';
import { createOpenIdProvider } from './openIdProvider';

// expo-auth-session itself is real. Only its native modules and the issuer are replaced.
jest.mock('expo-web-browser', () => ({
  WebBrowserResultType: { CANCEL: 'cancel' },
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (bytes: Uint8Array) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('base64'),
  };
});

const ISSUER = 'https://login.example.com';
const provider = createOpenIdProvider({ issuer: `${ISSUER}/`, clientId: 'tsutae-app' });

/** An issuer that redirects with `redirectParams`, and requires the PKCE verifier for a token. */
function mockIssuer(redirectParams: Record<string, string>) {
  let codeChallenge: string | null;
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => {
    const { searchParams } = new URL(url);
    codeChallenge = searchParams.get('code_challenge');
    const query = new URLSearchParams({ state: `${searchParams.get('state')}`, ...redirectParams });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });

  function createResponseBody(url: string, form: URLSearchParams) {
    if (url === `${ISSUER}/.well-known/openid-configuration`) {
      return { authorization_endpoint: `${ISSUER}/authorize`, token_endpoint: `${ISSUER}/token` };
    }
    const hash = createHash('sha256').update(`${form.get('code_verifier')}`);
    return hash.digest('base64url') === codeChallenge
      ? { access_token: 'access-token', id_token: `id-token-for-${form.get('code')}` }
      : { error: 'invalid_grant' };
  }

  globalThis.fetch = async (url, init) =>
    Response.json(createResponseBody(String(url), new URLSearchParams(String(init?.body))));
}

test('exchanges the code and its PKCE verifier for the ID token', async () => {
  mockIssuer({ code: 'abc' });
  expect(await provider.requestCredential()).toBe('id-token-for-abc');
});

test('returns undefined when the user closes the browser', async () => {
  mockIssuer({});
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });
  expect(await provider.requestCredential()).toBeUndefined();
});

test('returns undefined when the user declines consent', async () => {
  mockIssuer({ error: 'access_denied' });
  expect(await provider.requestCredential()).toBeUndefined();
});

test('rejects a redirect with the state of another request', async () => {
  mockIssuer({ code: 'abc', state: 'other' });
  await expect(provider.requestCredential()).rejects.toThrow('state_mismatch');
});

test.each([
  ['tsutae://oauth/callback?code=abc', false, null],
  ['tsutae://oauth/callback?code=abc', true, '/'],
  ['tsutae://settings', false, 'tsutae://settings'],
])('routes link %s with initial %p to %p', (path, initial, expected) => {
  expect(redirectSystemPath({ path, initial })).toBe(expected);
});
