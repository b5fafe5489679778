import { sortBy } from '../../domain/collections';
import { toInstantRange, toLocalDate, type DateRange, type LocalDate } from '../../domain/dates';
import type {
  DiaryNote,
  DoseLog,
  Meal,
  SymptomEntry,
  Visit,
  VitalReading,
} from '../../domain/records';
import { listSymptoms } from '../../domain/symptoms/symptomTypes';
import type { RecordReader } from '../storage/recordReader';

export interface TimelineItem {
  at: string;
  date: LocalDate;
  record: SymptomEntry | DiaryNote | VitalReading | Meal | DoseLog | Visit;
}

/** Returns what a profile recorded in `range`, newest first, with the names needed to show it. */
export async function readTimeline(store: RecordReader, profileId: string, range: DateRange) {
  const instants = toInstantRange(range);
  const [entries, notes, readings, meals, doseLogs, visits, medications, symptomTypes] =
    await Promise.all([
      store.readRange('symptomEntry', profileId, instants),
      store.readRange('diaryNote', profileId, instants),
      store.readRange('vitalReading', profileId, instants),
      store.readRange('meal', profileId, instants),
      store.readRange('doseLog', profileId, instants),
      store.readCollection('visit', profileId),
      store.readCollection('medication', profileId),
      store.readAccountCollection('symptomType'),
    ]);

  const items: TimelineItem[] = [];
  function addItem(record: TimelineItem['record'], at: string | undefined) {
    if (at !== undefined && at >= instants.start && at < instants.end)
      items.push({ record, at, date: toLocalDate(at) });
  }
  const medicationsById = new Map(medications.map((medication) => [medication.id, medication]));
  for (const entry of entries) addItem(entry, entry.occurredAt);
  for (const record of [...notes, ...readings, ...meals]) addItem(record, record.at);
  for (const visit of visits) if (visit.status === 'done') addItem(visit, visit.startAt);
  for (const log of doseLogs.filter(({ medicationId }) => medicationsById.has(medicationId))) {
    if (log.status === 'taken') addItem(log, log.takenAt ?? log.scheduledAt);
    if (log.status === 'skipped') addItem(log, log.rescheduledAt ?? log.scheduledAt);
  }

  const isInfusion = ({ record }: TimelineItem) =>
    record.entityType === 'doseLog' &&
    record.status === 'taken' &&
    medicationsById.get(record.medicationId)?.route === 'infusion';

  return {
    items: sortBy(items, (item) => item.at).reverse(),
    recordedDates: new Set(items.map((item) => item.date)),
    mealDates: new Set(meals.map((meal) => toLocalDate(meal.at))),
    infusionDates: new Set(items.filter(isInfusion).map((item) => item.date)),
    symptoms: listSymptoms(symptomTypes),
    medicationsById,
  };
}

export type Timeline = Awaited<ReturnType<typeof readTimeline>>;
