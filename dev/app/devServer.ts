import type { Services } from '../../src/services/services';
import { createTestLogins } from './testLogins';

/** Connects the app to the server that `npm run dev` starts on `hostname`. */
export function connectDevServer(hostname: string): Pick<Services, 'server' | 'identityProviders'> {
  const server = { baseURL: `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}` };
  return { server, identityProviders: createTestLogins(server) };
}
