import { createEntry, createReading, toInstantInJapan } from '../../../test/support/fixtures';
import type { Meal, SymptomEntry, VitalReading } from '../../domain/records';
import { getMealStatistics } from '../../domain/statistics/meals';
import { getSymptomStatistics } from '../../domain/statistics/symptoms';
import { getVitalStatistics } from '../../domain/statistics/vitals';
import { listSymptoms } from '../../domain/symptoms/symptomTypes';
import { describeMeals } from './describeMeals';
import { describeSymptoms } from './describeSymptoms';
import { describeVitals } from './describeVitals';
import { describeChart } from './trend';

const range = { from: '2027-01-04', to: '2027-01-10' };

describe('symptoms', () => {
  const describeEntries = (entries: SymptomEntry[], infusionDates: string[] = []) =>
    describeSymptoms(
      { ...getSymptomStatistics(entries, listSymptoms([]), range), infusionDates },
      range,
    );

  test('the severity axis is 0–10 whatever the values', () => {
    const [trend] = describeEntries([createEntry('2027-01-04 08:00', { limb_pain: 2 })]);

    expect(trend?.chart.axis).toMatchObject({ min: 0, max: 10 });
  });

  test('the spoken summary has the period, the figures, the latest day and the infusions', () => {
    const entries = [
      createEntry('2027-01-04 08:00', { limb_pain: 8 }),
      createEntry('2027-01-05 08:00', { limb_pain: 4 }),
      createEntry('2027-01-06 08:00', {}, { symptomFree: true }),
    ];

    expect(describeEntries(entries, ['2027-01-05']).map(describeChart)).toEqual([
      '手足の痛みのグラフ。1月4日から1月10日まで。あった日 3日中2日、強さの平均 6.0、最大 8 (1月4日)。' +
        '最新は1月6日、強さ 0。点滴の日は1月5日',
    ]);
  });
});

describe('vitals', () => {
  const findTrend = (id: string, readings: VitalReading[]) =>
    describeVitals(getVitalStatistics(readings, range), range).find((trend) => trend.id === id);

  test('weights 52.0, none, 52.4, none give only the two real points', () => {
    const trend = findTrend('weightKg', [
      createReading('2027-01-07 07:00', { weightKg: 52 }),
      createReading('2027-01-08 07:00', { pulse: 60 }),
      createReading('2027-01-09 07:00', { weightKg: 52.4 }),
      createReading('2027-01-10 07:00', { pulse: 62 }),
    ]);

    expect(trend?.chart.series[0]?.values).toMatchObject([
      { date: '2027-01-07', value: 52 },
      { date: '2027-01-09', value: 52.4 },
    ]);
  });

  test('equal weights give finite ticks around them', () => {
    const trend = findTrend('weightKg', [
      createReading('2027-01-07 07:00', { weightKg: 52 }),
      createReading('2027-01-09 07:00', { weightKg: 52 }),
    ]);

    expect(trend?.chart.axis.ticks).toEqual([51.5, 52, 52.5]);
  });

  test('two readings of one day are drawn at their own times', () => {
    const trend = findTrend('temperatureC', [
      createReading('2027-01-07 06:00', { temperatureC: 36.5 }),
      createReading('2027-01-07 18:00', { temperatureC: 38.1 }),
    ]);

    expect(trend?.chart.series[0]?.values).toMatchObject([
      { value: 36.5, dayFraction: 0.25 },
      { value: 38.1, dayFraction: 0.75 },
    ]);
  });

  test("a day's row lists each of its readings", () => {
    const trend = findTrend('temperatureC', [
      createReading('2027-01-07 07:00', { temperatureC: 36.5 }),
      createReading('2027-01-07 20:00', { temperatureC: 38.1 }),
    ]);

    expect(trend?.rows).toEqual([{ date: '2027-01-07', cells: ['36.5、38.1 ℃'] }]);
  });

  test('morning, evening and other pressures differ in shape', () => {
    const readings = ['07:00', '21:00', '14:00'].map((time) =>
      createReading(`2027-01-07 ${time}`, { systolic: 120, diastolic: 80 }),
    );

    const legend = findTrend('pressure', readings)?.chart.series.filter(({ label }) => label);

    expect(legend).toMatchObject([
      { label: '朝', mark: 'dot' },
      { label: '晩', mark: 'ring' },
      { label: 'その他', mark: 'diamond' },
    ]);
  });
});

describe('meals', () => {
  const rice = { label: 'ごはん', multiplier: 1, kcal: 234 };
  const createMeal = (localTime: string, items: Meal['items']) => ({
    at: toInstantInJapan(localTime),
    items,
  });
  const describeEnergy = (meals: Pick<Meal, 'at' | 'items'>[]) =>
    describeMeals(getMealStatistics(meals, range), range)[0];

  test('a day with a photo-only meal is a hatched bar and a partial row', () => {
    const trend = describeEnergy([
      createMeal('2027-01-07 07:00', [rice]),
      createMeal('2027-01-07 12:00', []),
    ]);

    expect(trend?.chart.series).toMatchObject([
      { mark: 'solid', values: [] },
      { mark: 'hatched', values: [{ value: 234 }] },
    ]);
    expect(trend?.rows[0]?.cells[0]).toBe('234 kcal\n（一部）');
  });

  test('a day with only photos is listed and is not drawn as 0', () => {
    const trend = describeEnergy([createMeal('2027-01-07 12:00', [])]);

    expect(trend?.chart.series).toMatchObject([{ values: [] }, { values: [] }]);
    expect(trend?.rows[0]?.cells[0]).toBe('数値なし');
  });
});
