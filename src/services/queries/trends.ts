import { toInstantRange, type DateRange } from '../../domain/dates';
import { getInfusionStatistics } from '../../domain/statistics/infusions';
import { getMealStatistics } from '../../domain/statistics/meals';
import { getSymptomStatistics } from '../../domain/statistics/symptoms';
import { getVitalStatistics } from '../../domain/statistics/vitals';
import { listSymptoms } from '../../domain/symptoms/symptomTypes';
import { toVitalInstantRange } from '../../domain/vitals';
import type { RecordReader } from '../storage/recordReader';
import { readTreatment } from './treatment';

export async function readSymptomTrends(store: RecordReader, profileId: string, range: DateRange) {
  const [entries, symptomTypes, treatment] = await Promise.all([
    store.readRange('symptomEntry', profileId, toInstantRange(range)),
    store.readAccountCollection('symptomType'),
    readTreatment(store, profileId, range),
  ]);
  return {
    ...getSymptomStatistics(entries, listSymptoms(symptomTypes), range),
    // The days come from the logs alone, so no scheduled doses are generated.
    infusionDates: getInfusionStatistics(treatment, [], range).dates,
  };
}

export type SymptomTrendData = Awaited<ReturnType<typeof readSymptomTrends>>;

export async function readVitalTrends(store: RecordReader, profileId: string, range: DateRange) {
  const readings = await store.readRange('vitalReading', profileId, toVitalInstantRange(range));
  return getVitalStatistics(readings, range);
}

export async function readMealTrends(store: RecordReader, profileId: string, range: DateRange) {
  return getMealStatistics(await store.readRange('meal', profileId, toInstantRange(range)), range);
}
