// The package's root API creates and finds events by two different identifiers on iOS.
import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { Calendar, CalendarEvent } from '../calendar';
import { getSystemTimeZone } from './clock';
import { ignoreErrorCodes } from './nativeError';
import { createPermission } from './permission';

/** The codes of iOS and Android. */
const EVENT_NOT_FOUND_CODES = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

/** Android has no default calendar. The primary calendar of a synced account is the closest. */
async function findWritableCalendar() {
  if (Platform.OS === 'ios') {
    return ignoreErrorCodes(
      ['ERR_DEFAULT_CALENDAR_NOT_FOUND'],
      ExpoCalendar.getDefaultCalendarAsync(),
    );
  }
  const calendars = await ExpoCalendar.getCalendarsAsync(ExpoCalendar.EntityTypes.EVENT);
  const writable = calendars.filter((entry) => entry.allowsModifications && entry.isVisible);
  const synced = writable.filter((entry) => entry.isSynced);
  return synced.find((entry) => entry.isPrimary) ?? synced[0] ?? writable[0];
}

/** For a missing event, an update succeeds silently on Android and a deletion rejects. */
const findEvent = (eventId: string) =>
  ignoreErrorCodes(EVENT_NOT_FOUND_CODES, ExpoCalendar.getEventAsync(eventId));

const toEventDetails = ({ title, location, startAt, endAt }: CalendarEvent) => ({
  title,
  location,
  startDate: startAt,
  endDate: endAt,
  timeZone: getSystemTimeZone(),
});

export const calendar: Calendar = {
  ...createPermission(
    ExpoCalendar.getCalendarPermissionsAsync,
    ExpoCalendar.requestCalendarPermissionsAsync,
  ),

  async createEvent(event) {
    const target = await findWritableCalendar();
    return target && ExpoCalendar.createEventAsync(target.id, toEventDetails(event));
  },

  async updateEvent(eventId, event) {
    const stored = await findEvent(eventId);
    if (!stored) return false;
    // An update resets omitted fields, including those that the user added in a calendar app.
    await ExpoCalendar.updateEventAsync(eventId, {
      ...toEventDetails(event),
      notes: stored.notes ?? '',
      alarms: stored.alarms ?? [],
    });
    return true;
  },

  async deleteEvent(eventId) {
    if (await findEvent(eventId)) await ExpoCalendar.deleteEventAsync(eventId);
  },
};
