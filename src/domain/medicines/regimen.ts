import { recordLimits } from '../../types/recordLimits';
import { sortBy } from '../collections';
import { padTwoDigits, type LocalDate } from '../dates';
import {
  getNextDoseDate,
  hasDosePerTime,
  isAsNeeded,
  listWeekdays,
  toWeekdayMask,
  type DosePattern,
} from '../doses/schedules';
import {
  combineFields,
  parseRequiredNumber,
  parseText,
  type FieldResult,
  type FormResult,
} from '../input';
import type { Medication } from '../records';
import { formatTimeOfDay } from './regimenText';

export const frequencyLabels = {
  daily: '毎日',
  weekdays: '曜日を決めて',
  interval: '何日かごと',
  asNeeded: 'つらいときだけ',
} as const;

export type Frequency = keyof typeof frequencyLabels;

/** How much and when, as typed. Start from `createRegimenInput`. */
export interface RegimenInput {
  frequency: Frequency;
  dosePerTake: string;
  unit: string;
  /** `HH:mm`. A time's own `dosePerTake` is read only when `hasDosePerTime` is true. */
  times: { timeOfDay: string; dosePerTake: string }[];
  hasDosePerTime: boolean;
  /** For `weekdays`. 0 is Sunday. */
  weekdays: number[];
  /** For `interval`: the number of days, and the dose date from which they count. */
  intervalDays: string;
  firstDate: LocalDate;
  alarmOn: boolean;
}

export interface Regimen
  extends
    Pick<DosePattern, 'times' | 'daysOfWeek' | 'intervalDays'>,
    Pick<Medication, 'dosePerTake' | 'unit' | 'alarmOn'> {
  /** Present with `intervalDays`. */
  firstDate?: LocalDate;
}

/** Returns the defaults for a new medicine: every 14 days for an infusion, otherwise daily. */
export function createRegimenInput(route: Medication['route'], today: LocalDate): RegimenInput {
  const isInfusion = route === 'infusion';
  return {
    frequency: isInfusion ? 'interval' : 'daily',
    dosePerTake: '1',
    unit: { oral: '錠', injection: '本', infusion: '瓶', topical: '回分', other: '回分' }[route],
    times: [{ timeOfDay: isInfusion ? '10:00' : '08:00', dosePerTake: '' }],
    hasDosePerTime: false,
    weekdays: [],
    intervalDays: isInfusion ? '14' : '2',
    firstDate: today,
    alarmOn: true,
  };
}

export function getFrequency(pattern: DosePattern | undefined): Frequency {
  if (isAsNeeded(pattern)) return 'asNeeded';
  if (pattern?.intervalDays) return 'interval';
  return pattern?.daysOfWeek ? 'weekdays' : 'daily';
}

export function toRegimenInput(
  medication: Medication,
  pattern: DosePattern | undefined,
  today: LocalDate,
): RegimenInput {
  const input = {
    ...createRegimenInput(medication.route, today),
    frequency: getFrequency(pattern),
    dosePerTake: String(pattern?.times[0]?.dosePerTake ?? medication.dosePerTake),
    unit: medication.unit,
  };
  if (!pattern || isAsNeeded(pattern)) return input;
  return {
    ...input,
    times: pattern.times.map((time) => ({ ...time, dosePerTake: String(time.dosePerTake) })),
    hasDosePerTime: hasDosePerTime(pattern.times),
    weekdays: listWeekdays(pattern.daysOfWeek ?? 0),
    intervalDays: pattern.intervalDays?.toString() ?? input.intervalDays,
    firstDate: getNextDoseDate(pattern, today),
    alarmOn: medication.alarmOn,
  };
}

/** The hours that a new time takes, in order of preference. */
const suggestedHours = [8, 20, 12, 22, 15, 18, 6, 10, 14, 16, 21, 23];

export function addDoseTime(input: RegimenInput): RegimenInput {
  const timeOfDay =
    suggestedHours
      .map((hour) => `${padTwoDigits(hour)}:00`)
      .find((suggestion) => input.times.every((time) => time.timeOfDay !== suggestion)) ?? '00:00';
  const times = [...input.times, { timeOfDay, dosePerTake: input.dosePerTake }];
  return { ...input, times: sortBy(times, (time) => time.timeOfDay) };
}

export const removeDoseTime = (input: RegimenInput, index: number): RegimenInput => ({
  ...input,
  times: input.times.filter((_, other) => other !== index),
});

export const parseAmount = (text: string, label = '1回の量') =>
  parseRequiredNumber(text, { label, decimalCount: 3, ...recordLimits.dosePerTake });

const parseInterval = (text: string) =>
  parseRequiredNumber(text, { label: '間隔', unit: '日', ...recordLimits.intervalDays });

/** The amounts are `undefined` unless each time has its own. */
function parseTimes(
  input: RegimenInput,
): FieldResult<{ timeOfDay: string; dosePerTake?: number }[]> {
  if (input.frequency === 'asNeeded') return { value: [] };
  if (input.times.length === 0) return { error: '時刻を追加してください' };
  if (new Set(input.times.map((time) => time.timeOfDay)).size < input.times.length) {
    return { error: '同じ時刻が重なっています' };
  }
  const times = [];
  for (const { timeOfDay, dosePerTake } of sortBy(input.times, (time) => time.timeOfDay)) {
    const amount = input.hasDosePerTime
      ? parseAmount(dosePerTake, `${formatTimeOfDay(timeOfDay)}の量`)
      : undefined;
    if (amount?.error !== undefined) return { error: amount.error };
    times.push({ timeOfDay, dosePerTake: amount?.value });
  }
  return { value: times };
}

const parseWeekdays = (weekdays: readonly number[]): FieldResult<number> =>
  weekdays.length === 0 ? { error: '曜日を選んでください' } : { value: toWeekdayMask(weekdays) };

/** Messages are keyed by the field names of `RegimenInput`. */
export function parseRegimenInput(input: RegimenInput): FormResult<Regimen> {
  const { frequency } = input;
  const isScheduled = frequency !== 'asNeeded';
  const absent = { value: undefined };
  const { value, errors } = combineFields({
    dosePerTake: isScheduled && input.hasDosePerTime ? absent : parseAmount(input.dosePerTake),
    unit: parseText(input.unit, {
      label: '単位',
      maxLength: recordLimits.unitLength,
      isRequired: true,
    }),
    times: parseTimes(input),
    weekdays: frequency === 'weekdays' ? parseWeekdays(input.weekdays) : absent,
    intervalDays: frequency === 'interval' ? parseInterval(input.intervalDays) : absent,
  });
  if (errors) return { errors };

  const dosePerTake = value.dosePerTake ?? value.times[0]?.dosePerTake ?? 1;
  return {
    value: {
      dosePerTake,
      unit: value.unit,
      times: value.times.map((time) => ({ ...time, dosePerTake: time.dosePerTake ?? dosePerTake })),
      daysOfWeek: value.weekdays,
      intervalDays: value.intervalDays,
      firstDate: frequency === 'interval' ? input.firstDate : undefined,
      alarmOn: isScheduled && input.alarmOn,
    },
  };
}

/** Without an interval, doses begin at the medicine's `startDate`. */
export const toDosePattern = (regimen: Regimen, startDate: LocalDate): DosePattern => ({
  times: regimen.times,
  dosePerTake: regimen.times.length === 0 ? regimen.dosePerTake : undefined,
  unit: regimen.unit,
  daysOfWeek: regimen.daysOfWeek,
  intervalDays: regimen.intervalDays,
  anchorDate: regimen.firstDate ?? startDate,
});
