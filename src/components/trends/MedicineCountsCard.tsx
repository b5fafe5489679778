import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatShortDate } from '../../domain/dateFormat';
import type { MedicineStatistics } from '../../domain/statistics/doses';
import { LegendItem } from '../charts/ChartLegend';
import { ProportionBar } from '../charts/ProportionBar';
import { AppText } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import { listOutcomes } from './describeDoses';
import { useCardWidth } from './useCardWidth';

export function MedicineCountsCard({ medicines }: { medicines: readonly MedicineStatistics[] }) {
  return (
    <Card>
      <CardHeading icon="pill-multiple" tone="medicine" title="お薬ごとの回数" />
      {medicines.map((medicine) => (
        <Fragment key={medicine.medication.id}>
          <Divider />
          <MedicineCounts medicine={medicine} />
        </Fragment>
      ))}
    </Card>
  );
}

function MedicineCounts({ medicine }: { medicine: MedicineStatistics }) {
  const { medication, regimenText, counts, asNeeded, extraCount, changes } = medicine;
  const hasDoses = counts.total + asNeeded.doseCount + extraCount > 0;
  return (
    <View accessible style={styles.medicine}>
      <View>
        <AppText isBold>{medication.name}</AppText>
        <AppText variant="secondary" isMuted>
          {regimenText}
        </AppText>
      </View>
      {counts.total > 0 && <ScheduledCounts medicine={medicine} />}
      {asNeeded.doseCount > 0 && (
        <AppText variant="secondary" isBold>
          使った回数 {asNeeded.doseCount}回・使った日 {asNeeded.dates.length}日
        </AppText>
      )}
      {extraCount > 0 && <AppText variant="secondary">予定外の記録 {extraCount}回</AppText>}
      {!hasDoses && <AppText variant="secondary">この期間の記録はありません</AppText>}
      {changes.map(({ date, description }, index) => (
        <AppText key={index} variant="secondary" isMuted>
          {formatShortDate(date)} {description}
        </AppText>
      ))}
    </View>
  );
}

function ScheduledCounts({ medicine: { medication, counts } }: { medicine: MedicineStatistics }) {
  const parts = listOutcomes(medication.route)
    .map(({ status, ...style }) => ({ ...style, count: counts[status] }))
    .filter(({ count }) => count > 0);
  return (
    <>
      <ProportionBar parts={parts} width={useCardWidth()} />
      <View style={styles.legend}>
        <AppText variant="secondary" isBold>
          予定 {counts.total}回
        </AppText>
        {parts.map(({ mark, color, label, count }) => (
          <LegendItem key={label} mark={mark} color={color} label={`${label} ${count}`} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  medicine: { gap: spacing.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
