/** On which days a drug is taken. `unknown` means that the user must choose. */
export type Frequency =
  | { kind: 'daily' | 'asNeeded' | 'unknown' }
  | { kind: 'interval'; intervalDays: number }
  | { kind: 'weekdays'; weekdays: number[] };

const timingPatterns = {
  waking: /起床/,
  morning: /朝|毎食/,
  noon: /昼|毎食/,
  evening: /夕|晩|毎食/,
  bedtime: /就寝|就眠|寝る前|眠前/,
};

export type Timing = keyof typeof timingPatterns;

const KANJI_DIGITS = '一二三四五六七八九';
const WEEKDAY_NAMES = '日月火水木金土';
const HOURS_PER_DAY = 24;

/** A range, a limit or a condition. 起床時, 就寝時 and the like are times, not conditions. */
const VARIABLE_COUNT_PATTERN =
  /\d回?[~〜-]\d+(回|時間)|まで|適宜|指示|頓[服用]|とき|(?<!起床|就寝|就眠|空腹|食事?|同|定|\d)時(?!間)/;
const IRREGULAR_DAYS_PATTERN =
  /奇数日|偶数日|透析|月に?\d回|[ヶヵかカケ]月|休薬|漸[減増]|RP\s*\d|(?<!\d)(?!1日)\d+日おき|週間?おき|日目|以外|除[くい]/i;

/** Replaces the kanji numerals of 一日三回 and 分三 with digits. */
export const toArabicNumerals = (text: string) =>
  text.replace(/[一二三四五六七八九](?=[日回週錠])|(?<=分)[一二三四五六]/g, (numeral) =>
    String(KANJI_DIGITS.indexOf(numeral) + 1),
  );

export const findNumbers = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern), ([, digits]) => Number(digits));

export const findTimings = (text: string) =>
  (Object.keys(timingPatterns) as Timing[]).filter((timing) => timingPatterns[timing].test(text));

/** Returns the doses per dosing day, when every count and time in `text` agrees on one number. */
export function countDosesPerDay(text: string): number | undefined {
  if (VARIABLE_COUNT_PATTERN.test(text)) return undefined;
  const counts = new Set([
    ...findNumbers(text, /(?<![\d日回])分(\d+)/g),
    ...findNumbers(text, /(?<!\d)1日に?\s*(\d+)回/g),
    ...findNumbers(text, /(\d+)時間(?:毎|ごと)/g).map((hours) => HOURS_PER_DAY / hours),
  ]);
  const timingCount = findTimings(text).length;
  if (timingCount > 0) counts.add(timingCount);
  const [count = 0] = counts;
  return counts.size === 1 && Number.isInteger(count) && count > 0 ? count : undefined;
}

function findIntervalDays(text: string): number | undefined {
  if (/隔日|(?<!\d)1日(おき|置き)/.test(text)) return 2;
  if (/隔週/.test(text)) return 14;
  const [days] = findNumbers(text, /(\d+)日(?:に1[回度]|毎(?!食)|ごと)/g);
  const [weeks] = findNumbers(text, /(\d+)週間?(?:に?1[回度]|毎(?!食)|ごと)/g);
  return weeks === undefined ? days : weeks * 7;
}

/** 0 is Sunday. Reads 月・木曜日 and 月曜日と木曜日. */
function findWeekdays(text: string): number[] {
  const names = text.replace(/\d日|(?<=曜)日/g, ' ').match(/[日月火水木金土・、,と]+(?=曜)/g) ?? [];
  return [...WEEKDAY_NAMES].flatMap((name, weekday) =>
    names.join('').includes(name) ? [weekday] : [],
  );
}

/** Returns the days that `text` names, and `daily` when it names none. */
export function findFrequency(text: string): Frequency {
  if (IRREGULAR_DAYS_PATTERN.test(text)) return { kind: 'unknown' };
  const intervalDays = findIntervalDays(text) ?? 1;
  if (intervalDays > 1) return { kind: 'interval', intervalDays };
  if (/週に?\s*\d|毎週|曜/.test(text)) return { kind: 'weekdays', weekdays: findWeekdays(text) };
  // Any other mention of weeks, or of a list of weekdays, is not safely daily.
  return { kind: /週|[月火水木金土][・、,]?[火水木金土]/.test(text) ? 'unknown' : 'daily' };
}
