import type { SyncRecord, Tombstone } from './schemas.js';

/** The fields of a record that never change. */
export type RecordLocator = Pick<Tombstone, 'entityType' | 'id' | 'profileId' | 'partitionMonth'>;

/** Returns a string that identifies the record within its account. */
export const getRecordKey = ({ entityType, id }: RecordLocator) => `${entityType}/${id}`;

/** Returns the id of the profile that the record is or belongs to. */
export const getProfileId = ({ entityType, id, profileId }: RecordLocator) =>
  entityType === 'profile' ? id : profileId;

export const findChangedLocatorField = (left: RecordLocator, right: RecordLocator) =>
  (['profileId', 'partitionMonth'] as const).find((field) => left[field] !== right[field]);

export const isProfileTombstone = (record: SyncRecord) =>
  record.entityType === 'profile' && record.deleted;
