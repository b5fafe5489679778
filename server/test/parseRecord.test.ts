import { describe, expect, test } from 'vitest';
import { parseRecord } from '../src/records/parseRecord.js';
import {
  createTombstone,
  diaryNote,
  LATER,
  meal,
  profile,
  recordOfEachType,
  report,
  symptomEntry,
  symptomType,
  visit,
  vitalReading,
} from './support/records.js';

function getCause(input: unknown) {
  const result = parseRecord(input);
  return 'cause' in result ? result.cause : undefined;
}

describe('accepts', () => {
  test.for(recordOfEachType)('a $entityType', (record) => {
    expect(parseRecord(record)).toEqual({ record });
  });

  test.for(recordOfEachType)('the tombstone of a $entityType', (record) => {
    expect(parseRecord(createTombstone(record))).toEqual({ record: createTombstone(record) });
  });

  test.for([
    [
      'the lowest vitals',
      { ...vitalReading, systolic: 50, diastolic: 30, pulse: 30, temperatureC: 34, weightKg: 2 },
    ],
    [
      'the highest vitals',
      {
        ...vitalReading,
        systolic: 260,
        diastolic: 160,
        pulse: 220,
        temperatureC: 42.5,
        weightKg: 300,
      },
    ],
    [
      'a weight alone',
      { ...vitalReading, systolic: undefined, diastolic: undefined, weightKg: 52.4 },
    ],
    ['a symptom-free entry', { ...symptomEntry, items: [], symptomFree: true }],
    ['a text-only entry', { ...symptomEntry, items: [], note: 'だるい' }],
    ['a name of 30 supplementary characters', { ...profile, displayName: '𠮷'.repeat(30) }],
    ['a report of 1 day', { ...report, from: '2027-01-09' }],
    ['a report of 180 days', { ...report, to: '2027-06-29' }],
  ] as const)('%s', ([, record]) => {
    expect(parseRecord(record)).toEqual({ record });
  });
});

describe('normalizes', () => {
  test('omitted items to an empty list', () => {
    const entry = { ...symptomEntry, symptomFree: true };
    expect(parseRecord({ ...entry, items: undefined })).toEqual({
      record: { ...entry, items: [] },
    });
  });

  test('null in an optional field to an omitted field', () => {
    expect(parseRecord({ ...vitalReading, pulse: null })).toStrictEqual({ record: vitalReading });
  });

  test('null in a field of an item to an omitted field', () => {
    expect(parseRecord({ ...meal, items: [{ ...meal.items[0], saltG: null }] })).toStrictEqual({
      record: meal,
    });
  });

  test.for(['syncState', 'photoPath', 'filePath', 'calendarEventId', 'accountId', 'unknownField'])(
    'a record by dropping %s',
    (field) => {
      expect(parseRecord({ ...visit, [field]: 'value' })).toStrictEqual({ record: visit });
    },
  );

  test('a deleted record to its tombstone', () => {
    expect(parseRecord({ ...diaryNote, deleted: true, updatedAt: LATER })).toEqual({
      record: createTombstone(diaryNote),
    });
  });

  test('a tombstone by dropping the locator fields that its type lacks', () => {
    const tombstone = createTombstone(symptomType);
    expect(parseRecord({ ...tombstone, profileId: 'parent', partitionMonth: '2027-01' })).toEqual({
      record: tombstone,
    });
  });

  test.for([
    ['2027-01-09T09:00:00Z', '2027-01-09T09:00:00.000Z'],
    ['2027-01-09T09:00:00.5Z', '2027-01-09T09:00:00.500Z'],
    ['2027-01-09T09:00:00.123456Z', '2027-01-09T09:00:00.123Z'],
  ])('the instant %s to %s', ([at, expected]) => {
    expect(parseRecord({ ...diaryNote, at })).toEqual({ record: { ...diaryNote, at: expected } });
  });
});

describe('rejects', () => {
  test.for([
    ['systolic', 49],
    ['systolic', 261],
    ['systolic', 120.5],
    ['diastolic', 29],
    ['diastolic', 161],
    ['pulse', 29],
    ['pulse', 221],
    ['pulse', '60'],
    ['temperatureC', 33.9],
    ['temperatureC', 42.6],
    ['weightKg', 1.9],
    ['weightKg', 300.1],
  ] as const)('%s %j', ([field, value]) => {
    expect(getCause({ ...vitalReading, [field]: value })).toContain(`${field}:`);
  });

  test.for([
    ['null', null, 'expected an object'],
    ['an array', [], 'expected an object'],
    ['an unknown entity type', { ...profile, entityType: 'invoice' }, 'entityType:'],
    [
      'a tombstone of an unknown entity type',
      { ...createTombstone(profile), entityType: 'invoice' },
      'entityType:',
    ],
    ['an empty id', { ...profile, id: '' }, 'id:'],
    ['null in a required field', { ...profile, displayName: null }, 'displayName:'],
    ['a name of 31 characters', { ...profile, displayName: 'あ'.repeat(31) }, 'at most 30'],
    ['a note of 1,001 characters', { ...symptomEntry, note: 'あ'.repeat(1001) }, 'at most 1000'],
    ['a date that does not exist', { ...diaryNote, at: '2027-02-30T00:00:00.000Z' }, 'at:'],
    ['an instant without a time zone', { ...diaryNote, at: '2027-01-09T09:00:00' }, 'at:'],
    ['one pressure alone', { ...vitalReading, diastolic: undefined }, 'together'],
    ['equal pressures', { ...vitalReading, systolic: 80 }, 'greater than diastolic'],
    [
      'a reading without a vital',
      { ...vitalReading, systolic: null, diastolic: null },
      'at least one',
    ],
    [
      'severity 11',
      { ...symptomEntry, items: [{ symptomTypeId: 'edema', severity: 11 }] },
      'items.0.severity:',
    ],
    ['mood 0', { ...symptomEntry, mood: 0 }, 'mood:'],
    [
      'an entry with only a blank note',
      { ...symptomEntry, items: [], note: '　' },
      'at least one item',
    ],
    ['multiplier 10.1', { ...meal, items: [{ label: 'パン', multiplier: 10.1 }] }, 'multiplier:'],
    ['500 items', { ...meal, items: Array(500).fill(meal.items[0]) }, 'items:'],
    ['a report of 181 days', { ...report, to: '2027-06-30' }, '180 days'],
    ['a report that ends before it starts', { ...report, to: '2026-12-31' }, '180 days'],
    [
      'a tombstone without profileId',
      { ...createTombstone(visit), profileId: undefined },
      'profileId:',
    ],
    [
      'a tombstone without partitionMonth',
      { ...createTombstone(meal), partitionMonth: undefined },
      'partitionMonth:',
    ],
    ['NUL in a text', { ...diaryNote, text: 'a\0b' }, 'NUL'],
    ['NUL in an id', { ...diaryNote, id: 'a\0b' }, 'NUL'],
    ['NUL in an item', { ...meal, items: [{ label: '\0', multiplier: 1 }] }, 'NUL'],
    ['an unpaired surrogate in a text', { ...diaryNote, text: 'a\ud83d' }, 'surrogate'],
    [
      "an unpaired surrogate in a tombstone's id",
      { ...createTombstone(meal), id: '\udc00' },
      'surrogate',
    ],
  ] as const)('%s', ([, input, cause]) => {
    expect(getCause(input)).toContain(cause);
  });
});
