import {
  createTimes,
  createTreatmentFixture,
  infusionOptions,
  toDate,
  toRange,
  toTime,
  type TreatmentFixture,
} from '../../../test/support/doseFixtures';
import { answerDose } from '../doses/doseLogs';
import { editMedication } from '../medicines/medicineInput';
import type { Regimen } from '../medicines/regimen';
import type { Medication } from '../records';
import { getDoseStatistics } from './doses';

let fixture: TreatmentFixture;
beforeEach(() => {
  fixture = createTreatmentFixture();
});

const getStatistics = (time: string, from: string, to: string) =>
  getDoseStatistics(fixture.getTreatment(), toRange(from, to), toTime(time));

function skipDose(date: string) {
  fixture.saveDrafts(answerDose(fixture.getDose(date, date), { status: 'skipped' }, toTime(date)));
}

describe('scheduled doses', () => {
  beforeEach(() => {
    fixture.recordDose('7/1 08:00', fixture.addMedicine('7/1 06:00'));
    skipDose('7/2');
  });

  test('taken, skipped and missed add up to the doses that are no longer pending', () => {
    const { counts } = getStatistics('7/4 09:00', '7/1', '7/7');
    expect(counts).toEqual({ taken: 1, skipped: 1, missed: 1, total: 3 });
  });

  test('every day of the range has its counts', () => {
    const { days } = getStatistics('7/4 09:00', '7/1', '7/4');
    expect(days.map((day) => day.counts.total)).toEqual([1, 1, 1, 0]);
  });

  test('an extra dose of a scheduled medicine is not an as-needed dose', () => {
    fixture.recordDose('7/1 15:00', fixture.getDose('7/1', '7/1').medication);
    const { medicines } = getStatistics('7/4 09:00', '7/1', '7/4');
    expect(medicines).toMatchObject([{ extraCount: 1, asNeeded: { doseCount: 0 } }]);
  });
});

test('an as-needed painkiller twice in one day is 2 doses on 1 day, and is never missed', () => {
  const medication = fixture.addMedicine('7/1 06:00', { times: [] });
  fixture.recordDose('7/2 10:00', medication);
  fixture.recordDose('7/2 18:00', medication);
  expect(getStatistics('7/7 12:00', '7/1', '7/7')).toMatchObject({
    asNeeded: { doseCount: 2, dates: [toDate('7/2')] },
    counts: { total: 0 },
  });
});

test('a medicine that stopped before the range is omitted', () => {
  fixture.stopMedicine('7/2 12:00', fixture.addMedicine('7/1 06:00'));
  expect(getStatistics('7/20 12:00', '7/10', '7/20').medicines).toEqual([]);
});

describe('infusions', () => {
  test.each(['7/19', '7/31'])(
    'the 7/21 infusion given on 7/19 is 1 of 1 received on %s',
    (date) => {
      fixture.recordDose('7/19 10:00', fixture.addMedicine('7/10 09:00', infusionOptions));
      expect(getStatistics(`${date} 20:00`, '7/10', date).infusions).toMatchObject({
        receivedCount: 1,
        plannedCount: 1,
        items: [{ plannedDate: toDate('7/21'), actualDate: toDate('7/19') }],
      });
    },
  );

  test('two vial sizes on one day are one infusion', () => {
    for (const name of ['ファブラザイム35mg', 'ファブラザイム5mg']) {
      fixture.recordDose(
        '7/7 10:00',
        fixture.addMedicine('7/1 09:00', { ...infusionOptions, name }),
      );
    }
    expect(getStatistics('7/8', '7/1', '7/8').infusions).toMatchObject({
      dates: [toDate('7/7')],
      plannedCount: 1,
      receivedCount: 1,
    });
  });

  test('the first interval counts from the last infusion before the range', () => {
    const medication = fixture.addMedicine('7/1 09:00', infusionOptions);
    fixture.recordDose('7/7 10:00', medication);
    fixture.recordDose('7/22 10:00', medication, '寒気');
    expect(getStatistics('7/31', '7/15', '7/31').infusions).toMatchObject({
      previousDate: toDate('7/7'),
      items: [{ intervalDays: 15, note: '寒気' }],
    });
  });

  test('skipped and missed infusions are planned and not received', () => {
    fixture.addMedicine('7/1 09:00', infusionOptions);
    skipDose('7/7');
    expect(getStatistics('7/31', '7/1', '7/31').infusions).toMatchObject({
      plannedCount: 2,
      receivedCount: 0,
      items: [{ status: 'skipped' }, { status: 'missed' }],
    });
  });

  test('an unscheduled infusion is an infusion day and not an as-needed dose', () => {
    fixture.recordDose(
      '7/3 10:00',
      fixture.addMedicine('7/1 09:00', { route: 'infusion', times: [] }),
    );
    expect(getStatistics('7/8', '7/1', '7/8')).toMatchObject({
      infusions: { dates: [toDate('7/3')], plannedCount: 0 },
      asNeeded: { doseCount: 0 },
    });
  });
});

