import { recordLimits } from '../../types/recordLimits';
import { padTwoDigits } from '../dates';
import { roundHalfUp } from '../numbers';
import type { ScannedDrug } from './notebook';
import {
  countDosesPerDay,
  findFrequency,
  findNumbers,
  findTimings,
  toArabicNumerals,
  type Frequency,
  type Timing,
} from './usageText';

/** What the printed usage determines. Whatever is absent or empty, the user must enter. */
export interface Dosage {
  frequency: Frequency;
  /** One proposed `HH:mm` per dose of a dosing day. The code itself has no clock times. */
  times: string[];
  dosePerTake?: number;
  /** The text gives different amounts for different times. */
  hasUnequalDoses?: boolean;
  unit: string;
}

const afterMealTimes: Record<Timing, string> = {
  waking: '06:00',
  morning: '08:00',
  noon: '12:30',
  evening: '19:00',
  bedtime: '22:00',
};
const beforeMealTimes = { ...afterMealTimes, morning: '07:00', noon: '11:30', evening: '18:00' };
const betweenMealTimes = { ...afterMealTimes, morning: '10:00', noon: '15:00', evening: '21:00' };

const timingsByCount: Record<number, Timing[]> = {
  1: ['morning'],
  2: ['morning', 'evening'],
  3: ['morning', 'noon', 'evening'],
  4: ['morning', 'noon', 'evening', 'bedtime'],
};

const unitAliases = new Map([
  ['c', 'カプセル'],
  ['cap', 'カプセル'],
  ['cp', 'カプセル'],
  ['t', '錠'],
  ['tab', '錠'],
  ['ml', 'mL'],
]);

/** The smallest part of a unit that a dose can be. Other units are not divided. */
const unitSteps = new Map([
  ['錠', 0.25],
  ['g', 0.01],
  ['mg', 0.01],
  ['mL', 0.01],
]);

/** Migalastat is taken every other day, and not within two hours of food. */
const MIGALASTAT_PATTERN = /ガラフォルド|ミガーラスタット/;
const AMOUNT = String.raw`\s*:?\s*(\d*\.?\d+)\s*(?:錠|カプセル|包|袋|単位|[CTg]|m[gLl])`;
const PER_TAKE_AMOUNT_PATTERN = new RegExp(String.raw`(?<!\d)1回量?${AMOUNT}`, 'g');
const TIMED_AMOUNT_PATTERN = new RegExp(`[朝昼夕晩夜前後時]${AMOUNT}`, 'g');
const VARIABLE_AMOUNT_PATTERN = /漸[減増]|\d[~〜][\d.]+(錠|カプセル|包|C)/;

/** Matches 不均等, `(3-2-1)`, 朝のみ and an amount for one time, such as 朝1錠. */
const statesUnequalDoses = (text: string) =>
  /不均等|[\d.]-[\d.]+(-[\d.]|\))|[朝昼夕夜前後]のみ/.test(text) ||
  findNumbers(text, TIMED_AMOUNT_PATTERN).length > 0;

function proposeTimes(text: string, doseCount: number, isMigalastat: boolean): string[] {
  const namedTimings = findTimings(text);
  if (namedTimings.length === 0 && (/時間(毎|ごと)/.test(text) || !timingsByCount[doseCount])) {
    const hours = Array.from({ length: doseCount }, (_, index) => 6 + (24 * index) / doseCount);
    return hours.map((hour) => `${padTwoDigits(Math.floor(hour) % 24)}:00`).sort();
  }
  const timings = namedTimings.length > 0 ? namedTimings : (timingsByCount[doseCount] ?? []);
  const isBetweenMeals = isMigalastat || /食間|空腹|食後2時間/.test(text);
  const mealTimes = /食直?前/.test(text) ? beforeMealTimes : afterMealTimes;
  return timings.map((timing) => (isBetweenMeals ? betweenMealTimes : mealTimes)[timing]);
}

/** Divides `quantity` into `doseCount` equal doses, unless `text` states other amounts. */
function deriveDose(quantity: number, doseCount: number, unit: string, text: string) {
  if (VARIABLE_AMOUNT_PATTERN.test(text)) return undefined;
  const dose = roundHalfUp(quantity / doseCount, 6);
  if (doseCount > 1) {
    const isDivisible = Number.isInteger(roundHalfUp(dose / (unitSteps.get(unit) ?? 1), 6));
    if (!isDivisible || statesUnequalDoses(text)) return undefined;
  }
  const statedAmounts = [TIMED_AMOUNT_PATTERN, PER_TAKE_AMOUNT_PATTERN].flatMap((pattern) =>
    findNumbers(text, pattern),
  );
  return dose > 0 && statedAmounts.every((amount) => amount === dose) ? dose : undefined;
}

export function interpretDosage(drug: ScannedDrug): Dosage {
  const { form, quantity = 0 } = drug;
  const unit = unitAliases.get(drug.unit.toLowerCase()) ?? drug.unit;
  const text = toArabicNumerals([drug.usage, ...drug.supplements].join('\n'));
  if (form === 'asNeeded' || (form === 'herbal' && drug.countUnit === '回分')) {
    const dosePerTake = deriveDose(quantity, 1, unit, text);
    return { frequency: { kind: 'asNeeded' }, times: [], dosePerTake, unit };
  }

  const frequency = findFrequency(text);
  const doseCount = countDosesPerDay(text);
  if (doseCount === undefined || doseCount > recordLimits.doseTimeCount) {
    return {
      frequency: frequency.kind === 'daily' ? { kind: 'unknown' } : frequency,
      times: [],
      unit,
    };
  }

  const isMigalastat = MIGALASTAT_PATTERN.test(drug.name);
  const isQuantityPerDay = form === 'oral' || form === 'herbal';
  return {
    frequency: isMigalastat && frequency.kind === 'daily' ? { kind: 'unknown' } : frequency,
    times: proposeTimes(text, doseCount, isMigalastat),
    dosePerTake: isQuantityPerDay ? deriveDose(quantity, doseCount, unit, text) : undefined,
    hasUnequalDoses: doseCount > 1 && statesUnequalDoses(text),
    unit,
  };
}
