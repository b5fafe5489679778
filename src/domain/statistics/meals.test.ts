import { toInstant } from '../dates';
import { getMealStatistics } from './meals';

const range = { from: '2026-07-01', to: '2026-07-07' };

function createMeal(date: string, time: string, values?: { kcal: number; saltG?: number }) {
  const items = values ? [{ label: '定食', multiplier: 1, ...values }] : [];
  return { at: toInstant(date, time).toISOString(), items };
}

test('a mean is over daily totals, and days without meals do not count', () => {
  const meals = [
    createMeal('2026-07-01', '12:00', { kcal: 600 }),
    createMeal('2026-07-01', '19:00', { kcal: 800 }),
    createMeal('2026-07-03', '12:00', { kcal: 1000 }),
  ];
  expect(getMealStatistics(meals, range).means.kcal).toEqual({ mean: 1200, dayCount: 2 });
});

test('a day with a photo-only meal is partial and outside the mean', () => {
  const meals = [
    createMeal('2026-07-01', '12:00', { kcal: 600 }),
    createMeal('2026-07-01', '19:00'),
  ];
  const { days, means } = getMealStatistics(meals, range);
  expect(days[0]?.totals.kcal).toEqual({ value: 600, isPartial: true });
  expect(means.kcal).toEqual({ mean: undefined, dayCount: 0 });
});

test('each nutrient has its own day count', () => {
  const meals = [
    createMeal('2026-07-01', '12:00', { kcal: 600, saltG: 3 }),
    createMeal('2026-07-02', '12:00', { kcal: 800 }),
  ];
  expect(getMealStatistics(meals, range).means).toMatchObject({
    kcal: { mean: 700, dayCount: 2 },
    saltG: { mean: 3, dayCount: 1 },
  });
});

test('days are the local dates within both ends of the range, oldest first', () => {
  const meals = [
    createMeal('2026-07-08', '00:00'),
    createMeal('2026-07-07', '23:59'),
    createMeal('2026-07-01', '00:00'),
    createMeal('2026-06-30', '23:59'),
  ];
  const { days, mealCount } = getMealStatistics(meals, range);
  expect(days.map((day) => day.date)).toEqual(['2026-07-01', '2026-07-07']);
  expect(mealCount).toBe(2);
});
