import { answerDose } from '../../domain/doses/doseLogs';
import { isAnswered, type Dose } from '../../domain/doses/doses';
import type { NotificationAction } from '../device/notificationScheduler';
import { readDosesById } from '../queries/dosesById';
import type { ReminderRuntime } from './notificationSync';
import { snoozeDoses } from './snoozes';

export type DoseAction = Exclude<NotificationAction, 'open'>;

/** Applies a notification's button to those of its doses that are unanswered, and returns them. */
export async function applyDoseAction(
  runtime: ReminderRuntime,
  { profileId, doseIds }: { profileId: string; doseIds: string[] },
  action: DoseAction,
): Promise<Dose[]> {
  const { recordStore, clock } = runtime;
  const now = clock.now();
  const doses = (await readDosesById(recordStore, profileId, doseIds, now)).filter(
    (dose) => !isAnswered(dose),
  );
  if (doses.length === 0) return doses;

  if (action === 'snooze') {
    const unansweredIds = doses.map(({ id }) => id);
    await snoozeDoses(runtime, profileId, unansweredIds);
  } else {
    await recordStore.saveRecords(doses.map((dose) => answerDose(dose, { status: action }, now)));
  }
  return doses;
}
