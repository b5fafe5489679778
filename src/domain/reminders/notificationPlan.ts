import { groupBy, sortBy } from '../collections';
import { formatRelativeDateTime, formatTime } from '../dateFormat';
import { addDays, toLocalDate, type DateRange } from '../dates';
import { isAnswered, listDoses, type Dose, type Treatment } from '../doses/doses';
import { addHonorific } from '../profiles';
import type { Profile, Visit } from '../records';
import { getReminderTime } from '../visits/visitReminder';

/** iOS keeps 64 pending notifications. */
const MAX_NOTIFICATION_COUNT = 60;

/** Longer than the longest dose interval, so that every medicine has its next alarm. */
const HORIZON_DAY_COUNT = 390;
const WINDOW_DAY_COUNT = 30;

/** What a notification is about. It is stored as the notification's `data`. */
export type NotificationTarget =
  | { kind: 'doses'; profileId: string; doseIds: string[] }
  | { kind: 'visit'; profileId: string; visitId: string }
  | { kind: 'app' };

/** The text shows on the lock screen, so it never names a medicine, a facility or the disease. */
interface PlannedNotification {
  id: string;
  fireAt: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ProfileAgenda {
  profile: Profile;
  /** With the logs of `getPlanningRange`. */
  treatment: Treatment;
  visits: Visit[];
  snoozes: { fireAt: string; doses: Dose[] }[];
}

export function getPlanningRange(now: Date): DateRange {
  const from = toLocalDate(now);
  return { from, to: addDays(from, HORIZON_DAY_COUNT - 1) };
}

const createDoseNotification = (profile: Profile, fireAt: string, doses: Dose[]) => ({
  fireAt,
  title: `${addHonorific(profile.displayName)}のお薬の時間です`,
  target: { kind: 'doses' as const, profileId: profile.id, doseIds: doses.map(({ id }) => id) },
});

/** Generates doses one window at a time, and stops once this profile alone exceeds the cap. */
function planDoseAlarms({ profile, treatment }: ProfileAgenda, now: Date): PlannedNotification[] {
  const medications = treatment.medications.filter(({ alarmOn }) => alarmOn);
  if (medications.length === 0) return [];

  const range = getPlanningRange(now);
  const nowInstant = now.toISOString();
  const alarms: PlannedNotification[] = [];
  let from = range.from;
  while (from <= range.to && alarms.length <= MAX_NOTIFICATION_COUNT) {
    const to = addDays(from, WINDOW_DAY_COUNT - 1);
    const dueDoses = listDoses({ ...treatment, medications }, { from, to }, now).filter(
      (dose) => !isAnswered(dose) && dose.dueAt > nowInstant,
    );
    for (const [dueAt, doses] of groupBy(dueDoses, (dose) => dose.dueAt)) {
      alarms.push({
        ...createDoseNotification(profile, dueAt, doses),
        id: `dose/${profile.id}/${dueAt}`,
        body: `${formatTime(dueAt)}のお薬が${doses.length}件あります`,
      });
    }
    from = addDays(to, 1);
  }
  return alarms;
}

const planSnoozes = ({ profile, snoozes }: ProfileAgenda, now: Date): PlannedNotification[] =>
  snoozes.flatMap(({ fireAt, doses }) => {
    const unansweredDoses = doses.filter((dose) => !isAnswered(dose));
    if (unansweredDoses.length === 0 || fireAt <= now.toISOString()) return [];
    return {
      ...createDoseNotification(profile, fireAt, unansweredDoses),
      id: `snooze/${unansweredDoses[0]?.id}/${fireAt}`,
      body: `まだ記録していないお薬が${unansweredDoses.length}件あります`,
    };
  });

const planVisitReminders = ({ profile, visits }: ProfileAgenda, now: Date): PlannedNotification[] =>
  visits.flatMap(({ id, status, startAt, reminderMinutesBefore }) => {
    const time = status === 'planned' && getReminderTime(startAt, reminderMinutesBefore, now);
    if (!time) return [];
    return {
      id: `visit/${id}`,
      fireAt: time.toISOString(),
      title: `${addHonorific(profile.displayName)}の通院のお知らせ`,
      body: `${formatRelativeDateTime(startAt, toLocalDate(time))}に通院の予定があります`,
      target: { kind: 'visit', profileId: profile.id, visitId: id },
    };
  });

/**
 * Returns the notifications of all profiles, soonest first. When more exist than the cap allows,
 * the last one asks the user to open the app, at the time of the first one that was omitted.
 */
export function planNotifications(
  agendas: readonly ProfileAgenda[],
  now: Date,
): PlannedNotification[] {
  const notifications = sortBy(
    agendas.flatMap((agenda) => [
      ...planDoseAlarms(agenda, now),
      ...planSnoozes(agenda, now),
      ...planVisitReminders(agenda, now),
    ]),
    ({ fireAt }) => fireAt,
  );
  if (notifications.length <= MAX_NOTIFICATION_COUNT) return notifications;

  return notifications
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map((notification, index) =>
      index < MAX_NOTIFICATION_COUNT - 1 ? notification : createOpenAppRequest(notification.fireAt),
    );
}

const createOpenAppRequest = (fireAt: string): PlannedNotification => ({
  id: 'open-app',
  fireAt,
  title: 'アプリを開いてください',
  body: 'お薬や通院の予定があります。アプリを開くと、この先のお知らせも届くようになります。',
  target: { kind: 'app' },
});
