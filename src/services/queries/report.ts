import { toInstantRange, type DateRange } from '../../domain/dates';
import type { Profile } from '../../domain/records';
import { getPreviousRange } from '../../domain/reportOptions';
import { toVitalInstantRange } from '../../domain/vitals';
import type { ReportRecords } from '../../report/reportData';
import type { RecordReader } from '../storage/recordReader';
import { readStatisticsTreatment } from './treatment';

export async function readReportRecords(
  store: RecordReader,
  profile: Profile,
  { from, to }: DateRange,
): Promise<ReportRecords> {
  const range = { from, to };
  const instants = toInstantRange(range);
  const [symptomTypes, symptomEntries, diaryNotes, vitalReadings, treatment, meals, visits] =
    await Promise.all([
      store.readAccountCollection('symptomType'),
      store.readRange(
        'symptomEntry',
        profile.id,
        toInstantRange({ from: getPreviousRange(range).from, to }),
      ),
      store.readRange('diaryNote', profile.id, instants),
      store.readRange('vitalReading', profile.id, toVitalInstantRange(range)),
      readStatisticsTreatment(store, profile.id, range),
      store.readRange('meal', profile.id, instants),
      store.readCollection('visit', profile.id),
    ]);
  return {
    profile,
    symptomTypes,
    symptomEntries,
    diaryNotes,
    vitalReadings,
    treatment,
    meals,
    visits,
  };
}
