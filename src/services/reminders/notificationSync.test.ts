import { sampleParent } from '../../../dev/sampleData/sampleFamily';
import { toInstantInJapan } from '../../../test/support/fixtures';
import { createAlarmMedicine, createReminderRuntime } from '../../../test/support/reminderFixtures';
import { createVisit } from '../../../test/support/visitFixtures';
import { removeAllNotifications, syncNotifications } from './notificationSync';

const visit = createVisit();

async function createScheduledRuntime() {
  const runtime = await createReminderRuntime([visit]);
  await syncNotifications(runtime);
  return runtime;
}

test('changing a visit moves its notification', async () => {
  const runtime = await createScheduledRuntime();
  await runtime.recordStore.saveRecords([
    { ...visit, startAt: toInstantInJapan('2027-01-21 14:00') },
  ]);
  await syncNotifications(runtime);
  expect(await runtime.notificationScheduler.listPending()).toMatchObject([
    { fireAt: new Date('2027-01-20T14:00') },
  ]);
});

test('cancelling a visit removes its notification', async () => {
  const runtime = await createScheduledRuntime();
  await runtime.recordStore.saveRecords([{ ...visit, status: 'cancelled' }]);
  await syncNotifications(runtime);
  expect(await runtime.notificationScheduler.listPending()).toEqual([]);
});

test('deleting a profile removes its notifications', async () => {
  const runtime = await createScheduledRuntime();
  await runtime.recordStore.deleteRecords([sampleParent]);
  await syncNotifications(runtime);
  expect(await runtime.notificationScheduler.listPending()).toEqual([]);
});

test('only dose notifications have the Taken, Skipped and Snooze buttons', async () => {
  const runtime = await createReminderRuntime([visit, ...createAlarmMedicine()]);
  await syncNotifications(runtime);
  const pending = await runtime.notificationScheduler.listPending();
  expect(pending.filter(({ payload }) => !payload.hasDoseActions).map(({ id }) => id)).toEqual([
    'visit/visit-1',
    'open-app',
  ]);
});

test('rescheduling days later refills the list to 60', async () => {
  const runtime = await createReminderRuntime(createAlarmMedicine());
  await syncNotifications(runtime);
  runtime.clock.setTime('2027-01-20T09:00');
  await syncNotifications(runtime);
  expect(await runtime.notificationScheduler.listPending()).toHaveLength(60);
});

test('a notification that is listed as pending is scheduled again', async () => {
  const runtime = await createScheduledRuntime();
  const schedule = jest.spyOn(runtime.notificationScheduler, 'schedule');
  await syncNotifications(runtime);
  expect(schedule).toHaveBeenCalledTimes(1);
});

test('nothing is scheduled without the permission', async () => {
  const runtime = await createReminderRuntime([visit]);
  runtime.notificationScheduler.setPermission('denied');
  await syncNotifications(runtime);
  expect(await runtime.notificationScheduler.listPending()).toEqual([]);
});

test('a run that is in progress at sign-out leaves no notification', async () => {
  const runtime = await createReminderRuntime(createAlarmMedicine());
  const run = syncNotifications(runtime);
  await runtime.recordStore.clear();
  await removeAllNotifications(runtime);
  await run;
  expect(await runtime.notificationScheduler.listPending()).toEqual([]);
});
