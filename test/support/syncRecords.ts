import { sampleParent } from '../../dev/sampleData/sampleFamily';
import type { Draft, Meal, VitalReading } from '../../src/domain/records';
import type { RecordStore } from '../../src/services/storage/recordStore';

export const ALL_TIME = { start: '2000-01-01T00:00:00.000Z', end: '2100-01-01T00:00:00.000Z' };

export const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9]);

const timeSeriesFields = {
  profileId: sampleParent.id,
  partitionMonth: '2027-01',
  at: '2027-01-09T22:00:00.000Z',
};

export const createReading = (fields: Partial<VitalReading> = {}): Draft<VitalReading> => ({
  entityType: 'vitalReading',
  id: 'reading',
  ...timeSeriesFields,
  pulse: 60,
  ...fields,
});

export const createMeal = (fields: Partial<Meal> = {}): Draft<Meal> => ({
  entityType: 'meal',
  id: 'meal',
  ...timeSeriesFields,
  slot: 'breakfast',
  items: [],
  note: '朝ごはん',
  ...fields,
});

/** The server rejects text with a NUL character. */
export const createInvalidMeal = () => createMeal({ note: 'a\u0000b' });

export const readReadings = (store: RecordStore, profileId = sampleParent.id) =>
  store.readRange('vitalReading', profileId, ALL_TIME);
