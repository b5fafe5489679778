import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatRelativeDateTime } from '../../domain/dateFormat';
import type { DoseAnswer } from '../../domain/doses/doseLogs';
import { isAnswered, type Dose } from '../../domain/doses/doses';
import { getTakeLabel } from '../../domain/medicines/medication';
import { formatAmount } from '../../domain/medicines/regimenText';
import { useToday } from '../../hooks/useClock';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { openDoseLog } from './doseRoutes';
import { DoseStatusBadge } from './DoseStatusBadge';
import { routeIcons } from './medicineIcons';

interface TakeDoseCardProps {
  dose: Dose;
  /** Adds buttons that answer this dose alone. */
  onAnswer?: (status: DoseAnswer['status']) => unknown;
}

export function TakeDoseCard({ dose, onAnswer }: TakeDoseCardProps) {
  const today = useToday();
  const { log, status } = dose;
  const { name, route } = dose.medication;
  return (
    <Card>
      <View style={styles.summary}>
        <IconBadge isLarge icon={routeIcons[route]} tone="medicine" />
        <View style={styles.texts}>
          <AppText isBold>{name}</AppText>
          <View style={styles.amount}>
            <AppText variant="title">{formatAmount(dose)}</AppText>
            {status !== 'pending' && <DoseStatusBadge status={status} route={route} />}
          </View>
          {log?.takenAt && (
            <AppText variant="secondary" isMuted>
              {formatRelativeDateTime(log.takenAt, today)}
            </AppText>
          )}
        </View>
      </View>
      {log && isAnswered(dose) && (
        <Button
          isCompact
          variant="text"
          label="記録を見る"
          accessibilityLabel={`${name}の記録を見る`}
          onPress={() => openDoseLog(log)}
        />
      )}
      {onAnswer && !isAnswered(dose) && (
        <View style={styles.buttons}>
          <Button
            isCompact
            variant="text"
            label="スキップ"
            accessibilityLabel={`${name}をスキップ`}
            style={styles.button}
            onPress={() => onAnswer('skipped')}
          />
          <Button
            isCompact
            variant="outline"
            label={getTakeLabel(route)}
            accessibilityLabel={`${name}を${getTakeLabel(route)}`}
            style={styles.button}
            onPress={() => onAnswer('taken')}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
