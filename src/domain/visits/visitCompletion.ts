import { addDays, getDaysBetween, toInstant, toLocalDate, toTimeOfDay } from '../dates';
import { findNearestDose, recordDose } from '../doses/doseLogs';
import type { Treatment } from '../doses/doses';
import { listIntakes } from '../doses/intakes';
import {
  combineFields,
  parseNote,
  parsePastTime,
  type FieldResult,
  type FormResult,
} from '../input';
import { isActive } from '../medicines/medication';
import type { Draft, Visit } from '../records';

const INFUSION_INTERVAL_DAY_COUNT = 14;
const DEFAULT_INTERVAL_DAY_COUNT = 28;

export interface CompletionInput {
  startAt: Date;
  notes: string;
  hasNextVisit: boolean;
  nextStartAt: Date;
  /** The offered infusions that the user unticked. */
  excludedMedicationIds: string[];
}

export interface Completion extends Pick<CompletionInput, 'excludedMedicationIds'> {
  startAt: string;
  notes: string;
  nextStartAt: string | undefined;
}

/** Proposes the same weekday and time, a whole number of intervals later and after today. */
function proposeNextStart(visit: Visit, now: Date): Date {
  const interval =
    visit.visitType === 'infusion' ? INFUSION_INTERVAL_DAY_COUNT : DEFAULT_INTERVAL_DAY_COUNT;
  const date = toLocalDate(visit.startAt);
  const elapsedDayCount = Math.max(0, getDaysBetween(date, toLocalDate(now)));
  const intervalCount = Math.floor(elapsedDayCount / interval) + 1;
  return toInstant(addDays(date, intervalCount * interval), toTimeOfDay(visit.startAt));
}

/** A visit that is completed before its planned time happened now. */
export const createCompletionInput = (visit: Visit, now: Date): CompletionInput => ({
  startAt: new Date(Math.min(Date.parse(visit.startAt), now.getTime())),
  notes: visit.notes ?? '',
  hasNextVisit: false,
  nextStartAt: proposeNextStart(visit, now),
  excludedMedicationIds: [],
});

/** The next visit can be in the past, when an old visit is completed late. */
function parseNextStart(input: CompletionInput): FieldResult<string | undefined> {
  if (!input.hasNextVisit) return { value: undefined };
  return input.nextStartAt > input.startAt
    ? { value: input.nextStartAt.toISOString() }
    : { error: '今回の受診より後の日時を選んでください' };
}

export const parseCompletionInput = (input: CompletionInput, now: Date): FormResult<Completion> =>
  combineFields({
    startAt: parsePastTime(input.startAt, now),
    notes: parseNote(input.notes),
    nextStartAt: parseNextStart(input),
    excludedMedicationIds: { value: input.excludedMedicationIds },
  });

/** Returns the done visit, and the planned one that repeats it at `completion.nextStartAt`. */
export function completeVisit(visit: Visit, completion: Completion, createId: () => string) {
  const { startAt, notes, nextStartAt } = completion;
  const next: Draft<Visit> | undefined = nextStartAt
    ? {
        ...visit,
        id: createId(),
        status: 'planned',
        startAt: nextStartAt,
        notes: undefined,
        nextVisitId: undefined,
      }
    : undefined;
  const nextVisitId = next?.id ?? visit.nextVisitId;
  const done: Draft<Visit> = { ...visit, status: 'done', startAt, notes, nextVisitId };
  return { done, next };
}

/**
 * Returns the active infusion medicines, each with the dose that recording it at `takenAt` answers.
 * `treatment` must cover `getMatchRange(takenAt)`.
 */
export function listInfusionOffers(treatment: Treatment, takenAt: Date, now: Date) {
  const date = toLocalDate(takenAt);
  const intakes = listIntakes(treatment, () => true).filter((intake) => intake.date === date);
  return treatment.medications
    .filter((medication) => medication.route === 'infusion' && isActive(medication))
    .map((medication) => ({
      medication,
      isRecorded: intakes.some((intake) => intake.medication.id === medication.id),
      dose: findNearestDose(treatment, medication, takenAt, now),
    }));
}

/** Returns the offers that are ticked and not yet recorded on that day. */
export const listAcceptedOffers = (
  treatment: Treatment,
  { startAt, excludedMedicationIds }: Completion,
  now: Date,
) =>
  listInfusionOffers(treatment, new Date(startAt), now).filter(
    (offer) => !offer.isRecorded && !excludedMedicationIds.includes(offer.medication.id),
  );

export function recordInfusions(
  treatment: Treatment,
  completion: Completion,
  now: Date,
  createId: () => string,
) {
  const takenAt = new Date(completion.startAt);
  return listAcceptedOffers(treatment, completion, now).map(({ medication }) =>
    recordDose(treatment, { medication, takenAt }, now, createId),
  );
}
