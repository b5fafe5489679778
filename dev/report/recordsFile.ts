import { readFileSync } from 'node:fs';
import type { Draft, SyncRecord } from '../../src/domain/records';

const INSTANT_FIELD_PATTERN = /^at$|At$|^activeFrom$/;

/** Omits nulls and writes instants with milliseconds, as the server does for pushed records. */
function normalizeField(name: string, value: unknown) {
  if (typeof value !== 'string' || !INSTANT_FIELD_PATTERN.test(name)) return value ?? undefined;
  if (Number.isNaN(Date.parse(value)))
    throw new Error(`${name} is "${value}", expected an ISO 8601 instant`);
  return new Date(value).toISOString();
}

/** Returns the live records of a JSON array of records. */
export function readRecordsFile(path: string): Draft[] {
  const records: unknown = JSON.parse(new TextDecoder().decode(readFileSync(path)), normalizeField);
  if (!Array.isArray(records)) throw new Error(`${path} must hold a JSON array of records`);
  return (records as SyncRecord[]).filter((record) => !record.deleted) as Draft[];
}
