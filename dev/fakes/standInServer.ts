import { HttpStatusCode, type InternalAxiosRequestConfig } from 'axios';
import { createFaultInjector, settleResponse } from './faultInjector';
import { createStandInAccount, type StandInAccount } from './standInAccount';

/** The credential of the fake identity provider. */
const DEFAULT_CREDENTIAL = 'test-user';
const PHOTO_ROUTE = 'get /photos/';

type Reply = [status: number, data?: unknown];

/** The real server's routes in memory, as an axios adapter. Each credential is one account. */
export function createStandInServer({ pageSize = 5000 } = {}) {
  const accountsByCredential = new Map<string, StandInAccount>();
  const accountsByToken = new Map<string, StandInAccount>();
  let serialNumber = 0;

  /** Creates the account when it is missing. */
  function getAccount(credential = DEFAULT_CREDENTIAL) {
    const account =
      accountsByCredential.get(credential) ??
      createStandInAccount(`account-${++serialNumber}`, pageSize);
    accountsByCredential.set(credential, account);
    return account;
  }

  function createSession(credential?: string) {
    const account = getAccount(credential);
    const token = `token-${++serialNumber}`;
    accountsByToken.set(token, account);
    return { accountId: account.id, token };
  }

  function deleteAccount(account: StandInAccount) {
    for (const accounts of [accountsByCredential, accountsByToken]) {
      accounts.forEach((other, key) => other === account && accounts.delete(key));
    }
  }

  function handleRequest({
    method,
    url,
    headers,
    params,
    data,
  }: InternalAxiosRequestConfig): Reply {
    const route = `${method} ${url}`;
    if (route === 'post /auth/signin') {
      return [HttpStatusCode.Ok, createSession(JSON.parse(data).credential)];
    }
    const token = String(headers.get('Authorization')).replace('Bearer ', '');
    const account = accountsByToken.get(token);
    if (!account) return [HttpStatusCode.Unauthorized];

    switch (route) {
      case 'post /auth/signout':
        accountsByToken.delete(token);
        return [HttpStatusCode.NoContent];
      case 'delete /account':
        deleteAccount(account);
        return [HttpStatusCode.NoContent];
      case 'post /sync/push': {
        const result = account.pushRecords(JSON.parse(data).records);
        const status = result.staleRecords.length > 0 ? HttpStatusCode.Conflict : HttpStatusCode.Ok;
        return [status, JSON.stringify(result)];
      }
      case 'get /sync/pull':
        return [HttpStatusCode.Ok, JSON.stringify(account.pullRecords(params?.since))];
      case 'post /photos':
        return savePhoto(account, params, new Uint8Array(data));
      default: {
        const photo = account.photos.get(decodeURIComponent(route.replace(PHOTO_ROUTE, '')));
        return photo ? [HttpStatusCode.Ok, photo.bytes.buffer] : [HttpStatusCode.NotFound];
      }
    }
  }

  return {
    ...createFaultInjector(async (config) => settleResponse(config, ...handleRequest(config))),
    createSession,
    getAccount,
    expireSessions: () => accountsByToken.clear(),
  };
}

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

function savePhoto(
  account: StandInAccount,
  { key, profileId }: { key: string; profileId: string },
  bytes: Uint8Array,
): Reply {
  if (JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    return [HttpStatusCode.UnsupportedMediaType];
  }
  account.savePhoto(key, profileId, bytes);
  return [HttpStatusCode.Ok, { photoRemoteKey: key }];
}

export type StandInServer = ReturnType<typeof createStandInServer>;
