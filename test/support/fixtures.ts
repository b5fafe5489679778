import { sampleParent } from '../../dev/sampleData/sampleFamily';
import type { DiaryNote, SymptomEntry, VitalReading } from '../../src/domain/records';

/** `localTime` is `YYYY-MM-DD HH:mm` in Japan. */
export const toInstantInJapan = (localTime: string) =>
  new Date(`${localTime.replace(' ', 'T')}+09:00`).toISOString();

let recordCount = 0;

function createBase(instant: string) {
  const id = `record-${++recordCount}`;
  return {
    id,
    profileId: sampleParent.id,
    partitionMonth: instant.slice(0, 7),
    updatedAt: instant,
    deleted: false as const,
  };
}

export function createEntry(
  localTime: string,
  severities: Record<string, number>,
  fields: Partial<SymptomEntry> = {},
): SymptomEntry {
  const occurredAt = toInstantInJapan(localTime);
  const items = Object.entries(severities).map(([symptomTypeId, severity]) => ({
    symptomTypeId,
    severity,
  }));
  return { entityType: 'symptomEntry', ...createBase(occurredAt), occurredAt, items, ...fields };
}

export function createReading(localTime: string, fields: Partial<VitalReading>): VitalReading {
  const at = toInstantInJapan(localTime);
  return { entityType: 'vitalReading', ...createBase(at), at, ...fields };
}

export function createDiaryNote(localTime: string, fields: Partial<DiaryNote>): DiaryNote {
  const at = toInstantInJapan(localTime);
  return {
    entityType: 'diaryNote',
    ...createBase(at),
    at,
    category: 'general',
    text: '',
    ...fields,
  };
}
