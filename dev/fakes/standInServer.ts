import type { AxiosAdapter } from 'axios';

export const STAND_IN_SESSION = { accountId: 'stand-in-account', token: 'stand-in-token' };

/** An in-memory server that accepts any credential and returns a fixed token. */
export function createStandInServer() {
  const adapter: AxiosAdapter = async (config) => ({
    data: STAND_IN_SESSION,
    status: 200,
    statusText: 'OK',
    headers: {},
    config,
  });
  return { adapter };
}
