import { groupBy, sortBy } from '../collections';
import {
  isInRange,
  listDates,
  toInstantRange,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '../dates';
import { listDoses, type Dose, type Treatment } from '../doses/doses';
import { listIntakes, type Intake } from '../doses/intakes';
import { findVersionAt, isAsNeeded, listRegimenVersions } from '../doses/schedules';
import { listMedicineChanges, type MedicineChange } from '../medicines/medicineChanges';
import { describeRegimen } from '../medicines/regimenText';
import type { Medication } from '../records';
import { getInfusionStatistics, type InfusionStatistics } from './infusions';

/** Scheduled doses that are no longer pending. `total` is the sum of the other three. */
export interface DoseCounts {
  taken: number;
  skipped: number;
  missed: number;
  total: number;
}

export interface AsNeededStatistics {
  doseCount: number;
  /** The distinct days of `intakes`, ascending. */
  dates: LocalDate[];
  intakes: Intake[];
}

export interface MedicineStatistics {
  medication: Medication;
  /** `describeRegimen` of the regimen at the end of the range. */
  regimenText: string;
  isAsNeeded: boolean;
  counts: DoseCounts;
  asNeeded: AsNeededStatistics;
  /** Doses that answered no occurrence and are not as-needed doses. */
  extraCount: number;
  changes: MedicineChange[];
}

export interface DoseStatistics {
  /** Includes infusions. */
  counts: DoseCounts;
  /** One item for every day of the range, ascending. */
  days: { date: LocalDate; counts: DoseCounts }[];
  /** The medicines that were in use or have a dose in the range. Infusions come first. */
  medicines: MedicineStatistics[];
  /** Never includes an infusion. */
  asNeeded: AsNeededStatistics;
  infusions: InfusionStatistics;
  /** Oldest first. */
  changes: MedicineChange[];
}

function countDoses(doses: readonly Dose[] = []): DoseCounts {
  const counts = { taken: 0, skipped: 0, missed: 0, total: doses.length };
  for (const { status } of doses) if (status !== 'pending') counts[status] += 1;
  return counts;
}

const summarizeAsNeeded = (intakes: Intake[]): AsNeededStatistics => ({
  doseCount: intakes.length,
  dates: [...new Set(intakes.map((intake) => intake.date))],
  intakes,
});

const getSortRank = ({ medication, isAsNeeded }: MedicineStatistics) =>
  medication.route === 'infusion' ? 0 : isAsNeeded ? 2 : 1;

/** Returns every medicine figure of Trends and the report. `treatment` must cover `range`. */
export function getDoseStatistics(
  treatment: Treatment,
  range: DateRange,
  now: Date,
): DoseStatistics {
  const today = toLocalDate(now);
  const elapsedRange = { from: range.from, to: today < range.to ? today : range.to };
  const lastInstant = new Date(Date.parse(toInstantRange(elapsedRange).end) - 1).toISOString();
  const doses = listDoses(treatment, range, now).filter((dose) => dose.status !== 'pending');
  const dosesByDate = groupBy(doses, (dose) => dose.date);
  const dosesByMedication = groupBy(doses, (dose) => dose.medication);
  const unscheduledByMedication = groupBy(
    listIntakes(treatment, (log) => !log.scheduledAt).filter(({ date }) => isInRange(date, range)),
    (intake) => intake.medication,
  );

  const isRelevant = (medication: Medication) =>
    (medication.startDate <= range.to && (medication.endDate ?? range.to) >= range.from) ||
    dosesByMedication.has(medication) ||
    unscheduledByMedication.has(medication);

  function summarizeMedicine(medication: Medication): MedicineStatistics {
    const versions = listRegimenVersions(treatment.schedules, medication);
    const getRegimen = (instant: string) => findVersionAt(versions, instant) ?? versions[0];
    const unscheduled = unscheduledByMedication.get(medication) ?? [];
    const asNeeded = unscheduled.filter(
      ({ takenAt }) => medication.route !== 'infusion' && isAsNeeded(getRegimen(takenAt)),
    );
    return {
      medication,
      regimenText: describeRegimen(medication, getRegimen(lastInstant)),
      isAsNeeded: isAsNeeded(getRegimen(lastInstant)),
      counts: countDoses(dosesByMedication.get(medication)),
      asNeeded: summarizeAsNeeded(asNeeded),
      extraCount: unscheduled.length - asNeeded.length,
      changes: listMedicineChanges(treatment.schedules, medication, elapsedRange),
    };
  }

  const medicines = sortBy(
    treatment.medications.filter(isRelevant).map(summarizeMedicine),
    (medicine) => `${getSortRank(medicine)} ${medicine.medication.name}`,
  );
  const asNeededIntakes = medicines.flatMap((medicine) => medicine.asNeeded.intakes);
  return {
    counts: countDoses(doses),
    days: listDates(range).map((date) => ({ date, counts: countDoses(dosesByDate.get(date)) })),
    medicines,
    asNeeded: summarizeAsNeeded(sortBy(asNeededIntakes, (intake) => intake.takenAt)),
    infusions: getInfusionStatistics(treatment, doses, range),
    changes: sortBy(
      medicines.flatMap((medicine) => medicine.changes),
      (change) => change.date,
    ),
  };
}
