import { sampleParent } from '../../dev/sampleData/sampleFamily';
import type { Visit } from '../../src/domain/records';
import { toInstantInJapan } from './fixtures';

/** The parent's planned consultation on 2027-01-19 at 10:00, with a reminder one day before. */
export const createVisit = (fields: Partial<Visit> = {}): Visit => ({
  entityType: 'visit',
  id: 'visit-1',
  profileId: sampleParent.id,
  updatedAt: '2027-01-01T00:00:00.000Z',
  deleted: false,
  facility: 'みどり野総合病院',
  department: '腎臓内科',
  startAt: toInstantInJapan('2027-01-19 10:00'),
  visitType: 'consultation',
  status: 'planned',
  reminderMinutesBefore: 1440,
  ...fields,
});
