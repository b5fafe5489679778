import { formatFullDate, formatShortDay, formatTime } from '../domain/dateFormat';
import { toLocalDate, type DateRange } from '../domain/dates';
import { formatDecimal } from '../domain/numbers';
import { addHonorific } from '../domain/profiles';
import type { Profile } from '../domain/records';

export const NO_VALUE = '–';

export const toSingleLine = (text: string) => text.replace(/\s*\n\s*/g, ' ');

export const formatName = ({ displayName }: Profile) =>
  addHonorific(toSingleLine(displayName), ' ');

export const formatPeriod = ({ from, to }: DateRange) =>
  `${formatFullDate(from)} 〜 ${formatFullDate(to)}`;

export const formatDateTime = (instant: string) =>
  `${formatShortDay(toLocalDate(instant))} ${formatTime(instant)}`;

export const formatMean = (mean: number | undefined) =>
  mean === undefined ? NO_VALUE : formatDecimal(mean, 1);

export const formatFraction = (count: number, total: number) =>
  total === 0 ? NO_VALUE : `${count} / ${total}`;
