import type { VitalReading } from '../../domain/records';
import type { RecordReader } from '../storage/recordReader';

const fieldNames = ['systolic', 'pulse', 'temperatureC', 'weightKg'] as const;

/** A field that is never measured would otherwise cause a read of the whole history. */
const MAX_MONTH_COUNT = 12;

export type LatestVitals = Partial<Record<(typeof fieldNames)[number], VitalReading>>;

/** Returns the newest reading that has each field, from the last 12 months that hold readings. */
export async function readLatestVitals(
  store: RecordReader,
  profileId: string,
): Promise<LatestVitals> {
  const latest: LatestVitals = {};
  let cursor: string | undefined;
  for (let monthCount = 0; monthCount < MAX_MONTH_COUNT; monthCount++) {
    const { records, nextCursor } = await store.readPage('vitalReading', profileId, {
      minCount: 1,
      cursor,
    });
    for (const name of fieldNames)
      latest[name] ??= records.find((reading) => reading[name] !== undefined);
    if (nextCursor === undefined || fieldNames.every((name) => latest[name])) break;
    cursor = nextCursor;
  }
  return latest;
}
