import { useMealTrends, type TrendPeriod } from '../../hooks/useTrends';
import { countPlottedDays } from '../charts/chart';
import { describeMeals } from './describeMeals';
import { EmptyTrends, type EntryLink } from './NotEnoughData';
import { TrendCard } from './TrendCard';
import { RecordedDays, TrendList } from './TrendList';

const entry: EntryLink = { label: '食事を記録する', href: '/meal/edit' };

export function MealTrends({ period }: { period: TrendPeriod }) {
  const query = useMealTrends(period.range);
  return (
    <TrendList
      period={period}
      query={query}
      accessory={<RecordedDays count={query.data?.days.length} period={period} />}
    >
      {(statistics) => {
        if (statistics.mealCount === 0) return [<NoMeals key="empty" />];
        // The energy card always stays, because it lists the days that have only photos.
        return describeMeals(statistics, period.range)
          .filter(({ id, chart }) => id === 'kcal' || countPlottedDays(chart) > 0)
          .map((trend) => <TrendCard key={trend.id} trend={trend} entry={entry} />);
      }}
    </TrendList>
  );
}

function NoMeals() {
  return (
    <EmptyTrends
      icon="silverware-fork-knife"
      tone="meal"
      message={'この期間の食事の記録はありません。\n記録すると、グラフになります。'}
      entry={entry}
    />
  );
}
