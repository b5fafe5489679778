import type { Visit } from '../records';

export type ReminderMinutes = NonNullable<Visit['reminderMinutesBefore']>;

/** Returns `startAt` minus `minutesBefore`, or `undefined` unless that is still in the future. */
export function getReminderTime(
  startAt: Date | string,
  minutesBefore: ReminderMinutes | undefined,
  now: Date,
): Date | undefined {
  if (minutesBefore === undefined) return undefined;
  const time = new Date(new Date(startAt).getTime() - minutesBefore * 60_000);
  return time > now ? time : undefined;
}
