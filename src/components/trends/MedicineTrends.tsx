import { useMedicineTrends, type TrendPeriod } from '../../hooks/useTrends';
import { describeAsNeededDoses, describeScheduledDoses } from './describeDoses';
import { InfusionHistoryCard } from './InfusionHistoryCard';
import { MedicineCountsCard } from './MedicineCountsCard';
import { EmptyTrends } from './NotEnoughData';
import { TrendCard } from './TrendCard';
import { TrendList } from './TrendList';

export function MedicineTrends({ period }: { period: TrendPeriod }) {
  const { range } = period;
  return (
    <TrendList period={period} query={useMedicineTrends(range)}>
      {(statistics) => {
        const { counts, medicines, infusions, asNeeded } = statistics;
        if (medicines.length === 0) return [<NoMedicines key="empty" />];
        const hasDoses = counts.total + infusions.items.length + asNeeded.doseCount > 0;
        return [
          !hasDoses && <NoDoses key="empty" />,
          counts.total > 0 && (
            <TrendCard key="scheduled" trend={describeScheduledDoses(statistics, range)} />
          ),
          infusions.items.length > 0 && (
            <InfusionHistoryCard key="infusions" infusions={infusions} />
          ),
          asNeeded.doseCount > 0 && (
            <TrendCard key="asNeeded" trend={describeAsNeededDoses(statistics, range)} />
          ),
          <MedicineCountsCard key="medicines" medicines={medicines} />,
        ].filter((card) => card !== false);
      }}
    </TrendList>
  );
}

function NoMedicines() {
  return (
    <EmptyTrends
      icon="pill"
      tone="medicine"
      message={'この期間のお薬はありません。\nお薬を追加すると、使った回数が見られます。'}
      entry={{ label: 'お薬を追加する', href: '/medicines' }}
    />
  );
}

function NoDoses() {
  return (
    <EmptyTrends
      icon="pill"
      tone="medicine"
      message={'この期間のお薬の記録はありません。\n記録すると、グラフになります。'}
      entry={{ label: 'お薬を記録する', href: '/dose/record' }}
    />
  );
}
