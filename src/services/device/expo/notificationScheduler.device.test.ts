import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createFakeClock } from '../../../../dev/fakes/system';
import { createNotificationScheduler } from './notificationScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const fireAt = new Date('2027-01-10T08:00:00+09:00');
const dose = { title: 'お薬', body: '時間です', hasDoseActions: true, data: { logIds: ['log'] } };

/** Follows EmitterModule.swift and ExpoSchedulingDelegate.kt. */
function createScheduler() {
  jest.resetAllMocks();
  const requests = new Map<string, Notifications.NotificationRequest>();
  const listeners = new Set<(response: Notifications.NotificationResponse) => unknown>();
  let lastResponse: Notifications.NotificationResponse | null = null;
  native.scheduleNotificationAsync.mockImplementation(async ({ identifier = '', ...request }) => {
    requests.set(identifier, { identifier, ...request } as Notifications.NotificationRequest);
    return identifier;
  });
  native.cancelScheduledNotificationAsync.mockImplementation(
    async (id) => void requests.delete(id),
  );
  native.getAllScheduledNotificationsAsync.mockImplementation(async () => [...requests.values()]);
  native.getLastNotificationResponse.mockImplementation(() => lastResponse);
  native.clearLastNotificationResponse.mockImplementation(() => void (lastResponse = null));
  native.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });

  async function emitResponse(id: string, actionIdentifier: string) {
    const notification = { request: requests.get(id) };
    const response = { actionIdentifier, notification } as Notifications.NotificationResponse;
    lastResponse = response;
    await Promise.all([...listeners].map((listener) => listener(response)));
  }

  const clock = createFakeClock('2027-01-10T07:00:00+09:00');
  return { scheduler: createNotificationScheduler(clock), clock, requests, emitResponse };
}

async function createSchedulerWithDose() {
  const context = createScheduler();
  await context.scheduler.schedule('dose', fireAt, dose);
  return context;
}

describe('scheduling', () => {
  test('lists a notification as it was scheduled', async () => {
    const { scheduler } = await createSchedulerWithDose();
    expect(await scheduler.listPending()).toEqual([{ id: 'dose', fireAt, payload: dose }]);
  });

  test('ignores a time that iOS would round into the past', async () => {
    const { scheduler, clock, requests } = createScheduler();
    await scheduler.schedule('dose', new Date(clock.now().getTime() + 999), dose);
    expect(requests.size).toBe(0);
  });

  test('registers the buttons of a dose, each of which opens the app', async () => {
    const { requests } = await createSchedulerWithDose();
    const options = { opensAppToForeground: true };
    expect(native.setNotificationCategoryAsync).toHaveBeenCalledWith(
      requests.get('dose')?.content.categoryIdentifier,
      ['taken', 'skipped', 'snooze'].map((identifier) =>
        expect.objectContaining({ identifier, options }),
      ),
    );
  });

  test('gives a visit reminder no buttons', async () => {
    const { scheduler, requests } = createScheduler();
    await scheduler.schedule('visit', fireAt, { ...dose, hasDoseActions: false });
    expect(requests.get('visit')?.content).not.toHaveProperty('categoryIdentifier');
  });

  test('creates high-importance channels on Android only', async () => {
    await createSchedulerWithDose();
    const channels = native.setNotificationChannelAsync.mock.calls.map(([id, { importance }]) => [
      id,
      importance,
    ]);
    const { HIGH } = Notifications.AndroidImportance;
    const androidChannels = ['dose', 'general'].map((id) => [id, HIGH]);
    expect(channels).toEqual(Platform.OS === 'android' ? androidChannels : []);
  });

  test('does not list an inexact alarm that is overdue', async () => {
    const { scheduler, clock } = await createSchedulerWithDose();
    clock.setTime('2027-01-10T08:10:00+09:00');
    expect(await scheduler.listPending()).toEqual([]);
  });

  test('dismissAll cancels an inexact alarm that is overdue', async () => {
    const { scheduler, clock, requests } = await createSchedulerWithDose();
    clock.setTime('2027-01-10T08:10:00+09:00');
    await scheduler.dismissAll();
    expect(requests.size).toBe(0);
  });
});

describe('responses', () => {
  test.each([
    [DEFAULT_ACTION, 'open'],
    ['taken', 'taken'],
    ['snooze', 'snooze'],
  ])('reports %s as %s', async (actionIdentifier, action) => {
    const { scheduler, emitResponse } = await createSchedulerWithDose();
    const listener = jest.fn();
    scheduler.subscribe(listener);
    await emitResponse('dose', actionIdentifier);
    expect(listener.mock.calls).toEqual([[{ id: 'dose', action, data: dose.data }]]);
  });

  test('reports the response that launched the app to the first subscriber only', async () => {
    const { scheduler, emitResponse } = await createSchedulerWithDose();
    await emitResponse('dose', 'taken');
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];
    scheduler.subscribe(firstListener);
    scheduler.subscribe(secondListener);
    expect(firstListener).toHaveBeenCalledTimes(1);
    expect(secondListener).not.toHaveBeenCalled();
  });

  test('dismisses the notification once the listener resolves', async () => {
    const { scheduler, emitResponse } = await createSchedulerWithDose();
    scheduler.subscribe(async () => undefined);
    await emitResponse('dose', 'taken');
    expect(native.dismissNotificationAsync).toHaveBeenCalledWith('dose');
  });

  test('keeps the notification when the listener rejects', async () => {
    const { scheduler, emitResponse } = await createSchedulerWithDose();
    scheduler.subscribe(() => Promise.reject(new Error('Disk full')));
    await expect(emitResponse('dose', 'taken')).rejects.toThrow('Disk full');
    expect(native.dismissNotificationAsync).not.toHaveBeenCalled();
  });
});

test.each([
  ['iOS before the prompt', 'undetermined', false, true, 'undetermined'],
  ['Android 13 before the prompt', 'denied', false, true, 'undetermined'],
  ['Android 13 with notifications off in Settings', 'denied', true, true, 'denied'],
  ['a final refusal', 'denied', false, false, 'denied'],
  ['consent', 'granted', true, true, 'granted'],
])('reads the permission for %s', async (_name, status, granted, canAskAgain, expected) => {
  const { scheduler } = createScheduler();
  const response = { status, granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
  native.getPermissionsAsync.mockResolvedValue(response);
  expect(await scheduler.getPermission()).toBe(expected);
});
