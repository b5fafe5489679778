import { groupBy, sortBy } from '../collections';
import { isInRange, toLocalDate, type DateRange, type LocalDate } from '../dates';
import { getMean } from '../numbers';
import type { SymptomEntry } from '../records';
import { isRatedEntry } from '../symptoms/symptomEntry';
import { findSymptom, PAIN_CRISIS_ID, type Symptom } from '../symptoms/symptomTypes';

/** A day without a value has no element. Arrays of these are ordered oldest first. */
export interface DailyValue {
  date: LocalDate;
  value: number;
}

export interface SymptomSummary {
  symptom: Symptom;
  /** The day's highest severity, or 0 on a day with a symptom-free entry and no rating. */
  dailyValues: DailyValue[];
  /** Days with a value of 1 or more. */
  symptomDayCount: number;
  /** Over symptom days, unrounded. Undefined when the symptom was only ever rated 0. */
  meanSeverity: number | undefined;
  /** A repeated maximum has its latest date. */
  maximum: DailyValue;
}

export interface MoodSummary {
  /** The mean of the day's moods, unrounded. */
  dailyValues: DailyValue[];
  mean: number | undefined;
}

export interface PainCrisis {
  date: LocalDate;
  severity: number;
  entry: SymptomEntry;
}

export interface SymptomStatistics {
  /** Days with a rated symptom or a symptom-free entry, oldest first. */
  recordedDates: LocalDate[];
  /** Every rated symptom, by symptom days, then maximum, then the order of `symptoms`. */
  summaries: SymptomSummary[];
  mood: MoodSummary;
  crises: PainCrisis[];
}

interface RecordedDay {
  date: LocalDate;
  isSymptomFree: boolean;
  severities: Map<string, number>;
}

function toRecordedDay(date: LocalDate, entries: SymptomEntry[]): RecordedDay {
  const severities = new Map<string, number>();
  for (const { symptomTypeId, severity } of entries.flatMap((entry) => entry.items)) {
    severities.set(symptomTypeId, Math.max(severity, severities.get(symptomTypeId) ?? 0));
  }
  return { date, severities, isSymptomFree: entries.some((entry) => entry.symptomFree) };
}

function summarizeSymptom(symptom: Symptom, days: RecordedDay[]): SymptomSummary {
  const dailyValues: DailyValue[] = [];
  for (const { date, severities, isSymptomFree } of days) {
    const value = severities.get(symptom.id) ?? (isSymptomFree ? 0 : undefined);
    if (value !== undefined) dailyValues.push({ date, value });
  }
  const severities = dailyValues.map(({ value }) => value).filter((value) => value > 0);
  return {
    symptom,
    dailyValues,
    symptomDayCount: severities.length,
    meanSeverity: getMean(severities),
    maximum: dailyValues.reduce((maximum, day) => (day.value >= maximum.value ? day : maximum)),
  };
}

function summarizeMood(entriesByDate: [LocalDate, SymptomEntry[]][]): MoodSummary {
  const dailyValues = entriesByDate.flatMap(([date, entries]) => {
    const value = getMean(entries.flatMap((entry) => entry.mood ?? []));
    return value === undefined ? [] : [{ date, value }];
  });
  return { dailyValues, mean: getMean(dailyValues.map(({ value }) => value)) };
}

const listCrises = (date: LocalDate, entries: SymptomEntry[]): PainCrisis[] =>
  entries.flatMap((entry) => {
    const severity = entry.items.find((item) => item.symptomTypeId === PAIN_CRISIS_ID)?.severity;
    return severity ? [{ date, severity, entry }] : [];
  });

/** Entries outside `range` are ignored. */
export function getSymptomStatistics(
  entries: readonly SymptomEntry[],
  symptoms: readonly Symptom[],
  range: DateRange,
): SymptomStatistics {
  const sortedEntries = sortBy(entries, (entry) => entry.occurredAt);
  const entriesByDate = [
    ...groupBy(sortedEntries, (entry) => toLocalDate(entry.occurredAt)),
  ].filter(([date]) => isInRange(date, range));
  const days = entriesByDate
    .filter(([, dayEntries]) => dayEntries.some(isRatedEntry))
    .map(([date, dayEntries]) => toRecordedDay(date, dayEntries));

  const ratedIds = new Set(days.flatMap((day) => [...day.severities.keys()]));
  const summaries = sortBy(ratedIds, (id) => symptoms.findIndex((symptom) => symptom.id === id))
    .map((id) => summarizeSymptom(findSymptom(symptoms, id), days))
    .sort(
      (left, right) =>
        right.symptomDayCount - left.symptomDayCount || right.maximum.value - left.maximum.value,
    );

  return {
    recordedDates: days.map((day) => day.date),
    summaries,
    mood: summarizeMood(entriesByDate),
    crises: entriesByDate.flatMap(([date, dayEntries]) => listCrises(date, dayEntries)),
  };
}
