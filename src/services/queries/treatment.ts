import { addDays, toInstantRange, type DateRange } from '../../domain/dates';
import type { Treatment } from '../../domain/doses/doses';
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
  const [medications, schedules, logs] = await Promise.all([
    store.readCollection('medication', profileId),
    store.readCollection('doseSchedule', profileId),
    store.readRange('doseLog', profileId, instants),
  ]);
  return { medications, schedules, logs };
}
