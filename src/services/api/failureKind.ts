import { HttpStatusCode, isAxiosError } from 'axios';

export class MissingTokenError extends Error {
  constructor() {
    super('tokenStorage holds no session token');
    this.name = 'MissingTokenError';
  }
}

/** `network` includes timeouts. `device` is any failure on the phone, such as a full disk. */
export type FailureKind = 'network' | 'unauthorized' | 'server' | 'device';

export const getResponseStatus = (error: unknown) =>
  isAxiosError(error) ? error.response?.status : undefined;

export function getFailureKind(error: unknown): FailureKind {
  const status = getResponseStatus(error);
  if (error instanceof MissingTokenError || status === HttpStatusCode.Unauthorized) {
    return 'unauthorized';
  }
  if (status !== undefined) return 'server';
  return isAxiosError(error) ? 'network' : 'device';
}
