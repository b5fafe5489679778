import { sizes } from '../../constants/theme';
import type { LocalDate } from '../../domain/dates';
import type { Timeline } from '../../services/queries/timeline';
import { Icon } from '../ui/Icon';
import type { DayMark } from '../ui/MonthCalendar';

/** The marks differ in shape: a drop for an infusion, a dot for anything else. */
const markKinds = {
  infusionDates: { label: '点滴の日', icon: 'water', size: sizes.iconSmall },
  recordedDates: { label: '記録あり', icon: 'circle', size: sizes.dot },
  mealDates: { label: '食事の記録あり', icon: 'circle', size: sizes.dot },
} as const;

/** A day gets the first mark of its scope that applies. */
const markScopes = { all: ['infusionDates', 'recordedDates'], meals: ['mealDates'] } as const;

export type MarkScope = keyof typeof markScopes;

function createMark(kind: keyof typeof markKinds, color: string): DayMark {
  const { label, icon, size } = markKinds[kind];
  return { label, symbol: <Icon name={icon} size={size} color={color} /> };
}

export const listMarks = (scope: MarkScope, color: string) =>
  markScopes[scope].map((kind) => createMark(kind, color));

export function getDayMark(
  timeline: Timeline | undefined,
  scope: MarkScope,
  date: LocalDate,
  color: string,
) {
  const kind = markScopes[scope].find((candidate) => timeline?.[candidate].has(date));
  return kind && createMark(kind, color);
}
