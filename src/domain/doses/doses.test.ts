import {
  createTimes,
  createTreatmentFixture,
  formatDue,
  infusionOptions,
  toDate,
  toTime,
  type TreatmentFixture,
} from '../../../test/support/doseFixtures';
import { answerDose, moveDose } from './doseLogs';
import { toWeekdayMask } from './schedules';

let fixture: TreatmentFixture;
beforeEach(() => {
  fixture = createTreatmentFixture();
});

test('an unanswered dose is pending until 2 hours have passed, and missed from then', () => {
  fixture.addMedicine('7/1 07:00');
  const statuses = ['7/1 09:59', '7/1 10:00'].map((time) => fixture.getDose(time, '7/1').status);
  expect(statuses).toEqual(['pending', 'missed']);
});

test('a dose id holds the medication id, local date and time of day', () => {
  const { id } = fixture.addMedicine('7/1 07:00');
  expect(fixture.getDose('7/1 07:00', '7/2').id).toBe(`${id}:2026-07-02:08:00`);
});

test('a medicine entered today with a start date in 2019 has no missed doses', () => {
  fixture.addMedicine('7/1 12:00', { startDate: '2019-04-01' });
  expect(fixture.listDoses('7/1 12:00', '1/1', '7/1')).toEqual([]);
});

test('a medicine that starts later has no dose before its start date', () => {
  fixture.addMedicine('7/1 07:00', { startDate: toDate('7/3') });
  expect(fixture.listDoses('7/1 07:00', '7/1', '7/3').map(formatDue)).toEqual(['7/3 8:00']);
});

test('every 14 days from 7/7 gives 7/7, 7/21, 8/4 and nothing earlier', () => {
  fixture.addMedicine('7/1 09:00', infusionOptions);
  const doses = fixture.listDoses('7/1 09:00', '6/1', '8/10');
  expect(doses.map(formatDue)).toEqual(['7/7 10:00', '7/21 10:00', '8/4 10:00']);
});

test('a late answer does not shift an every-other-day series', () => {
  const medication = fixture.addMedicine('7/31 07:00', {
    intervalDays: 2,
    firstDate: toDate('7/31'),
  });
  fixture.recordDose('7/31 11:00', medication);
  const doses = fixture.listDoses('7/31 11:00', '7/31', '8/2');
  expect(doses.map((dose) => [formatDue(dose), dose.status])).toEqual([
    ['7/31 8:00', 'taken'],
    ['8/2 8:00', 'pending'],
  ]);
});

test('chosen weekdays give doses on those days only', () => {
  fixture.addMedicine('7/1 07:00', { daysOfWeek: toWeekdayMask([0, 4]) });
  const doses = fixture.listDoses('7/1 07:00', '7/1', '7/7');
  expect(doses.map(formatDue)).toEqual(['7/2 8:00', '7/5 8:00']);
});

test('each time of day has its own amount', () => {
  const times = [...createTimes('08:00'), { timeOfDay: '20:00', dosePerTake: 2 }];
  fixture.addMedicine('7/1 07:00', { times });
  expect(fixture.listDoses('7/1 07:00', '7/1').map((dose) => dose.dosePerTake)).toEqual([1, 2]);
});

test('a moved dose is listed on its new date only', () => {
  fixture.addMedicine('7/1 09:00', infusionOptions);
  fixture.saveDrafts(moveDose(fixture.getDose('7/1 09:00', '7/7'), toTime('7/9 10:00')));
  expect(fixture.listDoses('7/1 09:00', '7/7')).toEqual([]);
  expect(fixture.listDoses('7/1 09:00', '7/9').map(formatDue)).toEqual(['7/9 10:00']);
});

test('a dose that was moved past the stop is not due', () => {
  const medication = fixture.addMedicine('7/1 09:00', infusionOptions);
  fixture.saveDrafts(moveDose(fixture.getDose('7/1 09:00', '7/7'), toTime('7/9 10:00')));
  fixture.stopMedicine('7/8 09:00', medication);
  expect(fixture.listDoses('7/10 09:00', '7/1', '7/31')).toEqual([]);
});

test('a dose taken after midnight counts on the day that it was due', () => {
  fixture.addMedicine('7/1 07:00', { times: createTimes('23:00') });
  const dose = fixture.getDose('7/2 00:30', '7/1');
  fixture.saveDrafts(answerDose(dose, { status: 'taken' }, toTime('7/2 00:30')));
  expect(fixture.getDose('7/2 00:30', '7/1').status).toBe('taken');
});

test('of two versions with the same activeFrom, only the greater id governs', () => {
  fixture.addMedicine('7/1 07:00');
  const { schedules } = fixture.getTreatment();
  fixture.saveDrafts(
    ...schedules.map((version) => ({ ...version, id: 'z', times: createTimes('09:00') })),
  );
  expect(fixture.listDoses('7/1 07:00', '7/1').map(formatDue)).toEqual(['7/1 9:00']);
});
