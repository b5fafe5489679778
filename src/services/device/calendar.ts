import type { Permission } from './system';

export interface CalendarEvent {
  title: string;
  location: string;
  startAt: Date;
  endAt: Date;
}

export interface Calendar extends Permission {
  /** Returns the event id, or `undefined` when the phone has no writable calendar. */
  createEvent(event: CalendarEvent): Promise<string | undefined>;
  /** Returns false when the event no longer exists. */
  updateEvent(eventId: string, event: CalendarEvent): Promise<boolean>;
  /** Succeeds when the event no longer exists. */
  deleteEvent(eventId: string): Promise<void>;
}
