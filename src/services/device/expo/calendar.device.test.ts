import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from './calendar';

jest.mock('expo-calendar/legacy');
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Tokyo' }] }));

type EventDetails = Partial<ExpoCalendar.Event>;

const native = jest.mocked(ExpoCalendar);
const isIos = Platform.OS === 'ios';
const visit = {
  title: '通院',
  location: 'さくら病院',
  startAt: new Date('2027-02-01T01:00:00Z'),
  endAt: new Date('2027-02-01T02:00:00Z'),
};

const createNativeError = (code: string) => Object.assign(new Error(code), { code });

const createCalendar = (id: string, fields?: Partial<ExpoCalendar.Calendar>) =>
  ({
    id,
    allowsModifications: true,
    isVisible: true,
    isSynced: true,
    ...fields,
  }) as ExpoCalendar.Calendar;

/** Follows CalendarModule.swift and CalendarModule.kt. On iOS the first calendar is the default. */
function mockNativeCalendar(calendars = [createCalendar('personal')]) {
  const events = new Map<string, EventDetails>();
  native.getDefaultCalendarAsync.mockImplementation(async () => {
    if (!isIos) throw createNativeError('ERR_UNAVAILABLE');
    if (!calendars[0]) throw createNativeError('ERR_DEFAULT_CALENDAR_NOT_FOUND');
    return calendars[0];
  });
  native.getCalendarsAsync.mockResolvedValue(calendars);
  native.createEventAsync.mockImplementation(async (calendarId, details) => {
    const id = String(events.size + 1);
    events.set(id, { ...details, calendarId });
    return id;
  });
  native.getEventAsync.mockImplementation(async (id) => {
    if (events.has(id)) return events.get(id) as ExpoCalendar.Event;
    throw createNativeError(isIos ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND');
  });
  native.updateEventAsync.mockImplementation(async (id, details = {}) => {
    if (events.has(id)) events.set(id, details);
    else if (isIos) throw createNativeError('ERR_EVENT_NOT_FOUND');
    return id;
  });
  native.deleteEventAsync.mockImplementation(async (id) => {
    if (!events.delete(id) && !isIos) throw createNativeError('E_EVENT_NOT_DELETED');
  });
  return events;
}

test('creates an event in the time zone of the system', async () => {
  const events = mockNativeCalendar();
  const eventId = await calendar.createEvent(visit);
  expect(events.get(String(eventId))).toEqual({
    calendarId: 'personal',
    title: '通院',
    location: 'さくら病院',
    startDate: visit.startAt,
    endDate: visit.endAt,
    timeZone: 'Asia/Tokyo',
  });
});

test('returns undefined when the phone has no calendar', async () => {
  mockNativeCalendar([]);
  expect(await calendar.createEvent(visit)).toBeUndefined();
});

test('chooses the default calendar on iOS and the visible primary one on Android', async () => {
  const events = mockNativeCalendar([
    createCalendar('default'),
    createCalendar('holidays', { isPrimary: true, allowsModifications: false }),
    createCalendar('hidden', { isPrimary: true, isVisible: false }),
    createCalendar('local', { isPrimary: true, isSynced: false }),
    createCalendar('primary', { isPrimary: true }),
  ]);
  await calendar.createEvent(visit);
  expect(events.get('1')?.calendarId).toBe(isIos ? 'default' : 'primary');
});

test('updates an event', async () => {
  const events = mockNativeCalendar().set('1', { location: '前の病院' });
  expect(await calendar.updateEvent('1', visit)).toBe(true);
  expect(events.get('1')).toMatchObject({ location: 'さくら病院', timeZone: 'Asia/Tokyo' });
});

test('keeps the notes and alarms that the user added in a calendar app', async () => {
  const additions = { notes: '保険証', alarms: [{ relativeOffset: -30 }] };
  const events = mockNativeCalendar().set('1', additions);
  await calendar.updateEvent('1', visit);
  expect(events.get('1')).toMatchObject(additions);
});

test('reports that an event to update was removed', async () => {
  mockNativeCalendar();
  expect(await calendar.updateEvent('1', visit)).toBe(false);
});

test('does not treat a revoked permission as a removed event', async () => {
  native.getEventAsync.mockRejectedValue(createNativeError('E_MISSING_PERMISSIONS'));
  await expect(calendar.updateEvent('1', visit)).rejects.toThrow('E_MISSING_PERMISSIONS');
});

test('deletes an event', async () => {
  const events = mockNativeCalendar().set('1', {});
  await calendar.deleteEvent('1');
  expect(events.size).toBe(0);
});

test('succeeds when an event to delete was removed', async () => {
  mockNativeCalendar();
  await expect(calendar.deleteEvent('1')).resolves.toBeUndefined();
});
