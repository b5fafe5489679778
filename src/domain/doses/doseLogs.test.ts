import {
  createTimes,
  createTreatmentFixture,
  infusionOptions,
  toDate,
  toTime,
  type TreatmentFixture,
} from '../../../test/support/doseFixtures';
import type { DoseLog } from '../records';
import { clearLog, editLog, parseDoseInput } from './doseInput';
import {
  answerDose,
  findNearestDose,
  getDefaultTakenTime,
  isLogEditable,
  moveDose,
} from './doseLogs';

let fixture: TreatmentFixture;
beforeEach(() => {
  fixture = createTreatmentFixture();
});

const getLog = () => fixture.getTreatment().logs[0] as DoseLog;

describe('recordDose', () => {
  test('an infusion given on 7/19 answers the occurrence of 7/21', () => {
    const medication = fixture.addMedicine('7/10 09:00', infusionOptions);
    fixture.recordDose('7/19 10:00', medication);
    expect(fixture.listDoses('7/22 09:00', '7/10', '7/31')).toMatchObject([
      { scheduledDate: toDate('7/21'), date: toDate('7/19'), status: 'taken' },
    ]);
  });

  test('a second dose of a daily medicine does not answer the next day', () => {
    const medication = fixture.addMedicine('7/1 07:00');
    fixture.recordDose('7/1 08:00', medication);
    fixture.recordDose('7/1 22:00', medication);
    expect(fixture.getDose('7/1 22:00', '7/2').status).toBe('pending');
  });

  test('a dose after midnight answers the evening before', () => {
    const medication = fixture.addMedicine('7/1 07:00', { times: createTimes('20:00') });
    const time = toTime('7/2 00:30');
    expect(findNearestDose(fixture.getTreatment(), medication, time, time)?.date).toBe(
      toDate('7/1'),
    );
  });

  test('an as-needed dose has no scheduled time', () => {
    fixture.recordDose('7/1 15:00', fixture.addMedicine('7/1 07:00', { times: [] }));
    expect(getLog().scheduledAt).toBeUndefined();
  });
});

test('a scheduled log is partitioned by its local date, not by the UTC month', () => {
  fixture.recordDose('8/1 08:00', fixture.addMedicine('8/1 07:00'));
  expect(getLog()).toMatchObject({
    partitionMonth: '2026-08',
    scheduledAt: '2026-07-31T23:00:00.000Z',
  });
});

test('a skipped dose has no takenAt', () => {
  fixture.addMedicine('7/1 07:00');
  const log = answerDose(
    fixture.getDose('7/1 08:00', '7/1'),
    { status: 'skipped' },
    toTime('7/1 08:00'),
  );
  expect(log.takenAt).toBeUndefined();
});

test.each([
  ['7/1 11:00', '7/1 11:00'],
  ['7/3 11:00', '7/1 08:00'],
])('at %s, the missed dose of 7/1 defaults to %s', (time, expectedTime) => {
  fixture.addMedicine('7/1 07:00');
  expect(getDefaultTakenTime(fixture.getDose(time, '7/1'), toTime(time))).toEqual(
    toTime(expectedTime),
  );
});

test('an answer is editable for 24 hours', () => {
  fixture.recordDose('7/1 08:00', fixture.addMedicine('7/1 07:00'));
  const results = ['7/2 07:59', '7/2 08:00'].map((time) => isLogEditable(getLog(), toTime(time)));
  expect(results).toEqual([true, false]);
});

test('an edit does not extend the 24 hours', () => {
  fixture.recordDose('7/1 08:00', fixture.addMedicine('7/1 07:00'));
  fixture.saveDrafts(editLog(getLog(), { status: 'skipped' }));
  expect(getLog().actedAt).toBe(toTime('7/1 08:00').toISOString());
});

test('clearing the answer of a moved dose keeps it on its new date', () => {
  const medication = fixture.addMedicine('7/1 09:00', infusionOptions);
  fixture.saveDrafts(moveDose(fixture.getDose('7/1 09:00', '7/7'), toTime('7/9 10:00')));
  fixture.recordDose('7/9 10:00', medication);
  fixture.applyChanges(clearLog(getLog()));
  expect(fixture.getDose('7/9 10:30', '7/9').status).toBe('pending');
});

test('a future time is rejected', () => {
  const input = { status: 'taken', takenAt: toTime('7/2'), dosePerTake: '1', note: '' } as const;
  expect(parseDoseInput(input, toTime('7/1')).errors).toEqual({
    takenAt: '未来の日時は記録できません',
  });
});
