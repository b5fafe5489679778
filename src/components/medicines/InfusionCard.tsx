import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../constants/theme';
import { formatShortDate, formatShortDay } from '../../domain/dateFormat';
import { getDaysBetween } from '../../domain/dates';
import type { MedicineSummary } from '../../domain/medicines/medicineList';
import { describeRegimen } from '../../domain/medicines/regimenText';
import { useToday } from '../../hooks/useClock';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { openMedicine } from './doseRoutes';
import { routeIcons } from './medicineIcons';

/** Beyond this many days, one segment stands for more than one day. */
const MAX_SEGMENT_COUNT = 28;

export function InfusionCard({ summary }: { summary: MedicineSummary }) {
  const { medication, regimen, lastIntake, nextDose } = summary;
  const today = useToday();
  const elapsedDays = lastIntake ? getDaysBetween(lastIntake.date, today) : 0;
  const lastText =
    lastIntake &&
    (elapsedDays === 0
      ? '前回 今日'
      : `前回 ${formatShortDate(lastIntake.date)} から${elapsedDays}日`);
  return (
    <Touchable onPress={() => openMedicine(medication)}>
      <Card style={styles.card}>
        <ListRow
          icon={routeIcons.infusion}
          tone="medicine"
          title={medication.name}
          subtitle={describeRegimen(medication, regimen)}
          trailing={<Icon name="chevron-right" size={sizes.iconMedium} />}
        />
        {lastIntake && nextDose && (
          <CycleBar
            elapsedDays={elapsedDays}
            totalDays={getDaysBetween(lastIntake.date, nextDose.date)}
          />
        )}
        <View style={styles.dates}>
          <AppText variant="secondary" isMuted>
            {lastText ?? '最近の記録はありません'}
          </AppText>
          {nextDose && (
            <AppText variant="secondary" isBold color={tones.medicine.color}>
              {`次回 ${nextDose.date === today ? '今日' : formatShortDay(nextDose.date)}`}
            </AppText>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

function CycleBar({ elapsedDays, totalDays }: { elapsedDays: number; totalDays: number }) {
  const segmentCount = Math.min(totalDays, MAX_SEGMENT_COUNT);
  const filledCount = Math.round((elapsedDays / totalDays) * segmentCount);
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filled]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: sizes.dot, borderRadius: radii.pill, backgroundColor: colors.border },
  filled: { backgroundColor: tones.medicine.color },
});
