import { getCalendars } from 'expo-localization';
import type { Clock } from '../system';

/** Returns the IANA name of the system's current time zone. */
export const getSystemTimeZone = () => getCalendars()[0].timeZone ?? undefined;

/** Hermes caches the time zone for the life of the process. Call this at launch. */
export function createClock(): Clock {
  const launchTimeZone = getSystemTimeZone();
  return {
    now: () => new Date(),
    hasTimeZoneChanged: () => getSystemTimeZone() !== launchTimeZone,
  };
}
