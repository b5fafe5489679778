import { getRecordTimes, type Draft, type Profile } from '../../src/domain/records';
import { createDiarySamples } from './diary';
import { createMealSamples } from './meals';
import { createMedicineSamples } from './medicines';
import { CHILD_ID, createSamplePeriod, PARENT_ID } from './samplePeriod';
import { createVisitSamples } from './visits';

export const sampleParent: Draft<Profile> = {
  entityType: 'profile',
  id: PARENT_ID,
  displayName: 'さくら',
  birthYear: 1981,
  sex: 'female',
  relation: 'self',
  diagnosed: 'yes',
  createdAt: '2016-01-01T00:00:00.000Z',
};

export const sampleChild: Draft<Profile> = {
  entityType: 'profile',
  id: CHILD_ID,
  displayName: 'はると',
  birthYear: 2015,
  sex: 'male',
  relation: 'child',
  diagnosed: 'yes',
  createdAt: '2016-01-02T00:00:00.000Z',
};

/** A fictional parent on fortnightly infusions and her child, with records that end at `now`. */
export function createSampleFamily(now: Date, dayCount = 183): Draft[] {
  const period = createSamplePeriod(now, dayCount);
  const nowInstant = now.toISOString();
  const records = [
    createDiarySamples,
    createMedicineSamples,
    createMealSamples,
    createVisitSamples,
  ].flatMap((createSamples) => createSamples(period));
  return [
    sampleParent,
    sampleChild,
    ...records.filter((record) => getRecordTimes(record).every((time) => time <= nowInstant)),
  ];
}
