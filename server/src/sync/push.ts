import { lockAccount, updateLastCursor } from '../auth/accounts.js';
import type { InvalidRecord, PushResponse } from '../contract/messages.js';
import type { Database, Transaction } from '../database/connection.js';
import { deleteProfilePhotos, deleteUnreferencedPhotos } from '../photos/photoQueries.js';
import { isProfileTombstone } from '../records/locator.js';
import { isJsonObject, parseRecord } from '../records/parseRecord.js';
import {
  deleteProfileRecords,
  readDeletedProfileIds,
  readRecords,
  upsertRecords,
} from '../records/recordQueries.js';
import type { SyncRecord } from '../records/schemas.js';
import { toCursor } from './cursor.js';
import { resolvePush, type PushedRecord } from './resolvePush.js';

const getStringField = (input: unknown, name: string) =>
  isJsonObject(input) && typeof input[name] === 'string' ? input[name] : undefined;

function parseRecords(inputs: unknown[]) {
  const pushed: PushedRecord[] = [];
  const rejected: InvalidRecord[] = [];
  inputs.forEach((input, index) => {
    const result = parseRecord(input);
    if ('record' in result) {
      pushed.push({ index, record: result.record });
    } else {
      const id = getStringField(input, 'id');
      const entityType = getStringField(input, 'entityType');
      rejected.push({ index, id, entityType, cause: result.cause });
    }
  });
  return { pushed, rejected };
}

async function eraseDeletedProfiles(
  transaction: Transaction,
  accountId: string,
  changedRecords: SyncRecord[],
) {
  const profileIds = changedRecords.filter(isProfileTombstone).map((profile) => profile.id);
  if (profileIds.length === 0) return;
  await deleteProfileRecords(transaction, accountId, profileIds);
  await deleteProfilePhotos(transaction, accountId, profileIds);
}

async function eraseReplacedPhotos(
  transaction: Transaction,
  accountId: string,
  replacedRecords: SyncRecord[],
) {
  const keys = replacedRecords.flatMap((record) =>
    'photoRemoteKey' in record && record.photoRemoteKey ? [record.photoRemoteKey] : [],
  );
  if (keys.length > 0) await deleteUnreferencedPhotos(transaction, accountId, keys);
}

/** Validates `inputs` one by one and stores the winning versions in one transaction. */
export function pushRecords(
  database: Database,
  accountId: string,
  inputs: unknown[],
  now: Date,
): Promise<PushResponse> {
  const { pushed, rejected } = parseRecords(inputs);

  return database.transaction(async (transaction) => {
    const { lastCursor } = await lockAccount(transaction, accountId);
    const locators = pushed.map(({ record }) => record);
    const { changedRecords, replacedRecords, staleRecords, invalidRecords } = resolvePush(pushed, {
      storedRecords: await readRecords(transaction, accountId, locators),
      deletedProfileIds: await readDeletedProfileIds(transaction, accountId),
    });

    if (changedRecords.length > 0) {
      const previousCursor = Math.max(lastCursor, toCursor(now));
      await upsertRecords(transaction, accountId, changedRecords, previousCursor);
      await updateLastCursor(transaction, accountId, previousCursor + changedRecords.length);
      await eraseDeletedProfiles(transaction, accountId, changedRecords);
      await eraseReplacedPhotos(transaction, accountId, replacedRecords);
    }

    return {
      staleRecords,
      invalidRecords: [...rejected, ...invalidRecords].sort(
        (left, right) => left.index - right.index,
      ),
    };
  });
}
