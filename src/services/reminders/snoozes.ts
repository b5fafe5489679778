import { addSnooze, type Snooze } from '../../domain/reminders/snooze';
import type { Runtime } from '../runtime';

const DEVICE_VALUE_NAME = 'snoozes';

/** Rings again for `doseIds` after `SNOOZE_MINUTES`, on this device only. */
export async function snoozeDoses(runtime: Runtime, profileId: string, doseIds: string[]) {
  const { recordStore, clock } = runtime;
  const snoozes = (await recordStore.readDeviceValue<Snooze[]>(DEVICE_VALUE_NAME)) ?? [];
  await recordStore.writeDeviceValue(
    DEVICE_VALUE_NAME,
    addSnooze(snoozes, { profileId, doseIds }, clock.now()),
  );
}
