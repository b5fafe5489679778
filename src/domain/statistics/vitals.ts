import { groupBy, sortBy } from '../collections';
import { isInRange, type DateRange, type LocalDate } from '../dates';
import { getSum } from '../numbers';
import type { VitalReading } from '../records';
import {
  getPressure,
  getVitalDate,
  getVitalWindow,
  type MeasureName,
  type Pressure,
  type VitalWindow,
} from '../vitals';
import type { DailyValue } from './symptoms';

export interface DatedReading {
  date: LocalDate;
  window: VitalWindow;
  reading: VitalReading;
}

export interface DailyPressure extends Pressure {
  date: LocalDate;
}

export interface PressureSummary {
  /** The unrounded mean of each day's readings in the window, oldest first. */
  days: DailyPressure[];
  /** The unrounded mean of `days`. */
  mean: Pressure | undefined;
}

export interface MeasureSummary {
  /** One element per reading, oldest first. */
  values: DailyValue[];
  /** Over readings, not days. */
  mean: number;
  minimum: number;
  maximum: number;
}

export interface VitalStatistics {
  /** The readings in the range, oldest first. */
  readings: DatedReading[];
  pressure: Record<VitalWindow, PressureSummary>;
  /** Undefined for a measure without readings. */
  measures: Record<MeasureName, MeasureSummary | undefined>;
}

export function getMeanPressure(pressures: readonly Pressure[]): Pressure | undefined {
  if (pressures.length === 0) return undefined;
  return {
    systolic: getSum(pressures.map(({ systolic }) => systolic)) / pressures.length,
    diastolic: getSum(pressures.map(({ diastolic }) => diastolic)) / pressures.length,
  };
}

function summarizePressure(readings: DatedReading[], window: VitalWindow): PressureSummary {
  const readingsByDate = groupBy(
    readings.filter((dated) => dated.window === window),
    ({ date }) => date,
  );
  const days = [...readingsByDate].flatMap(([date, dayReadings]) => {
    const mean = getMeanPressure(dayReadings.flatMap(({ reading }) => getPressure(reading) ?? []));
    return mean ? [{ date, ...mean }] : [];
  });
  return { days, mean: getMeanPressure(days) };
}

function summarizeMeasure(readings: DatedReading[], name: MeasureName): MeasureSummary | undefined {
  const values: DailyValue[] = [];
  for (const { date, reading } of readings) {
    const value = reading[name];
    if (value !== undefined) values.push({ date, value });
  }
  if (values.length === 0) return undefined;
  const numbers = values.map(({ value }) => value);
  return {
    values,
    mean: getSum(numbers) / numbers.length,
    minimum: Math.min(...numbers),
    maximum: Math.max(...numbers),
  };
}

const toDatedReading = (reading: VitalReading): DatedReading => ({
  date: getVitalDate(reading.at),
  window: getVitalWindow(reading.at),
  reading,
});

/** Read `allReadings` with `toVitalInstantRange(range)`. Readings outside `range` are ignored. */
export function getVitalStatistics(
  allReadings: readonly VitalReading[],
  range: DateRange,
): VitalStatistics {
  const readings = sortBy(allReadings, ({ at }) => at)
    .map(toDatedReading)
    .filter(({ date }) => isInRange(date, range));
  return {
    readings,
    pressure: {
      morning: summarizePressure(readings, 'morning'),
      evening: summarizePressure(readings, 'evening'),
      other: summarizePressure(readings, 'other'),
    },
    measures: {
      pulse: summarizeMeasure(readings, 'pulse'),
      temperatureC: summarizeMeasure(readings, 'temperatureC'),
      weightKg: summarizeMeasure(readings, 'weightKg'),
    },
  };
}
