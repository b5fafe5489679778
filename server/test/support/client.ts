import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { PullResponse, PushResponse, SignInResponse } from '../../src/contract/messages.js';
import { createJpeg } from './records.js';

export const requestSignIn = (url: string, credential: unknown) =>
  supertest(url).post('/auth/signin').send({ credential });

/** Signs in, as a new account unless `credential` is given, and returns the session's API calls. */
export async function signIn(url: string, credential: string = randomUUID()) {
  const session = (await requestSignIn(url, credential).expect(200)).body as SignInResponse;
  const http = supertest.agent(url).auth(session.token, { type: 'bearer' });

  async function push(records: readonly unknown[]) {
    const response = await http.post('/sync/push').send({ records });
    return { status: response.status, ...(response.body as PushResponse) };
  }

  async function pull(since?: string) {
    const response = await http.get('/sync/pull').query({ since }).expect(200);
    return response.body as PullResponse;
  }

  /** Follows `nextSince` to the last page. */
  async function pullAll(since?: string): Promise<PullResponse['records']> {
    const { records, nextSince, hasMore } = await pull(since);
    return hasMore ? [...records, ...(await pullAll(nextSince))] : records;
  }

  const uploadPhoto = ({ key = 'photo-1', profileId = 'parent', content = createJpeg() } = {}) =>
    http.post('/photos').query({ key, profileId }).type('image/jpeg').send(content);

  const downloadPhoto = (key = 'photo-1') => http.get(`/photos/${encodeURIComponent(key)}`);

  return { ...session, http, push, pull, pullAll, uploadPhoto, downloadPhoto };
}

export type Client = Awaited<ReturnType<typeof signIn>>;
