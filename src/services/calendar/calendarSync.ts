import pLimit from 'p-limit';
import { HOUR_MS } from '../../domain/dates';
import type { Profile, Visit } from '../../domain/records';
import type { CalendarEvent } from '../device/calendar';
import type { Runtime } from '../runtime';
import type { RecordStore } from '../storage/recordStore';

type CalendarRuntime = Pick<Runtime, 'calendar' | 'recordStore'>;

/** A visit's 「カレンダーに追加」 toggle and event. Event ids are valid on this device only. */
interface CalendarLink {
  profileId: string;
  isEnabled: boolean;
  eventId?: string;
  /** The visit's `updatedAt` when its event was last written. */
  visitUpdatedAt?: string;
}

const DEVICE_VALUE_NAME = 'calendarLinks';
const EVENT_DURATION_MS = HOUR_MS;

/** Two concurrent runs would each create an event for the same visit. */
const serialize = pLimit(1);

/** Returns the links by visit id. */
const readLinks = async (store: RecordStore) =>
  (await store.readDeviceValue<Record<string, CalendarLink>>(DEVICE_VALUE_NAME)) ?? {};

/** `undefined` removes the link, because JSON omits it. */
const writeLink = async (store: RecordStore, visitId: string, link: CalendarLink | undefined) =>
  store.writeDeviceValue(DEVICE_VALUE_NAME, { ...(await readLinks(store)), [visitId]: link });

/** Calendars upload to the user's cloud account, so the type, department and purpose are omitted. */
const toCalendarEvent = (visit: Visit, profile: Profile): CalendarEvent => ({
  title: `通院（${profile.displayName}）`,
  location: visit.facility,
  startAt: new Date(visit.startAt),
  endAt: new Date(Date.parse(visit.startAt) + EVENT_DURATION_MS),
});

/** Returns the link to store, which is `link` itself when nothing changed. */
async function reconcileLink(
  { calendar }: CalendarRuntime,
  link: CalendarLink,
  profile: Profile | undefined,
  visit: Visit | undefined,
): Promise<CalendarLink | undefined> {
  const { profileId, isEnabled, eventId } = link;
  if (!isEnabled || !profile || !visit || visit.status === 'cancelled') {
    if (eventId) await calendar.deleteEvent(eventId);
    if (!isEnabled || !profile) return undefined;
    // The toggle stays on, so that undoing the cancellation or deletion restores the event.
    return eventId ? { profileId, isEnabled } : link;
  }
  if (visit.updatedAt === link.visitUpdatedAt) return link;

  const event = toCalendarEvent(visit, profile);
  const updatedLink = { ...link, visitUpdatedAt: visit.updatedAt };
  if (eventId && (await calendar.updateEvent(eventId, event))) return updatedLink;
  if (visit.status === 'done') return undefined;
  const createdId = await calendar.createEvent(event);
  return createdId === undefined ? undefined : { ...updatedLink, eventId: createdId };
}

/** Runs `task` for one item at a time, and throws the first error only after the last item. */
async function runForEach<Item>(items: readonly Item[], task: (item: Item) => Promise<void>) {
  const errors: unknown[] = [];
  for (const item of items) await task(item).catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

async function reconcileLinks(runtime: CalendarRuntime) {
  const { calendar, recordStore } = runtime;
  const links = Object.entries(await readLinks(recordStore));
  if (links.length === 0 || (await calendar.getPermission()) !== 'granted') return;

  const profiles = await recordStore.readAccountCollection('profile');
  const visitLists = await Promise.all(
    profiles.map(({ id }) => recordStore.readCollection('visit', id)),
  );
  const visitsById = new Map(visitLists.flat().map((visit) => [visit.id, visit]));
  await runForEach(links, async ([visitId, link]) => {
    const profile = profiles.find(({ id }) => id === link.profileId);
    const nextLink = await reconcileLink(runtime, link, profile, visitsById.get(visitId));
    if (nextLink !== link) await writeLink(recordStore, visitId, nextLink);
  });
}

/** Creates, updates and removes events so that they match the stored visits. */
export const syncCalendarEvents = (runtime: CalendarRuntime) =>
  serialize(() => reconcileLinks(runtime));

export const isCalendarEnabled = async (store: RecordStore, visitId: string) =>
  (await readLinks(store))[visitId]?.isEnabled ?? false;

/** Sets a saved visit's toggle and applies it. Without a writable calendar it ends up off. */
export const setCalendarEnabled = (
  runtime: CalendarRuntime,
  { id, profileId }: Pick<Visit, 'id' | 'profileId'>,
  isEnabled: boolean,
) =>
  serialize(async () => {
    const link = (await readLinks(runtime.recordStore))[id];
    if (!link && !isEnabled) return;
    await writeLink(runtime.recordStore, id, { ...link, profileId, isEnabled });
    await reconcileLinks(runtime);
  });

/** Call it before the store is cleared, which erases the event ids. */
export const removeAllCalendarEvents = ({ calendar, recordStore }: CalendarRuntime) =>
  serialize(async () => {
    if ((await calendar.getPermission()) === 'granted') {
      const links = Object.values(await readLinks(recordStore));
      const eventIds = links.flatMap(({ eventId }) => eventId ?? []);
      await runForEach(eventIds, (eventId) => calendar.deleteEvent(eventId));
    }
    await recordStore.writeDeviceValue(DEVICE_VALUE_NAME, {});
  });
