import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { getRangeEndingOn, type DateRange, type LocalDate } from '../domain/dates';
import { getDoseStatistics, type DoseStatistics } from '../domain/statistics/doses';
import { readStatisticsTreatment } from '../services/queries/treatment';
import { readMealTrends, readSymptomTrends, readVitalTrends } from '../services/queries/trends';
import type { RecordReader } from '../services/storage/recordReader';
import { useNow, useToday } from './useClock';
import { useActiveProfile } from './useProfiles';
import { useSelectedDate } from './useSelectedDate';
import { useStoreQuery, type QueryState } from './useStoreQuery';

const trendTabs = ['symptoms', 'vitals', 'meals', 'medicines'] as const;
export type TrendTab = (typeof trendTabs)[number];

export const trendDayCounts = [7, 30, 90];
const DEFAULT_DAY_COUNT = 30;

/** The route's `tab` parameter. The tab bar clears it, and the last tab then stays selected. */
export function useTrendTab() {
  const params = useLocalSearchParams<{ tab?: string }>();
  const [lastTab, setLastTab] = useState<TrendTab>('symptoms');
  const tab = trendTabs.find((name) => name === params.tab) ?? lastTab;
  if (tab !== lastTab) setLastTab(tab);
  const selectTab = (name: TrendTab) => router.setParams({ tab: name });
  return [tab, selectTab] as const;
}

/** The selected number of days, and their range, which always ends today. */
export function useTrendPeriod() {
  const today = useToday();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const range = useMemo(() => getRangeEndingOn(today, dayCount), [today, dayCount]);
  return { dayCount, setDayCount, range };
}

export type TrendPeriod = ReturnType<typeof useTrendPeriod>;

/** Returns a function that shows a day's records on Home. */
export function useOpenDate() {
  const [, selectDate] = useSelectedDate();
  return (date: LocalDate) => {
    selectDate(date);
    router.navigate('/');
  };
}

function useTrendQuery<Data>(
  tab: TrendTab,
  range: DateRange,
  read: (store: RecordReader, profileId: string, range: DateRange) => Promise<Data>,
) {
  const profileId = useActiveProfile().id;
  return useStoreQuery(['trends', tab, profileId, range], (store) => read(store, profileId, range));
}

export const useSymptomTrends = (range: DateRange) =>
  useTrendQuery('symptoms', range, readSymptomTrends);

export const useVitalTrends = (range: DateRange) => useTrendQuery('vitals', range, readVitalTrends);

export const useMealTrends = (range: DateRange) => useTrendQuery('meals', range, readMealTrends);

/** Follows the clock, because a pending dose becomes missed without a write. */
export function useMedicineTrends(range: DateRange): QueryState<DoseStatistics> {
  const now = useNow();
  const {
    data: treatment,
    isError,
    refetch,
  } = useTrendQuery('medicines', range, readStatisticsTreatment);
  const data = useMemo(
    () => treatment && getDoseStatistics(treatment, range, now),
    [treatment, range, now],
  );
  return { data, isError, refetch };
}
