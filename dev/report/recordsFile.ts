import { readFileSync } from 'node:fs';
import { isJsonObject, parseRecord } from '../../server/src/records/parseRecord';
import { toLocalDate, toTimeOfDay } from '../../src/domain/dates';
import { createDoseId, isDoseId } from '../../src/domain/doses/doses';
import type { DoseLog, LiveRecord } from '../../src/domain/records';

const EPOCH = new Date(0).toISOString();

/** Required for sync but without effect on a report, so a file may omit them. */
const bookkeepingDefaults = {
  deleted: false,
  updatedAt: EPOCH,
  createdAt: EPOCH,
  partitionMonth: EPOCH.slice(0, 7),
  builtIn: false,
  source: 'manual',
  otc: false,
  alarmOn: false,
};

/** Supplies the id by which the dose model finds the occurrence, and the time of a taken dose. */
function normalizeDoseLog(log: DoseLog): DoseLog {
  const { medicationId, scheduledAt, status, takenAt, actedAt } = log;
  const id =
    scheduledAt && !isDoseId(log.id)
      ? createDoseId(medicationId, toLocalDate(scheduledAt), toTimeOfDay(scheduledAt))
      : log.id;
  return {
    ...log,
    id,
    takenAt: status === 'taken' ? (takenAt ?? actedAt ?? scheduledAt) : takenAt,
  };
}

/** Returns the live records of a JSON array, each validated by the server's rules. */
export function readRecordsFile(path: string): LiveRecord[] {
  const inputs: unknown = JSON.parse(new TextDecoder().decode(readFileSync(path)));
  if (!Array.isArray(inputs)) throw new Error(`${path} must hold a JSON array of records`);

  return inputs.flatMap((input: unknown, index) => {
    const result = parseRecord(isJsonObject(input) ? { ...bookkeepingDefaults, ...input } : input);
    if ('cause' in result)
      throw new Error(`The record at index ${index} of ${path} is invalid. ${result.cause}`);
    const { record } = result;
    if (record.deleted) return [];
    return record.entityType === 'doseLog' ? normalizeDoseLog(record) : record;
  });
}
