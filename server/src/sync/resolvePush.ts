import { isDeepStrictEqual } from 'node:util';
import type { InvalidRecord, PushResponse } from '../contract/messages.js';
import {
  findChangedLocatorField,
  getProfileId,
  getRecordKey,
  isProfileTombstone,
} from '../records/locator.js';
import type { SyncRecord } from '../records/schemas.js';

export interface PushedRecord {
  /** Position in the request's `records` array. */
  index: number;
  record: SyncRecord;
}

interface StoredState {
  /** The stored versions of the pushed records. */
  storedRecords: SyncRecord[];
  deletedProfileIds: string[];
}

interface Resolution extends PushResponse {
  /** The versions to store, one per record. */
  changedRecords: SyncRecord[];
  /** The versions that a newer one replaced. */
  replacedRecords: SyncRecord[];
}

/** Drops what a profile's tombstone, stored or in this push, makes obsolete. */
function discardDeletedProfiles(pushed: PushedRecord[], storedDeletedIds: string[]) {
  const storedIds = new Set<string | undefined>(storedDeletedIds);
  const pushedIds = new Set<string | undefined>(
    pushed.filter(({ record }) => isProfileTombstone(record)).map(({ record }) => record.id),
  );
  return pushed.filter(({ record }) => {
    const profileId = getProfileId(record);
    return !storedIds.has(profileId) && (!pushedIds.has(profileId) || isProfileTombstone(record));
  });
}

/** The later `updatedAt` wins, and the current version on a tie. A profile's tombstone always wins. */
const isWinner = (record: SyncRecord, current: SyncRecord) =>
  isProfileTombstone(record) || record.updatedAt > current.updatedAt;

/** Applies the conflict rules to the pushed records in request order. */
export function resolvePush(
  pushed: PushedRecord[],
  { storedRecords, deletedProfileIds }: StoredState,
): Resolution {
  const currentByKey = new Map(storedRecords.map((record) => [getRecordKey(record), record]));
  const changedByKey = new Map<string, SyncRecord>();
  const staleKeys = new Set<string>();
  const replacedRecords: SyncRecord[] = [];
  const invalidRecords: InvalidRecord[] = [];

  for (const { index, record } of discardDeletedProfiles(pushed, deletedProfileIds)) {
    const key = getRecordKey(record);
    const current = currentByKey.get(key);
    const changedField = current && findChangedLocatorField(record, current);
    if (changedField) {
      const cause = `${changedField}: differs from the stored record and cannot change`;
      invalidRecords.push({ index, id: record.id, entityType: record.entityType, cause });
    } else if (!current || isWinner(record, current)) {
      if (current) replacedRecords.push(current);
      currentByKey.set(key, record);
      changedByKey.set(key, record);
    } else if (!isDeepStrictEqual(record, current)) {
      staleKeys.add(key);
    }
  }

  return {
    changedRecords: [...changedByKey.values()],
    replacedRecords,
    staleRecords: [...staleKeys].flatMap((key) => currentByKey.get(key) ?? []),
    invalidRecords,
  };
}
