import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import {
  formatFullDate,
  formatShortDate,
  formatShortDay,
  formatTime,
} from '../../domain/dateFormat';
import type { LocalDate } from '../../domain/dates';
import { getTakeLabel } from '../../domain/medicines/medication';
import type { MedicineSummary } from '../../domain/medicines/medicineList';
import { describeAmounts, describeRegimen } from '../../domain/medicines/regimenText';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useRecordUnscheduledDose } from '../../hooks/useDoseActions';
import { useIsNarrow } from '../../hooks/useFontScale';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { openMedicine } from './doseRoutes';
import { routeIcons } from './medicineIcons';

function listFacts(summary: MedicineSummary, today: LocalDate) {
  const { medication, regimen, group, lastIntake, nextDose } = summary;
  if (medication.endDate) return [`${formatFullDate(medication.endDate)}に終了`];
  if (group !== 'asNeeded') {
    return [
      describeRegimen(medication, regimen),
      nextDose && `次回 ${formatShortDay(nextDose.date)}`,
    ];
  }
  const lastTime =
    lastIntake &&
    (lastIntake.date === today
      ? `今日 ${formatTime(lastIntake.takenAt)}`
      : formatShortDate(lastIntake.date));
  return [describeAmounts(medication, regimen), lastTime && `前回 ${lastTime}`];
}

export function MedicineRow({ summary }: { summary: MedicineSummary }) {
  const { medication, group } = summary;
  const { name, route, otc } = medication;
  const today = useToday();
  const isNarrow = useIsNarrow();
  const recording = useAction(useRecordUnscheduledDose());
  const subtitle = [otc && '市販薬', ...listFacts(summary, today)].filter(Boolean).join('・');
  const hasAlarm = medication.alarmOn && (group === 'daily' || group === 'periodic');
  return (
    <ListRow
      icon={group === 'asNeeded' ? 'medication' : routeIcons[route]}
      tone={group === 'stopped' ? 'neutral' : 'medicine'}
      title={name}
      subtitle={subtitle}
      accessibility={{ 'aria-label': `${name} ${subtitle}${hasAlarm ? ' アラームあり' : ''}` }}
      onPress={() => openMedicine(medication)}
      trailing={
        hasAlarm && (
          <View style={styles.icons}>
            <Icon name="bell-ring-outline" size={sizes.iconMedium} />
            {!isNarrow && <Icon name="chevron-right" size={sizes.iconMedium} />}
          </View>
        )
      }
      action={
        group === 'asNeeded' && (
          <Button
            isCompact
            variant="outline"
            label={getTakeLabel(route)}
            accessibilityLabel={`${name}を${getTakeLabel(route)}`}
            onPress={() => recording.run(medication)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ icons: { flexDirection: 'row', gap: spacing.sm } });
