import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync, Prompt } from 'expo-auth-session';
import { OIDC_REDIRECT_URI } from '../../../constants/links';
import type { IdentityProvider } from '../identity';

interface OpenIdClient {
  issuer: string;
  clientId: string;
}

/** Runs the authorization code flow with PKCE. The server verifies the returned ID token. */
async function requestIdToken({ issuer, clientId }: OpenIdClient) {
  // The library appends `/.well-known/…` to the issuer as it is.
  const discovery = await fetchDiscoveryAsync(issuer.replace(/\/$/, ''));
  const request = new AuthRequest({
    clientId,
    redirectUri: OIDC_REDIRECT_URI,
    scopes: ['openid'],
    // The browser keeps the issuer's session, which would prevent a change of account.
    prompt: Prompt.Login,
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.error?.code !== 'access_denied') {
    throw new Error(`The authorization request failed with error "${result.error?.code}"`);
  }
  if (result.type !== 'success') return undefined;

  const { code } = result.params;
  if (!code || !request.codeVerifier) throw new Error('The authorization response has no code');
  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      code,
      redirectUri: OIDC_REDIRECT_URI,
      extraParams: { code_verifier: request.codeVerifier },
    },
    discovery,
  );
  if (!idToken) throw new Error('The token response has no id_token');
  return idToken;
}

export const createOpenIdProvider = (client: OpenIdClient): IdentityProvider => ({
  label: 'サインイン',
  requestCredential: () => requestIdToken(client),
});
