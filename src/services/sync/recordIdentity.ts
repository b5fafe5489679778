import type { RecordLocator, SyncRecord } from '../../domain/records';

/** Identifies a record within its account. */
export const getRecordId = ({ entityType, id }: RecordLocator) => `${entityType}/${id}`;

/** Identifies one version of a record. Every edit changes it. */
export const getVersionId = (record: SyncRecord) => `${getRecordId(record)}@${record.updatedAt}`;
