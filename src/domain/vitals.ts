import { recordLimits } from '../types/recordLimits';
import {
  addDays,
  toInstant,
  toLocalDate,
  type DateRange,
  type InstantRange,
  type LocalDate,
} from './dates';
import { combineFields, parseNumber, parsePastTime, type FormResult } from './input';
import { formatDecimal } from './numbers';
import type { Content, VitalReading } from './records';

export const vitalWindowLabels = { morning: '朝', evening: '晩', other: 'その他' } as const;
export const vitalWindows = ['morning', 'evening', 'other'] as const;
export type VitalWindow = (typeof vitalWindows)[number];

/** The vitals that are a single number. */
export const measures = {
  pulse: { label: '脈拍', unit: '回/分', decimalCount: 0 },
  temperatureC: { label: '体温', unit: '℃', decimalCount: 1 },
  weightKg: { label: '体重', unit: 'kg', decimalCount: 1 },
} as const;
export const measureNames = ['pulse', 'temperatureC', 'weightKg'] as const;
export type MeasureName = (typeof measureNames)[number];

export interface Pressure {
  systolic: number;
  diastolic: number;
}

const DAY_START_HOUR = 2;

/** Morning is 04:00–11:59 and evening is 19:00–01:59. */
export function getVitalWindow(instant: Date | string): VitalWindow {
  const hour = new Date(instant).getHours();
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 19 || hour < DAY_START_HOUR ? 'evening' : 'other';
}

/** A reading at 00:00–01:59 belongs to the day before. */
export function getVitalDate(instant: Date | string): LocalDate {
  const time = new Date(instant);
  return time.getHours() < DAY_START_HOUR ? addDays(toLocalDate(time), -1) : toLocalDate(time);
}

/** Returns the instants of the readings whose `getVitalDate` is in `range`. */
export const toVitalInstantRange = ({ from, to }: DateRange): InstantRange => ({
  start: toInstant(from, `0${DAY_START_HOUR}:00`).toISOString(),
  end: toInstant(addDays(to, 1), `0${DAY_START_HOUR}:00`).toISOString(),
});

export const getPressure = ({ systolic, diastolic }: VitalReading): Pressure | undefined =>
  systolic === undefined || diastolic === undefined ? undefined : { systolic, diastolic };

/** `128/79` */
export const formatPressure = ({ systolic, diastolic }: Pressure) =>
  `${formatDecimal(systolic)}/${formatDecimal(diastolic)}`;

/** `36.5`, without the unit. */
export const formatMeasure = (name: MeasureName, value: number) =>
  formatDecimal(value, measures[name].decimalCount);

/** Returns each value of the reading as text: `['126/80 mmHg', '脈拍 64', '体温 36.5℃']`. */
export function describeReading(reading: VitalReading): string[] {
  const pressure = getPressure(reading);
  const texts = pressure ? [`${formatPressure(pressure)} mmHg`] : [];
  for (const name of measureNames) {
    const value = reading[name];
    const unit = name === 'pulse' ? '' : measures[name].unit;
    if (value !== undefined)
      texts.push(`${measures[name].label} ${formatMeasure(name, value)}${unit}`);
  }
  return texts;
}

export interface VitalInput extends Record<keyof Pressure | MeasureName, string> {
  at: Date;
}

export const toVitalInput = (reading: VitalReading | undefined, defaultTime: Date): VitalInput => ({
  at: reading ? new Date(reading.at) : defaultTime,
  systolic: reading?.systolic?.toString() ?? '',
  diastolic: reading?.diastolic?.toString() ?? '',
  pulse: reading?.pulse?.toString() ?? '',
  temperatureC: reading?.temperatureC?.toString() ?? '',
  weightKg: reading?.weightKg?.toString() ?? '',
});

function findPressureError(systolic: number | undefined, diastolic: number | undefined) {
  if (systolic === undefined && diastolic === undefined) return undefined;
  if (systolic === undefined || diastolic === undefined)
    return '血圧は上と下の両方を入力してください';
  return systolic > diastolic ? undefined : '上の血圧は下より大きい値にしてください';
}

/** Besides the fields, `errors.pressure` concerns both pressures and `errors.form` the whole form. */
export function parseVitalInput(input: VitalInput, now: Date): FormResult<Content<VitalReading>> {
  // Thermometers and scales can show two decimals, which are stored as typed.
  const parseMeasure = (name: MeasureName, decimalCount: number) =>
    parseNumber(input[name], { ...measures[name], ...recordLimits[name], decimalCount });
  const result = combineFields({
    at: parsePastTime(input.at, now),
    systolic: parseNumber(input.systolic, { label: '上の血圧', ...recordLimits.systolic }),
    diastolic: parseNumber(input.diastolic, { label: '下の血圧', ...recordLimits.diastolic }),
    pulse: parseMeasure('pulse', 0),
    temperatureC: parseMeasure('temperatureC', 2),
    weightKg: parseMeasure('weightKg', 2),
  });
  if (result.errors) return result;

  const reading = result.value;
  const pressureError = findPressureError(reading.systolic, reading.diastolic);
  if (pressureError) return { errors: { pressure: pressureError } };
  if (reading.systolic === undefined && measureNames.every((name) => reading[name] === undefined)) {
    return { errors: { form: 'どれか1つ以上を入力してください' } };
  }
  return result;
}
