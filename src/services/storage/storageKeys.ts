import type { EntityType, RecordLocator } from '../../domain/records';

/** `{ formatVersion, accountId }`. */
export const METADATA_KEY = 'metadata';

/** The record keys that hold a record whose `syncState` is `local`. */
export const QUEUE_KEY = 'queue';

export const getRecordKey = ({
  entityType,
  profileId,
  partitionMonth,
}: Omit<RecordLocator, 'id'>) =>
  `records/${profileId ?? 'account'}/${entityType}${partitionMonth ? `/${partitionMonth}` : ''}`;

export const getIndexKey = (entityType: EntityType, profileId: string) =>
  `index/${profileId}/${entityType}`;

/** State of this device alone, such as preferences and calendar event ids. It is never synced. */
export const getDeviceKey = (name: string) => `device/${name}`;
