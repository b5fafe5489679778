import {
  createTreatmentFixture,
  toDate,
  toTime,
  type TreatmentFixture,
} from '../../../test/support/doseFixtures';
import { findActiveDuplicate, getDefaultRoute } from './medication';
import {
  createMedicineInput,
  describeEffect,
  parseMedicineInput,
  toMedicineInput,
} from './medicineInput';

let fixture: TreatmentFixture;
beforeEach(() => {
  fixture = createTreatmentFixture();
});

test.each([
  ['ファブラザイム点滴静注用３５ｍｇ', 'infusion'],
  ['ヒュミラ皮下注40mgペン', 'injection'],
  ['モーラステープ20mg', 'topical'],
  ['ガラフォルドカプセル123mg', 'oral'],
  ['マーロックス懸濁用配合顆粒', 'oral'],
  ['アルロイドG内用液5%', 'oral'],
  ['アルミゲル細粒99%', 'oral'],
])('%s defaults to the %s route', (name, expectedRoute) => {
  expect(getDefaultRoute(name)).toBe(expectedRoute);
});

describe('findActiveDuplicate', () => {
  const findDuplicate = (name: string, drugCode?: string) =>
    findActiveDuplicate(fixture.getTreatment().medications, { name, drugCode });

  test.each(['テグレトール錠１００ｍｇ', 'ﾃｸﾞﾚﾄｰﾙ錠 100MG', 'てぐれとーる錠100mg'])(
    'matches the spelling %s',
    (name) => {
      const medication = fixture.addMedicine('7/1');
      expect(findDuplicate(name)).toBe(medication);
    },
  );

  test('matches a renamed medicine by its code', () => {
    const medication = fixture.addMedicine('7/1', { name: '痛みの薬', drugCode: '620000001' });
    expect(findDuplicate('テグレトール錠100mg', '620000001')).toBe(medication);
  });

  test('does not match another strength', () => {
    fixture.addMedicine('7/1');
    expect(findDuplicate('テグレトール錠200mg')).toBeUndefined();
  });

  test('does not match a stopped medicine', () => {
    fixture.stopMedicine('7/2', fixture.addMedicine('7/1'));
    expect(findDuplicate('テグレトール錠100mg')).toBeUndefined();
  });
});

describe('the medicine form', () => {
  const today = toDate('7/10');

  test('a prefilled infusion defaults to every 14 days', () => {
    expect(createMedicineInput({ name: 'リプレガル点滴静注用3.5mg' }, today)).toMatchObject({
      route: 'infusion',
      regimen: { frequency: 'interval', intervalDays: '14' },
    });
  });

  test('an unknown route or source parameter is ignored', () => {
    const input = createMedicineInput({ route: 'toString', source: 'x' }, today);
    expect(input).toMatchObject({ route: 'oral', source: 'manual' });
  });

  test('a blank name is rejected', () => {
    const { errors } = parseMedicineInput(createMedicineInput({ name: '　' }, today), []);
    expect(errors).toEqual({ name: 'お薬の名前を入力してください' });
  });

  test('a first date before the start date is rejected', () => {
    const input = { ...createMedicineInput({ name: '点滴' }, today), startDate: toDate('7/20') };
    expect(parseMedicineInput(input, []).errors).toEqual({
      firstDate: '開始日より前の日は選べません',
    });
  });

  test('restarting a stopped medicine starts today', () => {
    const stopped = { ...fixture.addMedicine('7/1'), endDate: toDate('7/5') };
    expect(toMedicineInput(stopped, undefined, today).startDate).toBe(today);
  });

  test("a new medicine names its first dose, which is tomorrow's once the time has passed", () => {
    const input = createMedicineInput({}, today);
    expect(describeEffect([], undefined, input, toTime('7/10 09:00'))).toBe(
      '最初の予定は 明日 8:00 です。',
    );
  });

  test.each([
    ['7/10 07:00', '今日から'],
    ['7/10 08:30', '明日から'],
  ])('a time changed at %s applies %s', (time, expectedText) => {
    const medication = fixture.addMedicine('7/1');
    const { schedules } = fixture.getTreatment();
    const input = toMedicineInput(medication, schedules[0], today);
    input.regimen.times = [{ timeOfDay: '09:00', dosePerTake: '' }];
    expect(describeEffect(schedules, medication, input, toTime(time))).toContain(expectedText);
  });
});
