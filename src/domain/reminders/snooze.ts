export const SNOOZE_MINUTES = 10;
export const SNOOZE_MESSAGE = `${SNOOZE_MINUTES}分後にもう一度お知らせします`;

/** A request to notify again for doses of one profile. It belongs to one device. */
export interface Snooze {
  profileId: string;
  doseIds: string[];
  fireAt: string;
}

/** Returns `snoozes` with `doseIds` moved to a new snooze, and without those that have fired. */
export function addSnooze(
  snoozes: readonly Snooze[],
  { profileId, doseIds }: Omit<Snooze, 'fireAt'>,
  now: Date,
): Snooze[] {
  const remaining = snoozes
    .map((snooze) => ({ ...snooze, doseIds: snooze.doseIds.filter((id) => !doseIds.includes(id)) }))
    .filter((snooze) => snooze.doseIds.length > 0 && snooze.fireAt > now.toISOString());
  const fireAt = new Date(now.getTime() + SNOOZE_MINUTES * 60_000).toISOString();
  return [...remaining, { profileId, doseIds, fireAt }];
}
