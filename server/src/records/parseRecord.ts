import type { z } from 'zod';
import { formatIssues } from '../validation.js';
import { recordLimits } from './limits.js';
import { liveRecordSchema, tombstoneSchema, type SyncRecord } from './schemas.js';

type JsonObject = Record<string, unknown>;

/** One schema per entity type, which requires exactly the locator fields of its live record. */
const tombstoneSchemaByType = new Map<unknown, z.ZodType>(
  liveRecordSchema.options.map(({ shape }) => [
    shape.entityType.value,
    tombstoneSchema.omit({ profileId: true, partitionMonth: true }).extend({
      ...('profileId' in shape && { profileId: shape.profileId }),
      ...('partitionMonth' in shape && { partitionMonth: shape.partitionMonth }),
    }),
  ]),
);

export const isJsonObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function omitNullFields(object: JsonObject): JsonObject {
  const fields = { ...object };
  for (const name in fields) {
    if (fields[name] === null) delete fields[name];
  }
  return fields;
}

/** One excess element makes the schema reject the array; validating millions would take seconds. */
const normalizeArray = (elements: unknown[]) =>
  elements
    .slice(0, recordLimits.itemCount + 1)
    .map((element) => (isJsonObject(element) ? omitNullFields(element) : element));

function normalizeRecord(input: JsonObject): JsonObject {
  const fields = omitNullFields(input);
  for (const name in fields) {
    const value = fields[name];
    if (Array.isArray(value)) fields[name] = normalizeArray(value);
  }
  return fields;
}

/**
 * Returns the record to store for one element of a push, or the cause of its rejection. Null and
 * unknown fields are dropped, and a deleted record is reduced to its tombstone.
 */
export function parseRecord(input: unknown): { record: SyncRecord } | { cause: string } {
  if (!isJsonObject(input)) return { cause: 'Invalid input: expected an object' };
  const schema =
    input.deleted === true
      ? (tombstoneSchemaByType.get(input.entityType) ?? tombstoneSchema)
      : liveRecordSchema;
  const result = schema.safeParse(normalizeRecord(input));
  return result.success
    ? { record: result.data as SyncRecord }
    : { cause: formatIssues(result.error) };
}
