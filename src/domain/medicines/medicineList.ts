import { sortBy } from '../collections';
import { addDays, type DateRange, type LocalDate } from '../dates';
import { findNextDose, getUpcomingRange } from '../doses/doseAgenda';
import type { Dose, Treatment } from '../doses/doses';
import { listIntakes, type Intake } from '../doses/intakes';
import { findLatestRegimen } from '../doses/schedules';
import type { DoseSchedule, Medication } from '../records';
import { isActive } from './medication';
import { getFrequency } from './regimen';

/** How far back the list looks for the last dose. */
const RECENT_DAY_COUNT = 90;

export interface MedicineSummary {
  medication: Medication;
  regimen: DoseSchedule | undefined;
  group: 'infusion' | 'daily' | 'periodic' | 'asNeeded' | 'stopped';
  /** Present for infusions and as-needed medicines that were used recently. */
  lastIntake?: Intake;
  /** Present for infusions and periodic medicines. */
  nextDose?: Dose;
}

/** Returns the range that the treatment must cover for `listMedicineSummaries`. */
export const getSummaryRange = (today: LocalDate): DateRange => ({
  from: addDays(today, -RECENT_DAY_COUNT),
  to: getUpcomingRange(today).to,
});

function getGroup(medication: Medication, regimen?: DoseSchedule): MedicineSummary['group'] {
  if (!isActive(medication)) return 'stopped';
  if (medication.route === 'infusion') return 'infusion';
  const frequency = getFrequency(regimen);
  return frequency === 'weekdays' || frequency === 'interval' ? 'periodic' : frequency;
}

/** Returns the active medicines in the order added, then the stopped ones, newest first. */
export function listMedicineSummaries(treatment: Treatment, now: Date): MedicineSummary[] {
  const { medications, schedules } = treatment;
  const stopped = sortBy(
    medications.filter((medication) => !isActive(medication)),
    (medication) => medication.endDate ?? '',
  );
  return [...medications.filter(isActive), ...stopped.reverse()].map((medication) => {
    const regimen = findLatestRegimen(schedules, medication);
    const group = getGroup(medication, regimen);
    const summary: MedicineSummary = { medication, regimen, group };
    if (group === 'infusion' || group === 'asNeeded') {
      summary.lastIntake = listIntakes(treatment, (_, other) => other === medication).at(-1);
    }
    if (group === 'infusion' || group === 'periodic') {
      summary.nextDose = findNextDose(treatment, medication, now);
    }
    return summary;
  });
}
