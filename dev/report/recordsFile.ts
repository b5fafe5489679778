import { readFileSync } from 'node:fs';
import { toLocalDate, toTimeOfDay } from '../../src/domain/dates';
import { createDoseId, isDoseId } from '../../src/domain/doses/doses';
import type { LiveRecord, SyncRecord } from '../../src/domain/records';

const INSTANT_FIELD_PATTERN = /^at$|At$|^activeFrom$/;

/** Omits nulls and writes instants with milliseconds, as the server does for pushed records. */
function normalizeField(name: string, value: unknown) {
  if (typeof value !== 'string' || !INSTANT_FIELD_PATTERN.test(name)) return value ?? undefined;
  if (Number.isNaN(Date.parse(value)))
    throw new Error(`${name} is "${value}", expected an ISO 8601 instant`);
  return new Date(value).toISOString();
}

/** Supplies omitted `items`, and the id by which the dose model finds a log's occurrence. */
function normalizeRecord(record: LiveRecord): LiveRecord {
  if (record.entityType === 'symptomEntry' || record.entityType === 'meal') record.items ??= [];
  if (record.entityType === 'doseLog' && record.scheduledAt && !isDoseId(record.id)) {
    record.id = createDoseId(
      record.medicationId,
      toLocalDate(record.scheduledAt),
      toTimeOfDay(record.scheduledAt),
    );
  }
  return record;
}

/** Returns the live records of a JSON array of records. */
export function readRecordsFile(path: string): LiveRecord[] {
  const records: unknown = JSON.parse(new TextDecoder().decode(readFileSync(path)), normalizeField);
  if (!Array.isArray(records)) throw new Error(`${path} must hold a JSON array of records`);
  return (records as SyncRecord[]).filter((record) => !record.deleted).map(normalizeRecord);
}
