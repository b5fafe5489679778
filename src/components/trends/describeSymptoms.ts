import { colors, tones } from '../../constants/theme';
import { formatMonthDay } from '../../domain/dateFormat';
import type { DateRange } from '../../domain/dates';
import { formatDecimal, roundHalfUp } from '../../domain/numbers';
import type { ValueAxis } from '../../domain/statistics/axis';
import { formatMood } from '../../domain/symptoms/symptomEntry';
import type { SymptomTrendData } from '../../services/queries/trends';
import { NO_VALUE, type Trend } from './trend';

const severityAxis: ValueAxis = { min: 0, max: 10, ticks: [0, 5, 10] };
const moodAxis: ValueAxis = { min: 1, max: 5, ticks: [1, 2, 3, 4, 5] };

const formatMean = (mean: number | undefined) =>
  mean === undefined ? NO_VALUE : formatDecimal(mean, 1);

const formatNearestMood = (mean: number) => formatMood(roundHalfUp(mean));

/** One trend per symptom, the most frequent first. */
export function describeSymptoms(data: SymptomTrendData, range: DateRange): Trend[] {
  const { summaries, recordedDates, mood, infusionDates } = data;
  const moodsByDate = new Map(
    mood.dailyValues.map(({ date, value }) => [date, formatNearestMood(value)]),
  );
  return summaries.map(({ symptom, dailyValues, symptomDayCount, meanSeverity, maximum }) => ({
    id: symptom.id,
    title: symptom.label,
    icon: symptom.icon,
    tone: 'symptom',
    figures: [
      { label: 'あった日', value: `${symptomDayCount}`, suffix: `/${recordedDates.length}日` },
      { label: '強さの平均', value: formatMean(meanSeverity) },
      { label: '最大', value: `${maximum.value}`, suffix: `(${formatMonthDay(maximum.date)})` },
    ],
    chart: {
      kind: 'line',
      range,
      axis: severityAxis,
      infusionDates,
      series: [{ mark: 'dot', color: tones.symptom.color, values: dailyValues }],
    },
    columns: ['強さ', '気分'],
    rows: dailyValues.map(({ date, value }) => ({
      date,
      cells: [`${value}`, moodsByDate.get(date)],
    })),
  }));
}

export function describeMood({ mood, infusionDates }: SymptomTrendData, range: DateRange): Trend {
  const { dailyValues, mean } = mood;
  return {
    id: 'mood',
    title: '気分',
    icon: 'emoticon-outline',
    tone: 'primary',
    figures: [
      { label: '平均', value: formatMean(mean), suffix: '5段階中' },
      { label: '記録した日', value: `${dailyValues.length}`, suffix: '日' },
    ],
    chart: {
      kind: 'line',
      range,
      axis: moodAxis,
      infusionDates,
      series: [{ mark: 'dot', color: colors.primary, values: dailyValues }],
    },
    columns: ['5段階', '気分'],
    rows: dailyValues.map(({ date, value }) => ({
      date,
      cells: [`${roundHalfUp(value, 1)}`, formatNearestMood(value)],
    })),
    note: `1 ${formatMood(moodAxis.min)} 〜 5 ${formatMood(moodAxis.max)}。1日ごとの平均です。`,
  };
}
