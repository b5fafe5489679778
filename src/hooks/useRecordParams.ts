import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { getDefaultRecordTime } from '../domain/dates';
import type { RecordLocator } from '../domain/records';
import { useRuntime } from './useRuntime';

/** The route parameters that make a form edit `record`. `RecordLoader` reads them. */
export const toRecordParams = ({ id, profileId, partitionMonth }: RecordLocator) => ({
  id,
  ...(profileId && { profileId }),
  ...(partitionMonth && { partitionMonth }),
});

/** Returns the time of a new record: now, or the same time on the route's `date` parameter. */
export function useDefaultRecordTime(): Date {
  const { clock } = useRuntime();
  const { date } = useLocalSearchParams<{ date?: string }>();
  const [time] = useState(() =>
    getDefaultRecordTime(isValidDate(date) ? date : undefined, clock.now()),
  );
  return time;
}

const isValidDate = (text = '') =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(Date.parse(text));
