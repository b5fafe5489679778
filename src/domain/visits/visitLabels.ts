import { formatDay, formatTime } from '../dateFormat';
import { getDaysBetween, toLocalDate, type LocalDate } from '../dates';
import type { Visit } from '../records';

export const visitTypeLabels = {
  consultation: '診察',
  infusion: '点滴',
  examination: '検査',
  other: 'その他',
} as const;

export const visitStatusLabels = {
  planned: '予定',
  done: '受診済み',
  cancelled: 'キャンセル',
} as const;

/** By `reminderMinutesBefore`. */
export const reminderLabels = {
  0: '予定の時刻',
  60: '1時間前',
  1440: '1日前',
  2880: '2日前',
} as const;

/** `1月19日(火) 10:00` */
export const formatVisitTime = (instant: Date | string, today: LocalDate) =>
  `${formatDay(toLocalDate(instant), today)} ${formatTime(instant)}`;

/** `みどり野総合病院 腎臓内科` */
export const formatVisitLocation = ({ facility, department }: Visit) =>
  department ? `${facility} ${department}` : facility;

/** `あと9日`, `明日`, `今日`, `昨日` or `3日前` */
export function formatCountdown({ startAt }: Visit, today: LocalDate): string {
  const dayCount = getDaysBetween(today, toLocalDate(startAt));
  if (dayCount === 0) return '今日';
  if (dayCount === 1) return '明日';
  if (dayCount === -1) return '昨日';
  return dayCount > 0 ? `あと${dayCount}日` : `${-dayCount}日前`;
}
