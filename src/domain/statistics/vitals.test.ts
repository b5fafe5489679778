import { createReading } from '../../../test/support/fixtures';
import type { VitalReading } from '../records';
import { formatPressure } from '../vitals';
import { getVitalStatistics } from './vitals';

const getStatistics = (...readings: VitalReading[]) =>
  getVitalStatistics(readings, { from: '2026-07-01', to: '2026-07-07' });

test('the pressure mean is the mean of daily means', () => {
  const { mean, days } = getStatistics(
    createReading('2026-07-01 07:00', { systolic: 120, diastolic: 80 }),
    createReading('2026-07-01 07:05', { systolic: 130, diastolic: 84 }),
    createReading('2026-07-02 07:00', { systolic: 140, diastolic: 90 }),
  ).pressure.morning;
  expect([mean && formatPressure(mean), days.length]).toEqual(['133/86', 2]);
});

test('a reading without a pulse does not count toward the pulse', () => {
  const { pulse } = getStatistics(
    createReading('2026-07-01 07:00', { pulse: 60 }),
    createReading('2026-07-02 07:00', { weightKg: 52 }),
    createReading('2026-07-03 07:00', { pulse: 80 }),
  ).measures;
  expect([pulse?.mean, pulse?.values.length]).toEqual([70, 2]);
});

test('a reading after midnight counts for the day before at both ends of the range', () => {
  const { readings } = getStatistics(
    createReading('2026-07-01 01:00', { pulse: 60 }),
    createReading('2026-07-08 01:00', { pulse: 61 }),
  );
  expect(readings).toMatchObject([
    { date: '2026-07-07', window: 'evening', reading: { pulse: 61 } },
  ]);
});

test('a daytime reading has a mean of its own', () => {
  const { morning, evening, other } = getStatistics(
    createReading('2026-07-01 14:00', { systolic: 118, diastolic: 76 }),
  ).pressure;
  expect([morning.mean, evening.mean, other.mean]).toEqual([
    undefined,
    undefined,
    { systolic: 118, diastolic: 76 },
  ]);
});
