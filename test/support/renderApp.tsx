import { renderRouter, screen } from 'expo-router/testing-library';
import { seedSession } from '../../dev/fakes/cachedSession';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createFakeClock } from '../../dev/fakes/system';
import { AppProvider } from '../../src/components/app/AppProvider';
import type { Draft } from '../../src/domain/records';
import { createRuntime } from '../../src/services/runtime';
import { resetStores } from './resetStores';

export const TEST_TIME = '2027-01-10T09:41:00+09:00';

export const createPhone = (now: Date | string = TEST_TIME) =>
  createFakeServices(createFakeClock(now));

interface AppOptions {
  /** Signs the phone in with these records before the app starts. */
  records?: Draft[];
  /** Pass the phone of an earlier render to restart the app on it. */
  phone?: ReturnType<typeof createPhone>;
  path?: string;
}

/** Starts the app on its real routes with fake services, and waits for the first screen. */
export async function renderApp({ records, phone = createPhone(), path = '/' }: AppOptions = {}) {
  resetStores();
  if (records) await seedSession(phone, records);
  const runtime = createRuntime(phone);
  renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProvider runtime={runtime}>{children}</AppProvider>,
  });
  await screen.findAllByRole('heading');
  return { phone, recordStore: runtime.recordStore };
}
