import {
  createTimes,
  createTreatmentFixture,
  formatDue,
  infusionOptions,
  toDate,
  toTime,
  type TreatmentFixture,
} from '../../../test/support/doseFixtures';
import { moveDose } from './doseLogs';
import { getEarliestMoveDate, getMovableInterval, moveSeries } from './doseMoves';

let fixture: TreatmentFixture;
beforeEach(() => {
  fixture = createTreatmentFixture();
});

const createAmount = (dosePerTake: number, timeOfDay = '08:00') => [{ timeOfDay, dosePerTake }];

describe('changeSchedule', () => {
  test('100 mg changed to 200 mg on 7/10 leaves 7/9 at 100 mg, taken', () => {
    const medication = fixture.addMedicine('7/1 07:00', { unit: 'mg', times: createAmount(100) });
    fixture.recordDose('7/9 08:00', medication);
    fixture.changePattern('7/10 07:00', medication, { times: createAmount(200) });
    expect(fixture.listDoses('7/10 07:00', '7/8', '7/10')).toMatchObject([
      { dosePerTake: 100, status: 'missed' },
      { dosePerTake: 100, status: 'taken' },
      { dosePerTake: 200, status: 'pending' },
    ]);
  });

  test('moving a taken 08:00 dose to 09:00 at 08:30 adds no second dose that day', () => {
    const medication = fixture.addMedicine('7/1 07:00');
    fixture.recordDose('7/1 08:00', medication);
    fixture.changePattern('7/1 08:30', medication, { times: createTimes('09:00') });
    expect(fixture.listDoses('7/1 08:30', '7/1', '7/2').map(formatDue)).toEqual([
      '7/1 8:00',
      '7/2 9:00',
    ]);
  });

  test('renaming a medicine after its dose adds no second dose that day', () => {
    const medication = fixture.addMedicine('7/1 07:00');
    fixture.recordDose('7/1 08:00', medication);
    fixture.saveDrafts({ ...medication, name: 'カルバマゼピン錠' });
    fixture.changePattern('7/1 08:30', medication, { times: createTimes('08:00') });
    expect(fixture.listDoses('7/1 08:30', '7/1')).toMatchObject([{ status: 'taken' }]);
  });

  test('a dose taken early is not asked for again after its time changes', () => {
    const medication = fixture.addMedicine('7/1 07:00');
    fixture.recordDose('7/1 07:30', medication);
    fixture.changePattern('7/1 07:45', medication, { times: createTimes('09:00') });
    expect(fixture.listDoses('7/1 07:45', '7/1')).toMatchObject([{ status: 'taken' }]);
  });

  test('new times apply today when no old or new time has passed', () => {
    const medication = fixture.addMedicine('7/1 06:00');
    fixture.changePattern('7/1 07:00', medication, { times: createTimes('09:00') });
    expect(fixture.listDoses('7/1 07:00', '7/1').map(formatDue)).toEqual(['7/1 9:00']);
  });

  test('new times apply tomorrow when one of them has passed', () => {
    const medication = fixture.addMedicine('7/1 06:00', { times: createTimes('20:00') });
    fixture.changePattern('7/1 12:00', medication, { times: createTimes('09:00') });
    expect(fixture.listDoses('7/1 12:00', '7/1', '7/2').map(formatDue)).toEqual([
      '7/1 20:00',
      '7/2 9:00',
    ]);
  });

  test('an amount applies today even when the times wait until tomorrow', () => {
    const medication = fixture.addMedicine('7/1 06:00', { times: createTimes('08:00', '20:00') });
    fixture.changePattern('7/1 12:00', medication, { times: createAmount(2, '20:00') });
    expect(fixture.listDoses('7/1 12:00', '7/1').map((dose) => dose.dosePerTake)).toEqual([1, 2]);
  });

  test('a postponed infusion has the amount that applies on its new date', () => {
    const medication = fixture.addMedicine('7/1 09:00', infusionOptions);
    fixture.saveDrafts(moveDose(fixture.getDose('7/6 09:00', '7/7'), toTime('7/9 10:00')));
    fixture.changePattern('7/8 09:00', medication, {
      times: createAmount(2, '10:00'),
      intervalDays: 14,
      anchorDate: toDate('7/21'),
    });
    expect(fixture.getDose('7/9 09:00', '7/9').dosePerTake).toBe(2);
  });

  test('changing back discards the version that has not begun', () => {
    const medication = fixture.addMedicine('7/1 06:00');
    fixture.changePattern('7/1 12:00', medication, { times: createTimes('09:00') });
    fixture.changePattern('7/1 12:05', medication, { times: createTimes('08:00') });
    expect(fixture.getTreatment().schedules).toHaveLength(1);
  });
});

describe('stopMedication', () => {
  test('keeps the doses that fell due and drops the rest', () => {
    const medication = fixture.addMedicine('7/1 06:00', { times: createTimes('08:00', '20:00') });
    fixture.stopMedicine('7/1 12:00', medication);
    expect(fixture.listDoses('7/5 12:00', '7/1', '7/5').map(formatDue)).toEqual(['7/1 8:00']);
  });

  test("discards tomorrow's version", () => {
    const medication = fixture.addMedicine('7/1 06:00');
    fixture.changePattern('7/1 12:00', medication, { times: createTimes('09:00') });
    fixture.stopMedicine('7/1 13:00', medication);
    expect(fixture.getTreatment().schedules.map(({ times }) => times.length)).toEqual([1, 0]);
  });
});

describe('moveSeries', () => {
  function moveInfusions(time: string, from: string, to: string) {
    const { schedules } = fixture.getTreatment();
    fixture.applyChanges(
      moveSeries(schedules, fixture.getDose(time, from), toDate(to), fixture.getContext(time)),
    );
    return fixture.listDoses(time, '7/1', '7/31').map(formatDue);
  }

  beforeEach(() => {
    fixture.addMedicine('7/1 09:00', infusionOptions);
  });

  test('moving an upcoming infusion shifts the later ones', () => {
    expect(moveInfusions('7/2 09:00', '7/7', '7/5')).toEqual(['7/5 10:00', '7/19 10:00']);
  });

  test('a moved infusion is no longer missed on its original date', () => {
    expect(moveInfusions('7/8 09:00', '7/7', '7/9')).toEqual(['7/9 10:00', '7/23 10:00']);
  });

  test('an infusion that was already moved alone is not listed twice', () => {
    fixture.saveDrafts(moveDose(fixture.getDose('7/2 09:00', '7/7'), toTime('7/8 10:00')));
    expect(moveInfusions('7/2 10:00', '7/8', '7/9')).toEqual(['7/9 10:00', '7/23 10:00']);
  });

  test('an infusion given early starts the next interval', () => {
    fixture.recordDose('7/5 10:00', fixture.getDose('7/5 10:00', '7/7').medication);
    expect(moveInfusions('7/5 10:00', '7/5', '7/5')).toEqual(['7/7 10:00', '7/19 10:00']);
  });

  test('an infusion recorded more than one interval ago cannot move the series', () => {
    const dose = fixture.getDose('7/30 09:00', '7/7');
    const { schedules } = fixture.getTreatment();
    expect(
      getMovableInterval(schedules, dose, toDate('7/8'), toTime('7/30 09:00')),
    ).toBeUndefined();
  });

  test('an infusion cannot move to today once its time has passed', () => {
    const dose = fixture.getDose('7/2 11:00', '7/7');
    expect(getEarliestMoveDate(dose, toTime('7/2 11:00'))).toBe(toDate('7/3'));
  });
});
