import { useSymptomTrends, type TrendPeriod } from '../../hooks/useTrends';
import { describeMood, describeSymptoms } from './describeSymptoms';
import { EmptyTrends, type EntryLink } from './NotEnoughData';
import { TrendCard } from './TrendCard';
import { RecordedDays, TrendList } from './TrendList';

const symptomEntry: EntryLink = { label: '症状を記録する', href: '/symptom-entry' };
const moodEntry: EntryLink = { ...symptomEntry, label: '気分を記録する' };

export function SymptomTrends({ period }: { period: TrendPeriod }) {
  const query = useSymptomTrends(period.range);
  return (
    <TrendList
      period={period}
      query={query}
      accessory={<RecordedDays count={query.data?.recordedDates.length} period={period} />}
    >
      {(data) => {
        const cards = describeSymptoms(data, period.range).map((trend) => (
          <TrendCard key={trend.id} trend={trend} entry={symptomEntry} />
        ));
        const mood = describeMood(data, period.range);
        const moodCard = <TrendCard key={mood.id} trend={mood} entry={moodEntry} />;
        if (cards.length > 0) return [...cards, moodCard];
        const notice = <NoSymptoms key="empty" symptomFreeDayCount={data.recordedDates.length} />;
        return mood.rows.length > 0 ? [notice, moodCard] : [notice];
      }}
    </TrendList>
  );
}

function NoSymptoms({ symptomFreeDayCount }: { symptomFreeDayCount: number }) {
  return (
    <EmptyTrends
      icon="chart-line"
      tone="symptom"
      entry={symptomEntry}
      message={
        symptomFreeDayCount > 0
          ? `この期間の記録は「症状なし」の${symptomFreeDayCount}日分です。\n症状を記録すると、グラフになります。`
          : 'この期間の症状の記録はありません。\n記録すると、グラフになります。'
      }
    />
  );
}
