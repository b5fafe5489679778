import { sampleParent } from '../../../dev/sampleData/sampleFamily';
import { createAlarmMedicine, createReminderRuntime } from '../../../test/support/reminderFixtures';
import { moveDose } from '../../domain/doses/doseLogs';
import { readDosesById } from '../queries/dosesById';
import { applyDoseAction } from './doseActions';
import { syncNotifications } from './notificationSync';

const profileId = sampleParent.id;
const target = { profileId, doseIds: ['a:2027-01-10:12:00', 'b:2027-01-10:12:00'] };
const firstDoseTarget = { profileId, doseIds: target.doseIds.slice(0, 1) };

/** Two medicines whose shared alarm fired one minute ago. */
async function createRuntime() {
  const records = ['a', 'b'].flatMap((id) => createAlarmMedicine({ id }));
  const runtime = await createReminderRuntime(records);
  runtime.clock.setTime('2027-01-10T12:01');
  return runtime;
}

type TestRuntime = Awaited<ReturnType<typeof createRuntime>>;

const readDoses = ({ recordStore, clock }: TestRuntime) =>
  readDosesById(recordStore, profileId, target.doseIds, clock.now());

const readStatuses = async (runtime: TestRuntime) =>
  (await readDoses(runtime)).map(({ status }) => status);

const listSnoozes = async ({ notificationScheduler }: TestRuntime) =>
  (await notificationScheduler.listPending()).filter(({ id }) => id.startsWith('snooze/'));

test.each(['taken', 'skipped'] as const)('%s answers every dose of the alarm', async (action) => {
  const runtime = await createRuntime();
  await applyDoseAction(runtime, target, action);
  expect(await readStatuses(runtime)).toEqual([action, action]);
});

test('an answered dose keeps its answer', async () => {
  const runtime = await createRuntime();
  await applyDoseAction(runtime, firstDoseTarget, 'taken');
  await applyDoseAction(runtime, target, 'skipped');
  expect(await readStatuses(runtime)).toEqual(['taken', 'skipped']);
});

test('a repeated response changes nothing', async () => {
  const runtime = await createRuntime();
  await applyDoseAction(runtime, target, 'taken');
  const expectedDoses = await readDoses(runtime);
  runtime.clock.setTime('2027-01-10T12:30');
  await applyDoseAction(runtime, target, 'taken');
  expect(await readDoses(runtime)).toEqual(expectedDoses);
});

test("yesterday's missed dose is recorded at its due time", async () => {
  const runtime = await createRuntime();
  runtime.clock.setTime('2027-01-11T07:00');
  await applyDoseAction(runtime, firstDoseTarget, 'taken');
  const [dose] = await readDoses(runtime);
  expect(dose?.log?.takenAt).toBe(new Date('2027-01-10T12:00').toISOString());
});

test('a dose that was moved to another day can be answered', async () => {
  const runtime = await createRuntime();
  const dueAt = new Date('2027-01-15T09:00');
  const doses = await readDoses(runtime);
  await runtime.recordStore.saveRecords(doses.map((dose) => moveDose(dose, dueAt)));
  runtime.clock.setTime(dueAt);
  await applyDoseAction(runtime, target, 'taken');
  expect(await readStatuses(runtime)).toEqual(['taken', 'taken']);
});

test('the dose of a deleted medicine is ignored', async () => {
  const runtime = await createRuntime();
  await runtime.recordStore.deleteRecords(createAlarmMedicine({ id: 'a' }));
  expect(await applyDoseAction(runtime, firstDoseTarget, 'taken')).toEqual([]);
});

test('a snooze fires after 10 minutes', async () => {
  const runtime = await createRuntime();
  await applyDoseAction(runtime, target, 'snooze');
  expect(await listSnoozes(runtime)).toMatchObject([
    { fireAt: new Date('2027-01-10T12:11'), payload: { hasDoseActions: true, data: target } },
  ]);
});

test('a snooze stores no log that sync could send', async () => {
  const runtime = await createRuntime();
  await applyDoseAction(runtime, target, 'snooze');
  expect((await readDoses(runtime)).map(({ log }) => log)).toEqual([undefined, undefined]);
});

test('a second snooze replaces the first', async () => {
  const runtime = await createRuntime();
  await applyDoseAction(runtime, target, 'snooze');
  runtime.clock.setTime('2027-01-10T12:05');
  await applyDoseAction(runtime, target, 'snooze');
  expect(await listSnoozes(runtime)).toMatchObject([{ fireAt: new Date('2027-01-10T12:15') }]);
});

test("yesterday's missed dose can be snoozed", async () => {
  const runtime = await createRuntime();
  runtime.clock.setTime('2027-01-11T07:00');
  await applyDoseAction(runtime, target, 'snooze');
  expect(await listSnoozes(runtime)).toHaveLength(1);
});

test('answering the doses removes their snooze', async () => {
  const runtime = await createRuntime();
  await applyDoseAction(runtime, target, 'snooze');
  await applyDoseAction(runtime, target, 'taken');
  await syncNotifications(runtime);
  expect(await listSnoozes(runtime)).toEqual([]);
});
