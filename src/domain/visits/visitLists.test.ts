import { toInstantInJapan } from '../../../test/support/fixtures';
import { createVisit } from '../../../test/support/visitFixtures';
import type { Visit } from '../records';
import {
  findHomeVisits,
  partitionVisits,
  suggestDepartments,
  suggestFacilities,
} from './visitLists';

const now = new Date('2027-01-10T11:00');
const createVisitAt = (localTime: string, fields?: Partial<Visit>) =>
  createVisit({ id: localTime, startAt: toInstantInJapan(localTime), ...fields });

test('upcoming visits are soonest first', () => {
  const [later, sooner] = [createVisitAt('2027-02-01 10:00'), createVisitAt('2027-01-19 10:00')];
  expect(partitionVisits([later, sooner], now).upcoming).toEqual([sooner, later]);
});

test('a planned visit whose time has passed is overdue, and in no other list', () => {
  const visit = createVisitAt('2027-01-10 10:00');
  expect(partitionVisits([visit], now)).toEqual({ upcoming: [], overdue: [visit], past: [] });
});

test('done and cancelled visits are past, newest first', () => {
  const done = createVisitAt('2026-12-12 10:00', { status: 'done' });
  const cancelled = createVisitAt('2027-01-19 10:00', { status: 'cancelled' });
  expect(partitionVisits([done, cancelled], now).past).toEqual([cancelled, done]);
});

test("Home keeps today's visit as the next one, also when its UTC date is yesterday", () => {
  const visit = createVisitAt('2027-01-10 08:30');
  expect(findHomeVisits([visit, createVisit()], '2027-01-10')).toEqual({ next: visit });
});

test('Home shows the latest planned visit of an earlier day as overdue', () => {
  const visits = [createVisitAt('2027-01-09 10:00'), createVisitAt('2026-12-01 10:00')];
  expect(findHomeVisits(visits, '2027-01-10')).toEqual({ lastOverdue: visits[0] });
});

describe('suggestions', () => {
  const visits = [
    createVisitAt('2026-10-01 10:00', { facility: 'みどり野総合病院', department: '腎臓内科' }),
    createVisitAt('2026-11-01 10:00', { facility: 'みどり野総合病院', department: '' }),
    createVisitAt('2026-12-01 10:00', { facility: 'あおばクリニック', department: '眼科' }),
  ];

  test('each facility is suggested once, latest first', () => {
    expect(suggestFacilities(visits, '')).toEqual(['あおばクリニック', 'みどり野総合病院']);
  });

  test.each(['クリニック', 'くりにっく', ' ｸﾘﾆｯｸ '])('"%s" narrows the facilities', (text) => {
    expect(suggestFacilities(visits, text)).toEqual(['あおばクリニック']);
  });

  test('nothing is suggested once the text is a known facility', () => {
    expect(suggestFacilities(visits, 'みどり野総合病院')).toEqual([]);
  });

  test("the chosen facility's departments come first", () => {
    expect(suggestDepartments(visits, 'みどり野総合病院', '')).toEqual(['腎臓内科', '眼科']);
  });
});
