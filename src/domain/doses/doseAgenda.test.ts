import {
  createTimes,
  createTreatmentFixture,
  formatDue,
  infusionOptions,
  toDate,
  toRange,
  toTime,
  type TreatmentFixture,
} from '../../../test/support/doseFixtures';
import { listDoseGroups, listNextSession } from './doseAgenda';
import { getHistoryRange, listDoseHistory } from './doseHistory';

let fixture: TreatmentFixture;
beforeEach(() => {
  fixture = createTreatmentFixture();
});

const listGroups = (time: string, date: string) =>
  listDoseGroups(fixture.getTreatment(), toDate(date), toTime(time));

const describeGroups = (time: string, date: string) =>
  listGroups(time, date).map((group) => `${group.kind} ${formatDue(group)}`);

test("today's doses are grouped as missed, next and later", () => {
  fixture.addMedicine('7/1 06:00', { times: createTimes('08:00', '12:00', '20:00') });
  expect(describeGroups('7/1 11:00', '7/1')).toEqual([
    'missed 7/1 8:00',
    'next 7/1 12:00',
    'later 7/1 20:00',
  ]);
});

test('with nothing left today, the next dose is on a later day', () => {
  fixture.addMedicine('7/1 06:00', infusionOptions);
  expect(describeGroups('7/1 11:00', '7/1')).toEqual(['next 7/7 10:00']);
});

test('a dose from late last night stays the next dose while it is pending', () => {
  fixture.addMedicine('7/1 06:00', { times: createTimes('23:30') });
  expect(describeGroups('7/2 00:30', '7/2')[0]).toBe('next 7/1 23:30');
});

test('a past day lists only its own unanswered doses', () => {
  fixture.addMedicine('7/1 06:00');
  expect(describeGroups('7/5 06:00', '7/2')).toEqual(['missed 7/2 8:00']);
});

test('one tap is offered from 4 hours before a dose', () => {
  fixture.addMedicine('7/1 06:00', { times: createTimes('12:00') });
  const results = ['7/1 07:59', '7/1 08:00'].map(
    (time) => listGroups(time, '7/1')[0]?.isAnswerable,
  );
  expect(results).toEqual([false, true]);
});

test('the next session of an infusion includes the other vial size', () => {
  const medication = fixture.addMedicine('7/1 06:00', infusionOptions);
  fixture.addMedicine('7/1 06:00', { ...infusionOptions, name: 'ファブラザイム点滴静注用5mg' });
  expect(listNextSession(fixture.getTreatment(), medication, toTime('7/1 07:00'))).toHaveLength(2);
});

test('history lists taken, extra and missed doses, newest first', () => {
  const medication = fixture.addMedicine('7/1 06:00');
  fixture.recordDose('7/2 08:10', medication);
  fixture.recordDose('7/2 15:00', medication);
  const items = listDoseHistory(
    fixture.getTreatment(),
    medication,
    toRange('7/1', '7/3'),
    toTime('7/3 07:00'),
  );
  expect(items.map(({ at, status }) => `${formatDue({ dueAt: at })} ${status}`)).toEqual([
    '7/2 15:00 taken',
    '7/2 8:10 taken',
    '7/1 8:00 missed',
  ]);
});

test('history pages are adjacent', () => {
  fixture.addMedicine('7/1 06:00');
  const [regimen] = fixture.getTreatment().schedules;
  const pages = [0, 1].map((pageIndex) => getHistoryRange(regimen, toDate('7/14'), pageIndex));
  expect(pages).toEqual([toRange('7/8', '7/14'), toRange('7/1', '7/7')]);
});
