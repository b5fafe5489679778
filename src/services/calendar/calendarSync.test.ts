import { createFakeCalendar } from '../../../dev/fakes/calendar';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createFakeClock } from '../../../dev/fakes/system';
import { sampleParent } from '../../../dev/sampleData/sampleFamily';
import { toInstantInJapan } from '../../../test/support/fixtures';
import { createVisit } from '../../../test/support/visitFixtures';
import type { Visit } from '../../domain/records';
import { createRecordStore } from '../storage/recordStore';
import {
  isCalendarEnabled,
  removeAllCalendarEvents,
  setCalendarEnabled,
  syncCalendarEvents,
} from './calendarSync';

const visit = createVisit({ purpose: 'ファブリー病の定期診察' });

async function createRuntime() {
  const clock = createFakeClock('2027-01-10T09:41');
  const recordStore = createRecordStore(createMemoryStorage(), clock);
  const calendar = createFakeCalendar();
  calendar.setPermission('granted');
  await recordStore.saveRecords([sampleParent, visit]);
  return { recordStore, calendar };
}

type TestRuntime = Awaited<ReturnType<typeof createRuntime>>;

async function createRuntimeWithEvent() {
  const runtime = await createRuntime();
  await setCalendarEnabled(runtime, visit, true);
  return runtime;
}

async function editVisit(runtime: TestRuntime, changes: Partial<Visit>) {
  await runtime.recordStore.saveRecords([{ ...visit, ...changes }]);
  await syncCalendarEvents(runtime);
}

const listEvents = ({ calendar }: TestRuntime) => [...calendar.events.values()];

test('the event names the profile and the facility, and nothing medical', async () => {
  expect(listEvents(await createRuntimeWithEvent())).toEqual([
    {
      title: '通院（さくら）',
      location: 'みどり野総合病院',
      startAt: new Date('2027-01-19T10:00'),
      endAt: new Date('2027-01-19T11:00'),
    },
  ]);
});

test('a visit whose toggle was never set on this phone has no event', async () => {
  const runtime = await createRuntime();
  await syncCalendarEvents(runtime);
  expect(listEvents(runtime)).toEqual([]);
});

test('changing a visit updates its event', async () => {
  const runtime = await createRuntimeWithEvent();
  await editVisit(runtime, { startAt: toInstantInJapan('2027-01-20 14:00') });
  expect(listEvents(runtime)).toMatchObject([{ startAt: new Date('2027-01-20T14:00') }]);
});

test('a pulled edit updates the event', async () => {
  const runtime = await createRuntimeWithEvent();
  const pulled = {
    ...visit,
    facility: 'あおば台眼科',
    updatedAt: toInstantInJapan('2027-01-11 08:00'),
  };
  await runtime.recordStore.mergeRecords([pulled], () => ({ ...pulled, syncState: 'synced' }));
  await syncCalendarEvents(runtime);
  expect(listEvents(runtime)).toMatchObject([{ location: 'あおば台眼科' }]);
});

test('cancelling a visit removes its event', async () => {
  const runtime = await createRuntimeWithEvent();
  await editVisit(runtime, { status: 'cancelled' });
  expect(listEvents(runtime)).toEqual([]);
});

test('undoing a cancellation restores the event', async () => {
  const runtime = await createRuntimeWithEvent();
  await editVisit(runtime, { status: 'cancelled' });
  await editVisit(runtime, { status: 'planned' });
  expect(listEvents(runtime)).toHaveLength(1);
});

test('a done visit keeps its event', async () => {
  const runtime = await createRuntimeWithEvent();
  await editVisit(runtime, { status: 'done' });
  expect(listEvents(runtime)).toHaveLength(1);
});

test.each([
  ['visit', visit],
  ['profile', sampleParent],
])('deleting the %s removes the event', async (_name, record) => {
  const runtime = await createRuntimeWithEvent();
  await runtime.recordStore.deleteRecords([record]);
  await syncCalendarEvents(runtime);
  expect(listEvents(runtime)).toEqual([]);
});

test('turning the toggle off removes the event', async () => {
  const runtime = await createRuntimeWithEvent();
  await setCalendarEnabled(runtime, visit, false);
  expect(listEvents(runtime)).toEqual([]);
});

test('an event deleted elsewhere is not re-created without an edit', async () => {
  const runtime = await createRuntimeWithEvent();
  runtime.calendar.events.clear();
  await syncCalendarEvents(runtime);
  expect(listEvents(runtime)).toEqual([]);
});

test('an event deleted elsewhere is re-created on the next edit', async () => {
  const runtime = await createRuntimeWithEvent();
  runtime.calendar.events.clear();
  await editVisit(runtime, { purpose: '採血' });
  expect(listEvents(runtime)).toHaveLength(1);
});

test('an event deleted elsewhere is not re-created by completing the visit', async () => {
  const runtime = await createRuntimeWithEvent();
  runtime.calendar.events.clear();
  await editVisit(runtime, { status: 'done' });
  expect(listEvents(runtime)).toEqual([]);
});

test('concurrent runs create one event', async () => {
  const runtime = await createRuntime();
  await Promise.all([setCalendarEnabled(runtime, visit, true), syncCalendarEvents(runtime)]);
  expect(listEvents(runtime)).toHaveLength(1);
});

test('a cancellation made without the permission applies once it is granted again', async () => {
  const runtime = await createRuntimeWithEvent();
  runtime.calendar.setPermission('denied');
  await editVisit(runtime, { status: 'cancelled' });
  expect(listEvents(runtime)).toHaveLength(1);

  runtime.calendar.setPermission('granted');
  await syncCalendarEvents(runtime);
  expect(listEvents(runtime)).toEqual([]);
});

test('an event that the calendar refuses to delete does not block a later visit', async () => {
  const runtime = await createRuntimeWithEvent();
  const laterVisit = createVisit({ id: 'visit-2' });
  jest.spyOn(runtime.calendar, 'deleteEvent').mockRejectedValue(new Error('Calendar is read-only'));
  await runtime.recordStore.saveRecords([{ ...visit, status: 'cancelled' }, laterVisit]);
  await expect(setCalendarEnabled(runtime, laterVisit, true)).rejects.toThrow('read-only');
  expect(listEvents(runtime)).toHaveLength(2);
});

test('the toggle turns off on a phone without a writable calendar', async () => {
  const runtime = await createRuntime();
  runtime.calendar.createEvent = async () => undefined;
  await setCalendarEnabled(runtime, visit, true);
  expect(await isCalendarEnabled(runtime.recordStore, visit.id)).toBe(false);
});

test('no event remains or returns after removeAllCalendarEvents', async () => {
  const runtime = await createRuntimeWithEvent();
  await removeAllCalendarEvents(runtime);
  await editVisit(runtime, { purpose: '採血' });
  expect(listEvents(runtime)).toEqual([]);
});
