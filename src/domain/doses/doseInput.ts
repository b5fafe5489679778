import {
  combineFields,
  parseNote,
  parsePastTime,
  type FieldResult,
  type FormResult,
} from '../input';
import { parseAmount } from '../medicines/regimen';
import type { DoseLog, Draft, Medication } from '../records';
import type { DoseAnswer } from './doseLogs';
import type { RecordChanges } from './scheduleChanges';

export interface DoseInput {
  status: DoseAnswer['status'];
  takenAt: Date;
  dosePerTake: string;
  note: string;
}

function parseTakenTime(takenAt: Date, now: Date): FieldResult<Date> {
  const { error } = parsePastTime(takenAt, now);
  return error === undefined ? { value: takenAt } : { error };
}

const absent = { value: undefined };

/** The time and amount of a skipped dose are ignored. */
export function parseDoseInput(input: DoseInput, now: Date): FormResult<DoseAnswer> {
  const isTaken = input.status === 'taken';
  return combineFields({
    status: { value: input.status },
    takenAt: isTaken ? parseTakenTime(input.takenAt, now) : absent,
    dosePerTake: isTaken ? parseAmount(input.dosePerTake, '量') : absent,
    note: parseNote(input.note),
  });
}

export interface NewDoseInput extends Pick<DoseInput, 'takenAt' | 'note'> {
  medicationId: string | undefined;
  /** Absent until the user changes the medicine's own amount. */
  dosePerTake?: string;
  /** True when the dose must not answer the nearest occurrence. */
  isExtra: boolean;
}

export function parseNewDoseInput(
  input: NewDoseInput,
  medications: readonly Medication[],
  now: Date,
) {
  const medication = medications.find(({ id }) => id === input.medicationId);
  const selection: FieldResult<Medication> = medication
    ? { value: medication }
    : { error: 'お薬を選んでください' };
  return combineFields({
    medication: selection,
    isExtra: { value: input.isExtra },
    takenAt: parseTakenTime(input.takenAt, now),
    dosePerTake: input.dosePerTake === undefined ? absent : parseAmount(input.dosePerTake, '量'),
    note: parseNote(input.note),
  });
}

export const toDoseInput = (log: DoseLog, now: Date): DoseInput => ({
  status: log.status === 'skipped' ? 'skipped' : 'taken',
  takenAt: new Date(
    log.takenAt ?? Math.min(Date.parse(log.scheduledAt ?? log.updatedAt), now.getTime()),
  ),
  dosePerTake: log.dosePerTake?.toString() ?? '',
  note: log.note ?? '',
});

/** Keeps `actedAt`, so that an edit does not extend the time in which the log is editable. */
export const editLog = (log: DoseLog, answer: DoseAnswer): Draft<DoseLog> => ({
  ...log,
  status: answer.status,
  takenAt: answer.status === 'taken' ? answer.takenAt?.toISOString() : undefined,
  dosePerTake: answer.dosePerTake ?? log.dosePerTake,
  note: answer.note || undefined,
});

/** Removes an answer. A dose that had been moved stays on its new date. */
export function clearLog(log: DoseLog): RecordChanges {
  if (!log.rescheduledAt) return { saved: [], deleted: [log] };
  const cleared = { takenAt: undefined, actedAt: undefined, note: undefined };
  return { saved: [{ ...log, ...cleared, status: 'pending' }], deleted: [] };
}
