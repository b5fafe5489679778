import type { RecordLocator } from '../../src/records/locator.js';

export const EARLIER = '2027-01-09T08:00:00.000Z';
const INITIAL = '2027-01-09T09:00:00.000Z';
export const LATER = '2027-01-09T10:00:00.000Z';

const accountFields = { updatedAt: INITIAL, deleted: false };
const profileFields = { ...accountFields, profileId: 'parent' };
const timeSeriesFields = { ...profileFields, partitionMonth: '2027-01' };

export const profile = {
  entityType: 'profile',
  id: 'parent',
  ...accountFields,
  displayName: 'さくら',
  relation: 'self',
  diagnosed: 'yes',
  createdAt: INITIAL,
} as const;

export const symptomType = {
  entityType: 'symptomType',
  id: 'symptom-type-1',
  ...accountFields,
  code: 'symptom-type-1',
  labelJa: '肩こり',
  builtIn: false,
} as const;

export const symptomEntry = {
  entityType: 'symptomEntry',
  id: 'symptom-entry-1',
  ...timeSeriesFields,
  occurredAt: INITIAL,
  items: [{ symptomTypeId: 'headache', severity: 6 }],
  mood: 2,
} as const;

export const diaryNote = {
  entityType: 'diaryNote',
  id: 'diary-note-1',
  ...timeSeriesFields,
  at: INITIAL,
  category: 'general',
  text: '散歩をした',
} as const;

const medication = {
  entityType: 'medication',
  id: 'medication-1',
  ...profileFields,
  name: 'カルバマゼピン錠',
  dosePerTake: 0.5,
  unit: '錠',
  route: 'oral',
  source: 'manual',
  otc: false,
  startDate: '2027-01-01',
  alarmOn: true,
} as const;

const doseSchedule = {
  entityType: 'doseSchedule',
  id: 'dose-schedule-1',
  ...profileFields,
  medicationId: 'medication-1',
  times: [{ timeOfDay: '08:00', dosePerTake: 0.5 }],
  anchorDate: '2027-01-01',
  activeFrom: INITIAL,
} as const;

const doseLog = {
  entityType: 'doseLog',
  id: 'medication-1:2027-01-09:08:00',
  ...timeSeriesFields,
  medicationId: 'medication-1',
  status: 'taken',
  scheduledAt: INITIAL,
  takenAt: INITIAL,
} as const;

export const meal = {
  entityType: 'meal',
  id: 'meal-1',
  ...timeSeriesFields,
  at: INITIAL,
  slot: 'lunch',
  photoRemoteKey: 'photo-1',
  items: [{ label: 'ごはん', multiplier: 1.5, kcal: 234 }],
} as const;

export const visit = {
  entityType: 'visit',
  id: 'visit-1',
  ...profileFields,
  facility: '中央病院',
  startAt: INITIAL,
  visitType: 'infusion',
  status: 'planned',
} as const;

export const vitalReading = {
  entityType: 'vitalReading',
  id: 'vital-reading-1',
  ...timeSeriesFields,
  at: INITIAL,
  systolic: 126,
  diastolic: 80,
} as const;

export const report = {
  entityType: 'report',
  id: 'report-1',
  ...profileFields,
  from: '2027-01-01',
  to: '2027-01-09',
  sections: ['symptoms'],
  createdAt: INITIAL,
} as const;

export const recordOfEachType = [
  profile,
  symptomType,
  symptomEntry,
  diaryNote,
  medication,
  doseSchedule,
  doseLog,
  meal,
  visit,
  vitalReading,
  report,
];

export const createTombstone = (
  { entityType, id, profileId, partitionMonth }: RecordLocator,
  updatedAt = LATER,
) => ({ entityType, id, profileId, partitionMonth, updatedAt, deleted: true });

export const createReadings = (count: number, idPrefix = 'reading') =>
  Array.from({ length: count }, (_, index) => ({ ...vitalReading, id: `${idPrefix}-${index}` }));

/** A JPEG signature followed by `fillByte`. */
export function createJpeg(byteCount = 64, fillByte = 0) {
  const content = Buffer.alloc(byteCount, fillByte);
  content.set([0xff, 0xd8, 0xff, 0xe0]);
  return content;
}
