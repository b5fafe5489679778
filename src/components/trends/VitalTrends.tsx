import { router } from 'expo-router';
import { useVitalTrends, type TrendPeriod } from '../../hooks/useTrends';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { describeVitals } from './describeVitals';
import { EmptyTrends, type EntryLink } from './NotEnoughData';
import { TrendCard } from './TrendCard';
import { TrendList } from './TrendList';

const entry: EntryLink = { label: 'バイタルを記録する', href: '/vital-entry' };

export function VitalTrends({ period }: { period: TrendPeriod }) {
  const query = useVitalTrends(period.range);
  return (
    <TrendList
      period={period}
      query={query}
      accessory={
        <Button
          isCompact
          variant="outline"
          icon="plus"
          label="記録"
          accessibilityLabel="バイタルの記録を追加"
          onPress={() => router.push(entry.href)}
        />
      }
    >
      {(statistics) => {
        const listLink = <VitalListLink key="list" />;
        if (statistics.readings.length === 0) return [<NoVitals key="empty" />, listLink];
        const cards = describeVitals(statistics, period.range).map((trend) => (
          <TrendCard
            key={trend.id}
            trend={trend}
            entry={{ ...entry, label: `${trend.title}を記録する` }}
          />
        ));
        return [...cards.slice(0, 1), listLink, ...cards.slice(1)];
      }}
    </TrendList>
  );
}

function NoVitals() {
  return (
    <EmptyTrends
      icon="heart-pulse"
      tone="vital"
      message={'この期間のバイタルの記録はありません。\n記録すると、グラフになります。'}
      entry={entry}
    />
  );
}

function VitalListLink() {
  return (
    <RowGroup>
      <ListRow
        icon="format-list-bulleted"
        tone="vital"
        title="バイタルの一覧"
        subtitle="最新の値と、これまでの記録"
        onPress={() => router.push('/vitals')}
      />
    </RowGroup>
  );
}
