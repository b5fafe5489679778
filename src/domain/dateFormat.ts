import { addDays, getWeekday, padTwoDigits, toLocalDate, type LocalDate } from './dates';

// Hermes implements Intl through slow platform calls, so dates are formatted by hand.

export const weekdayLabels = ['日', '月', '火', '水', '木', '金', '土'] as const;

const getMonth = (date: LocalDate) => Number(date.slice(5, 7));
export const getDayOfMonth = (date: LocalDate) => Number(date.slice(8, 10));

/** `日` */
export const formatWeekday = (date: LocalDate) => weekdayLabels[getWeekday(date)] ?? '';

/** `1/10` */
export const formatShortDate = (date: LocalDate) => `${getMonth(date)}/${getDayOfMonth(date)}`;

/** `1/10(日)` */
export const formatShortDay = (date: LocalDate) =>
  `${formatShortDate(date)}(${formatWeekday(date)})`;

/** `1月10日` */
export const formatMonthDay = (date: LocalDate) => `${getMonth(date)}月${getDayOfMonth(date)}日`;

/** `2027年1月10日` */
export const formatFullDate = (date: LocalDate) => `${date.slice(0, 4)}年${formatMonthDay(date)}`;

/** `1月10日(日)`, preceded by the year when it differs from the year of `today`. */
export function formatDay(date: LocalDate, today: LocalDate = date): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return `${isSameYear ? formatMonthDay(date) : formatFullDate(date)}(${formatWeekday(date)})`;
}

/** `今日`, `昨日`, `明日`, or the result of `formatDay`. */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return '今日';
  if (date === addDays(today, -1)) return '昨日';
  if (date === addDays(today, 1)) return '明日';
  return formatDay(date, today);
}

/** `8:05` */
export function formatTime(instant: Date | string): string {
  const date = new Date(instant);
  return `${date.getHours()}:${padTwoDigits(date.getMinutes())}`;
}

/** `今日 8:05` */
export const formatRelativeDateTime = (instant: Date | string, today: LocalDate) =>
  `${formatRelativeDay(toLocalDate(instant), today)} ${formatTime(instant)}`;

/** `45分`, `2時間` or `1時間30分` */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes}分`;
  return minutes === 0 ? `${hours}時間` : `${hours}時間${minutes}分`;
}
