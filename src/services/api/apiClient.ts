import { create, HttpStatusCode } from 'axios';
import type { SyncRecord } from '../../domain/records';
import type { components } from '../../types/api';
import type { Services } from '../services';

type Schemas = components['schemas'];

const TIMEOUT_MS = 10_000;
/** A 2 MB photo needs longer than `TIMEOUT_MS` on a slow mobile connection. */
const PHOTO_TIMEOUT_MS = 60_000;

export interface PhotoLocator {
  profileId: string;
  /** The meal's `photoRemoteKey`. */
  key: string;
}

export async function requestSession(server: Services['server'], credential: string) {
  const client = create({ ...server, timeout: TIMEOUT_MS });
  return (await client.post<Schemas['SignInResponse']>('/auth/signin', { credential })).data;
}

/** The routes of the account that owns `token`. Every request rejects once `signal` is aborted. */
export function createApiClient(server: Services['server'], token: string, signal?: AbortSignal) {
  const client = create({
    ...server,
    timeout: TIMEOUT_MS,
    headers: { Authorization: `Bearer ${token}` },
    signal,
  });

  async function pushRecords(records: readonly SyncRecord[]) {
    // A 409 has the same body as a 200: the records that it does not list were applied.
    const validateStatus = (status: number) =>
      status === HttpStatusCode.Ok || status === HttpStatusCode.Conflict;
    const response = await client.post<Schemas['PushResponse']>(
      '/sync/push',
      { records },
      { validateStatus },
    );
    return response.data;
  }

  async function pullRecords(since?: string) {
    return (await client.get<Schemas['PullResponse']>('/sync/pull', { params: { since } })).data;
  }

  async function uploadPhoto({ profileId, key }: PhotoLocator, bytes: Uint8Array) {
    // axios sends the whole buffer of a view, so `bytes` is copied to a buffer of its own length.
    await client.post('/photos', new Uint8Array(bytes).buffer, {
      params: { key, profileId },
      headers: { 'Content-Type': 'image/jpeg' },
      timeout: PHOTO_TIMEOUT_MS,
    });
  }

  async function downloadPhoto(key: string) {
    const response = await client.get<ArrayBuffer>(`/photos/${encodeURIComponent(key)}`, {
      responseType: 'arraybuffer',
      timeout: PHOTO_TIMEOUT_MS,
    });
    return new Uint8Array(response.data);
  }

  return {
    pushRecords,
    pullRecords,
    uploadPhoto,
    downloadPhoto,
    revokeSession: async () => void (await client.post('/auth/signout')),
    deleteAccount: async () => void (await client.delete('/account')),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
