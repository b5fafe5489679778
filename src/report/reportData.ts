import { sortBy } from '../domain/collections';
import { isInRange, toLocalDate, type DateRange, type LocalDate } from '../domain/dates';
import type { Treatment } from '../domain/doses/doses';
import type {
  DiaryNote,
  Meal,
  Profile,
  SymptomEntry,
  SymptomType,
  Visit,
  VitalReading,
} from '../domain/records';
import { getPreviousRange, type ReportOptions, type ReportSection } from '../domain/reportOptions';
import { getDoseStatistics, type DoseStatistics } from '../domain/statistics/doses';
import { getMealStatistics, type MealStatistics } from '../domain/statistics/meals';
import { getSymptomStatistics, type SymptomStatistics } from '../domain/statistics/symptoms';
import { getVitalStatistics, type VitalStatistics } from '../domain/statistics/vitals';
import { listSymptoms, type Symptom } from '../domain/symptoms/symptomTypes';

/** One profile's live records. They may extend beyond the report's range. */
export interface ReportRecords {
  profile: Profile;
  symptomTypes: SymptomType[];
  /** Must also cover the previous period. */
  symptomEntries: SymptomEntry[];
  diaryNotes: DiaryNote[];
  vitalReadings: VitalReading[];
  treatment: Treatment;
  meals: Meal[];
  visits: Visit[];
}

export interface SymptomData extends SymptomStatistics {
  previous: SymptomStatistics;
  entries: SymptomEntry[];
  catalog: Symptom[];
}

/** A section that is switched off is `undefined`, so no page can show it. */
export interface ReportData {
  profile: Profile;
  options: ReportOptions;
  range: DateRange;
  createdOn: LocalDate;
  diaryNotes: DiaryNote[];
  symptoms?: SymptomData;
  medicines?: DoseStatistics;
  vitals?: VitalStatistics;
  meals?: MealStatistics & { records: Meal[] };
  visits?: Visit[];
}

export function getReportData(
  records: ReportRecords,
  options: ReportOptions,
  now: Date,
): ReportData {
  const range = { from: options.from, to: options.to };
  const selectSection = <Data>(section: ReportSection, getData: () => Data) =>
    options.sections.includes(section) ? getData() : undefined;
  const selectInRange = <Item>(items: Item[], getTime: (item: Item) => string) =>
    sortBy(
      items.filter((item) => isInRange(toLocalDate(getTime(item)), range)),
      getTime,
    );

  return {
    profile: records.profile,
    options,
    range,
    createdOn: toLocalDate(now),
    diaryNotes: selectInRange(records.diaryNotes, (note) => note.at),
    symptoms: selectSection('symptoms', () => {
      const catalog = listSymptoms(records.symptomTypes);
      const entries = selectInRange(records.symptomEntries, (entry) => entry.occurredAt);
      const previous = getSymptomStatistics(
        records.symptomEntries,
        catalog,
        getPreviousRange(range),
      );
      return { ...getSymptomStatistics(entries, catalog, range), previous, entries, catalog };
    }),
    medicines: selectSection('medicines', () => getDoseStatistics(records.treatment, range, now)),
    vitals: selectSection('vitals', () => getVitalStatistics(records.vitalReadings, range)),
    meals: selectSection('meals', () => ({
      ...getMealStatistics(records.meals, range),
      records: records.meals,
    })),
    visits: selectSection('visits', () => selectInRange(records.visits, (visit) => visit.startAt)),
  };
}
