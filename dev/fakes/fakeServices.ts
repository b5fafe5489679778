import type { Clock } from '../../src/services/device/system';
import type { Services } from '../../src/services/services';
import { createFakeCalendar } from './calendar';
import { createFakePictureSource } from './camera';
import { fakeDateTimePicker } from './dateTimePicker';
import { createMemoryFileStorage } from './fileStorage';
import { createMemoryStorage } from './memoryStorage';
import { createFakeNotificationScheduler } from './notificationScheduler';
import { createFakePdfPrinter, createFakeShareSheet } from './pdf';
import { createStandInServer } from './standInServer';
import { createFakeNetwork, createFakeSystemSettings, createMemoryTokenStorage } from './system';

/** One phone with every service in memory. Pass the same `standInServer` to connect two phones. */
export function createFakeServices<ClockType extends Clock>(
  clock: ClockType,
  standInServer = createStandInServer(),
) {
  const fileStorage = createMemoryFileStorage();
  const services = {
    ...createFakePictureSource(),
    server: { adapter: standInServer.adapter },
    identityProviders: [{ label: 'サインイン', requestCredential: async () => 'test-user' }],
    tokenStorage: createMemoryTokenStorage(),
    keyValueStorage: createMemoryStorage(),
    fileStorage,
    notificationScheduler: createFakeNotificationScheduler(clock),
    calendar: createFakeCalendar(),
    pdfPrinter: createFakePdfPrinter(fileStorage),
    shareSheet: createFakeShareSheet(),
    dateTimePicker: fakeDateTimePicker,
    systemSettings: createFakeSystemSettings(),
    network: createFakeNetwork(),
    haptics: { signalSelection: () => undefined, signalSuccess: () => undefined },
    clock,
    createId: () => `id-${Math.random().toString(36).slice(2)}`,
  } satisfies Services;
  return { ...services, standInServer };
}

export type FakeServices = ReturnType<typeof createFakeServices<Clock>>;
