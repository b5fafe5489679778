import { OAuth2Server } from 'oauth2-mock-server';

export const CLIENT_ID = 'tsutae-app';

/** Starts an OpenID Connect provider on loopback. */
export async function startIdentityProvider(port = 0) {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(port, '127.0.0.1');
  const boundPort = server.address().port;
  const issuer = `http://127.0.0.1:${boundPort}`;
  server.issuer.url = issuer;

  const createIdToken = (claims: object = {}) =>
    server.issuer.buildToken({
      scopesOrTransform: (_header, payload) =>
        Object.assign(payload, { sub: 'sakura', aud: CLIENT_ID }, claims),
    });

  return { issuer, port: boundPort, createIdToken, stop: () => server.stop() };
}
