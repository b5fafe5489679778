import { sizes } from '../../constants/theme';
import type { LocalDate } from '../../domain/dates';
import type { Timeline } from '../../services/queries/timeline';
import { Icon } from '../ui/Icon';
import type { DayMark } from '../ui/MonthCalendar';

export const createInfusionMark = (color: string): DayMark => ({
  label: '点滴の日',
  symbol: <Icon name="water" size={sizes.iconSmall} color={color} />,
});

export const createRecordMark = (color: string): DayMark => ({
  label: '記録あり',
  symbol: <Icon name="circle" size={sizes.dot} color={color} />,
});

/** The marks differ in shape: a drop for an infusion, a dot for any other record. */
export function getDayMark(timeline: Timeline | undefined, date: LocalDate, color: string) {
  if (timeline?.infusionDates.has(date)) return createInfusionMark(color);
  return timeline?.recordedDates.has(date) ? createRecordMark(color) : undefined;
}
