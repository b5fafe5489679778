import { weekdayLabels } from '../dateFormat';
import { hasDosePerTime, isAsNeeded, listWeekdays, type DosePattern } from '../doses/schedules';
import type { Medication } from '../records';

type Amount = Pick<Medication, 'dosePerTake' | 'unit'>;

/** `1錠` */
export const formatAmount = ({ dosePerTake, unit }: Partial<Amount>) =>
  `${dosePerTake ?? ''}${unit ?? ''}`;

/** `08:00` gives `8:00`. */
export const formatTimeOfDay = (timeOfDay: string) => timeOfDay.replace(/^0/, '');

/** `14日ごと`, `1日おき`, `毎週月・木曜` or `毎日` */
export function describeDays({ intervalDays, daysOfWeek }: DosePattern): string {
  if (intervalDays === 2) return '1日おき';
  if (intervalDays && intervalDays > 1) return `${intervalDays}日ごと`;
  const weekdays = listWeekdays(daysOfWeek ?? 0);
  if (weekdays.length === 0 || weekdays.length === weekdayLabels.length) return '毎日';
  return `毎週${weekdays.map((weekday) => weekdayLabels[weekday]).join('・')}曜`;
}

/** `12:00、20:00` */
export const describeTimes = ({ times }: DosePattern) =>
  times.map((time) => formatTimeOfDay(time.timeOfDay)).join('、');

/** `1回1錠`, or `8:00 1錠、20:00 2錠` when the amounts differ. */
export function describeAmounts(medication: Amount, pattern: DosePattern | undefined): string {
  const unit = pattern?.unit ?? medication.unit;
  const times = pattern?.times ?? [];
  const dosePerTake = times[0]?.dosePerTake ?? pattern?.dosePerTake ?? medication.dosePerTake;
  if (!hasDosePerTime(times)) return `1回${formatAmount({ dosePerTake, unit })}`;
  return times
    .map((time) => `${formatTimeOfDay(time.timeOfDay)} ${formatAmount({ ...time, unit })}`)
    .join('、');
}

/** `1回1錠・12:00、20:00`, `1回2瓶・14日ごと・10:00` or `1回1錠・頓服`. Daily is implied. */
export function describeRegimen(medication: Amount, pattern: DosePattern | undefined): string {
  const amounts = describeAmounts(medication, pattern);
  if (!pattern || isAsNeeded(pattern)) return `${amounts}・頓服`;
  const days = describeDays(pattern);
  return [
    amounts,
    days !== '毎日' && days,
    !hasDosePerTime(pattern.times) && describeTimes(pattern),
  ]
    .filter(Boolean)
    .join('・');
}