describe('changes', () => {
  const listChanges = () =>
    getStatistics('7/31', '7/1', '7/31').changes.map(
      ({ date, description }) => `${date.slice(5)} ${description}`,
    );

  function editRegimen(time: string, medication: Medication, changes: Partial<Regimen>) {
    const regimen = { ...medication, times: [], ...changes };
    const { schedules } = fixture.getTreatment();
    const parsed = { details: medication, regimen };
    fixture.applyChanges(editMedication(schedules, medication, parsed, fixture.getContext(time)));
  }

  test("a change of an as-needed medicine's amount is listed", () => {
    editRegimen('7/5 12:00', fixture.addMedicine('7/1 06:00', { times: [] }), { dosePerTake: 2 });
    expect(listChanges()).toEqual(['07-01 開始', '07-05 1回1錠 → 1回2錠']);
  });

  test('an as-needed medicine that is saved unchanged has no change', () => {
    editRegimen('7/5 12:00', fixture.addMedicine('7/1 06:00', { times: [] }), {});
    expect(listChanges()).toEqual(['07-01 開始']);
  });

  test('the earlier amount keeps its own unit', () => {
    const times = [{ timeOfDay: '08:00', dosePerTake: 200 }];
    editRegimen('7/5 12:00', fixture.addMedicine('7/1 06:00'), { times, unit: 'mg' });
    expect(listChanges()).toEqual(['07-01 開始', '07-05 1回1錠 → 1回200mg']);
  });

  test('start, dose, schedule and stop are listed with their dates', () => {
    const medication = fixture.addMedicine('7/1 06:00');
    fixture.changePattern('7/5 12:00', medication, {
      times: [{ timeOfDay: '08:00', dosePerTake: 2 }],
    });
    fixture.changePattern('7/9 12:00', medication, { times: createTimes('20:00') });
    fixture.stopMedicine('7/20 12:00', medication);
    expect(listChanges()).toEqual([
      '07-01 開始',
      '07-05 1回1錠 → 1回2錠',
      '07-10 1回2錠・8:00 → 1回1錠・20:00',
      '07-20 終了',
    ]);
  });

  test('a mistake that was corrected on the same day is not a change', () => {
    const medication = fixture.addMedicine('7/1 06:00');
    fixture.changePattern('7/5 12:00', medication, {
      times: [{ timeOfDay: '08:00', dosePerTake: 9 }],
    });
    fixture.changePattern('7/5 12:01', medication, { times: createTimes('08:00') });
    expect(listChanges()).toEqual(['07-01 開始']);
  });

  test('the regimen text is the one at the end of the range', () => {
    const medication = fixture.addMedicine('7/1 06:00');
    fixture.changePattern('7/20 06:00', medication, { times: createTimes('20:00') });
    expect(getStatistics('7/31', '7/1', '7/10').medicines[0]?.regimenText).toBe('1回1錠・8:00');
  });
});
