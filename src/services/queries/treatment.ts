import { addDays, toInstantRange, type DateRange } from '../../domain/dates';
import type { Treatment } from '../../domain/doses/doses';
import type { Medication } from '../../domain/records';
import type { RecordReader } from '../storage/recordReader';

/** A log that was saved in another time zone can be up to 26 hours away from its local date. */
const TIME_ZONE_MARGIN_DAYS = 2;

/** Returns a profile's medicines and schedules, with the logs scheduled, moved or taken in `range`. */
export async function readTreatment(
  store: RecordReader,
  profileId: string,
  range: DateRange,
): Promise<Treatment> {
  const instants = toInstantRange({
    from: addDays(range.from, -TIME_ZONE_MARGIN_DAYS),
    to: addDays(range.to, TIME_ZONE_MARGIN_DAYS),
  });
  const [medicines, logs] = await Promise.all([
    readMedicines(store, profileId),
    store.readRange('doseLog', profileId, instants),
  ]);
  return { ...medicines, logs };
}

/** Reaches the infusion before a range, from which the first interval is counted. */
const INFUSION_LOOKBACK_DAYS = 45;

/** Returns the input of `getDoseStatistics` for `range`. */
export const readStatisticsTreatment = (store: RecordReader, profileId: string, range: DateRange) =>
  readTreatment(store, profileId, { ...range, from: addDays(range.from, -INFUSION_LOOKBACK_DAYS) });

/** Returns a profile's medicines and schedules without any log. */
export async function readMedicines(store: RecordReader, profileId: string) {
  const [medications, schedules] = await Promise.all([
    store.readCollection('medication', profileId),
    store.readCollection('doseSchedule', profileId),
  ]);
  return { medications, schedules };
}

export type Medicines = Awaited<ReturnType<typeof readMedicines>>;

const ALL_TIME = { start: '0001-01-01T00:00:00.000Z', end: '9999-01-01T00:00:00.000Z' };

/** Returns the schedules and logs of one medicine. It reads the whole history. */
export async function readMedicineRecords(store: RecordReader, { id, profileId }: Medication) {
  const schedules = await store.readCollection('doseSchedule', profileId);
  const logs = await store.readRange('doseLog', profileId, ALL_TIME);
  return [...schedules, ...logs].filter((record) => record.medicationId === id);
}
