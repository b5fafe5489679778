import { getPlanningRange, type ProfileAgenda } from '../../domain/reminders/notificationPlan';
import type { Snooze } from '../../domain/reminders/snooze';
import type { RecordStore } from '../storage/recordStore';
import { readDosesById } from './dosesById';
import { readTreatment } from './treatment';

export const SNOOZES_VALUE_NAME = 'snoozes';

export const readSnoozes = async (store: RecordStore) =>
  (await store.readDeviceValue<Snooze[]>(SNOOZES_VALUE_NAME)) ?? [];

/** Returns the input of `planNotifications`. Past dose logs are not read. */
export async function readAgendas(store: RecordStore, now: Date): Promise<ProfileAgenda[]> {
  const profiles = await store.readAccountCollection('profile');
  const snoozes = (await readSnoozes(store)).filter(({ fireAt }) => fireAt > now.toISOString());
  const readSnoozedDoses = async ({ profileId, doseIds, fireAt }: Snooze) => ({
    fireAt,
    doses: await readDosesById(store, profileId, doseIds, now),
  });
  return Promise.all(
    profiles.map(async (profile) => ({
      profile,
      treatment: await readTreatment(store, profile.id, getPlanningRange(now)),
      visits: await store.readCollection('visit', profile.id),
      snoozes: await Promise.all(
        snoozes.filter(({ profileId }) => profileId === profile.id).map(readSnoozedDoses),
      ),
    })),
  );
}
