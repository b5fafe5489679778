import type { components } from '../types/api';

type Schemas = components['schemas'];

export type SyncRecord = Schemas['SyncRecord'];
export type Tombstone = Schemas['Tombstone'];
export type LiveRecord = Exclude<SyncRecord, Tombstone>;
export type EntityType = LiveRecord['entityType'];
export type RecordOf<Type extends EntityType> = Extract<LiveRecord, { entityType: Type }>;

export type Profile = RecordOf<'profile'>;
export type SymptomType = RecordOf<'symptomType'>;
export type SymptomEntry = RecordOf<'symptomEntry'>;
export type DiaryNote = RecordOf<'diaryNote'>;
export type Medication = RecordOf<'medication'>;
export type DoseSchedule = RecordOf<'doseSchedule'>;
export type DoseLog = RecordOf<'doseLog'>;
export type Meal = RecordOf<'meal'>;
export type Visit = RecordOf<'visit'>;
export type VitalReading = RecordOf<'vitalReading'>;
export type Report = RecordOf<'report'>;

export const timeSeriesTypes = [
  'symptomEntry',
  'diaryNote',
  'doseLog',
  'meal',
  'vitalReading',
] as const;
export const profileCollectionTypes = ['medication', 'doseSchedule', 'visit', 'report'] as const;

export type TimeSeriesType = (typeof timeSeriesTypes)[number];
export type ProfileCollectionType = (typeof profileCollectionTypes)[number];
export type AccountCollectionType = 'profile' | 'symptomType';

/** The immutable fields that identify a record and its storage key. */
export type RecordLocator = Pick<Tombstone, 'entityType' | 'id' | 'profileId' | 'partitionMonth'>;

/** A record to save. The store sets `updatedAt`, and `partitionMonth` when it is absent. */
export type Draft<Type extends LiveRecord = LiveRecord> = Type extends unknown
  ? Omit<Type, 'updatedAt' | 'deleted' | 'partitionMonth'> & { partitionMonth?: string }
  : never;

/** The fields of a record that its form edits. */
export type Content<Type extends LiveRecord> = Omit<
  Type,
  keyof RecordLocator | 'updatedAt' | 'deleted'
>;

/**
 * Returns the instants at which range queries find a time-series record, and `[]` for any other
 * record. The first instant determines `partitionMonth`.
 */
export function getRecordTimes(record: Draft): string[] {
  switch (record.entityType) {
    case 'symptomEntry':
      return [record.occurredAt];
    case 'diaryNote':
    case 'meal':
    case 'vitalReading':
      return [record.at];
    case 'doseLog': {
      const times = [record.scheduledAt, record.rescheduledAt, record.takenAt].filter(
        (time) => time !== undefined,
      );
      return times.length === 0 && record.actedAt ? [record.actedAt] : times;
    }
    default:
      return [];
  }
}

/** Returns the `YYYY-MM` UTC month of an ISO 8601 instant. */
export const getUtcMonth = (instant: string) => instant.slice(0, 7);

export function getPartitionMonth(draft: Draft): string | undefined {
  const [firstTime] = getRecordTimes(draft);
  return draft.partitionMonth ?? (firstTime && getUtcMonth(firstTime));
}

export function createTombstone(locator: RecordLocator, updatedAt: string): Tombstone {
  const { entityType, id, profileId, partitionMonth } = locator;
  return { entityType, id, profileId, partitionMonth, updatedAt, deleted: true };
}

/** Returns the later of `now` and `previous` plus 1 ms, so that an edit wins on a slow clock. */
export function getNextUpdatedAt(previous: string | undefined, now: Date): string {
  const earliest = previous === undefined ? 0 : Date.parse(previous) + 1;
  return new Date(Math.max(now.getTime(), earliest)).toISOString();
}
