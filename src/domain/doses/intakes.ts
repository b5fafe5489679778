import { sortBy } from '../collections';
import { toLocalDate, type LocalDate } from '../dates';
import type { DoseLog, Medication } from '../records';
import type { Treatment } from './doses';

/** A dose that was taken, at its real time. */
export interface Intake {
  medication: Medication;
  takenAt: string;
  /** The local date of `takenAt`. */
  date: LocalDate;
  log: DoseLog;
}

/** Returns the taken logs of `treatment` that `isIncluded` accepts, oldest first. */
export function listIntakes(
  treatment: Treatment,
  isIncluded: (log: DoseLog, medication: Medication) => boolean,
): Intake[] {
  const medicationsById = new Map(treatment.medications.map((item) => [item.id, item]));
  const intakes: Intake[] = [];
  for (const log of treatment.logs) {
    const { takenAt } = log;
    const medication = medicationsById.get(log.medicationId);
    if (log.status === 'taken' && takenAt && medication && isIncluded(log, medication)) {
      intakes.push({ medication, takenAt, date: toLocalDate(takenAt), log });
    }
  }
  return sortBy(intakes, (intake) => intake.takenAt);
}
