import type { Calendar, CalendarEvent } from '../../src/services/device/calendar';
import { createFakePermission } from './system';

export function createFakeCalendar() {
  const events = new Map<string, CalendarEvent>();
  const permission = createFakePermission();
  let eventCount = 0;
  const calendar: Calendar = {
    ...permission,
    createEvent: async (event) => {
      const eventId = `event-${++eventCount}`;
      events.set(eventId, event);
      return eventId;
    },
    updateEvent: async (eventId, event) => {
      if (!events.has(eventId)) return false;
      events.set(eventId, event);
      return true;
    },
    deleteEvent: async (eventId) => void events.delete(eventId),
  };
  return { ...permission, ...calendar, events };
}
