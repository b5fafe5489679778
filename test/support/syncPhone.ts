import type { AxiosAdapter } from 'axios';
import { createFakeCalendar } from '../../dev/fakes/calendar';
import { createFaultInjector } from '../../dev/fakes/faultInjector';
import { createMemoryFileStorage } from '../../dev/fakes/fileStorage';
import { createFakeNotificationScheduler } from '../../dev/fakes/notificationScheduler';
import {
  createFakeClock,
  createFakeNetwork,
  createMemoryTokenStorage,
} from '../../dev/fakes/system';
import { signIn } from '../../src/services/account/session';
import { createRuntime } from '../../src/services/runtime';
import type { Services } from '../../src/services/services';
import { syncAccount } from '../../src/services/sync/syncAccount';
import { createCrashingStorage } from './crashingStorage';

export interface TestServer {
  adapter: AxiosAdapter;
  baseURL?: string;
}

/** The app's runtime in Node, without the services that need React Native. */
function startRuntime<PhoneServices extends Partial<Services>>(services: PhoneServices) {
  const { recordStore, apiTasks, syncEngine } = createRuntime(services as unknown as Services);
  const runtime = { ...(services as PhoneServices & Services), recordStore, apiTasks, syncEngine };
  return { ...runtime, sync: () => syncAccount(runtime), restart: () => startRuntime(services) };
}

/** A signed-in phone that syncs only when told to. `connection` injects faults into its requests. */
export async function createSyncPhone({ adapter, baseURL }: TestServer, credential = 'test-user') {
  const clock = createFakeClock('2027-01-10T08:00:00+09:00');
  const connection = createFaultInjector(adapter);
  const phone = startRuntime({
    clock,
    connection,
    server: { adapter: connection.adapter, baseURL },
    keyValueStorage: createCrashingStorage(),
    tokenStorage: createMemoryTokenStorage(),
    fileStorage: createMemoryFileStorage(),
    network: createFakeNetwork(),
    calendar: createFakeCalendar(),
    notificationScheduler: createFakeNotificationScheduler(clock),
  });
  await signIn(phone, credential, async () => true);
  connection.requests.length = 0;
  return phone;
}

export type SyncPhone = Awaited<ReturnType<typeof createSyncPhone>>;

/** Resolves after the promise chains that are ready have run. It needs real timers. */
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
