import { profileCollectionTypes, timeSeriesTypes, type SyncRecord } from '../../src/domain/records';
import { getRecordId } from '../../src/services/sync/recordIdentity';
import type { components } from '../../src/types/api';

type Schemas = components['schemas'];

const entityTypes: string[] = [
  'profile',
  'symptomType',
  ...profileCollectionTypes,
  ...timeSeriesTypes,
];

const getProfileId = (record: SyncRecord) =>
  'profileId' in record
    ? record.profileId
    : record.entityType === 'profile'
      ? record.id
      : undefined;

const getPhotoKey = (record: SyncRecord) =>
  'photoRemoteKey' in record ? record.photoRemoteKey : undefined;

const isProfileTombstone = (record: SyncRecord) =>
  record.entityType === 'profile' && record.deleted;

/** Only two of the real server's checks. It also validates every field. */
function findInvalidCause(record: SyncRecord) {
  if (!entityTypes.includes(record.entityType)) return 'entityType: unknown value';
  return JSON.stringify(record).includes('\\u0000') ? 'contains a NUL character' : undefined;
}

/** One account's records and photos under the server's conflict rules. */
export function createStandInAccount(id: string, pageSize: number) {
  /** In cursor order: a new version is inserted again at the end. */
  const rows = new Map<string, { record: SyncRecord; cursor: number }>();
  const photos = new Map<string, { profileId: string; bytes: Uint8Array }>();
  const deletedProfileIds = new Set<string | undefined>();
  let lastCursor = 0;

  function eraseProfile(profileId: string) {
    deletedProfileIds.add(profileId);
    rows.forEach(({ record }, key) => getProfileId(record) === profileId && rows.delete(key));
    photos.forEach((photo, key) => photo.profileId === profileId && photos.delete(key));
  }

  function storeRecord(record: SyncRecord, previous: SyncRecord | undefined) {
    if (isProfileTombstone(record)) eraseProfile(record.id);
    const previousKey = previous && getPhotoKey(previous);
    if (previousKey !== undefined && previousKey !== getPhotoKey(record))
      photos.delete(previousKey);
    rows.delete(getRecordId(record));
    rows.set(getRecordId(record), { record, cursor: ++lastCursor });
  }

  function pushRecords(records: readonly SyncRecord[]): Schemas['PushResponse'] {
    const response: Schemas['PushResponse'] = { staleRecords: [], invalidRecords: [] };
    for (const [index, record] of records.entries()) {
      const cause = findInvalidCause(record);
      const stored = rows.get(getRecordId(record))?.record;
      if (cause) {
        response.invalidRecords.push({
          index,
          id: record.id,
          entityType: record.entityType,
          cause,
        });
      } else if (deletedProfileIds.has(getProfileId(record))) {
        continue;
      } else if (!stored || isProfileTombstone(record) || record.updatedAt > stored.updatedAt) {
        storeRecord(record, stored);
      } else if (JSON.stringify(record) !== JSON.stringify(stored)) {
        response.staleRecords.push(stored);
      }
    }
    return response;
  }

  function pullRecords(since = '0'): Schemas['PullResponse'] {
    const newerRows = [...rows.values()].filter(({ cursor }) => cursor > Number(since));
    const page = newerRows.slice(0, pageSize);
    return {
      records: page.map(({ record }) => record),
      nextSince: String(page.at(-1)?.cursor ?? since),
      hasMore: newerRows.length > pageSize,
    };
  }

  function savePhoto(key: string, profileId: string, bytes: Uint8Array) {
    if (!deletedProfileIds.has(profileId) && !photos.has(key))
      photos.set(key, { profileId, bytes });
  }

  return {
    id,
    photos,
    pushRecords,
    pullRecords,
    savePhoto,
    listRecords: () => Array.from(rows.values(), ({ record }) => record),
    getLastCursor: () => String(lastCursor),
  };
}

export type StandInAccount = ReturnType<typeof createStandInAccount>;
