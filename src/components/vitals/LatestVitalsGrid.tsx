import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '../../constants/theme';
import { formatRelativeDay } from '../../domain/dateFormat';
import { toLocalDate } from '../../domain/dates';
import type { VitalReading } from '../../domain/records';
import {
  formatMeasure,
  formatPressure,
  getPressure,
  measureNames,
  measures,
} from '../../domain/vitals';
import { useToday } from '../../hooks/useClock';
import type { LatestVitals } from '../../services/queries/latestVitals';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function LatestVitalsGrid({ latest }: { latest: LatestVitals }) {
  const pressure = latest.systolic && getPressure(latest.systolic);
  return (
    <View style={styles.grid}>
      <LatestValue
        label="血圧"
        unit="mmHg"
        reading={latest.systolic}
        text={pressure && formatPressure(pressure)}
      />
      {measureNames.map((name) => {
        const value = latest[name]?.[name];
        const { label, unit } = measures[name];
        return (
          <LatestValue
            key={name}
            label={label}
            unit={unit}
            reading={latest[name]}
            text={value === undefined ? undefined : formatMeasure(name, value)}
          />
        );
      })}
    </View>
  );
}

interface LatestValueProps {
  label: string;
  unit: string;
  reading: VitalReading | undefined;
  text: string | undefined;
}

function LatestValue({ label, unit, reading, text }: LatestValueProps) {
  const today = useToday();
  return (
    <Card accessible style={styles.card}>
      <AppText variant="secondary" isBold color={tones.vital.color}>
        {label}
      </AppText>
      <View style={styles.figure}>
        <AppText variant="title">{text ?? '–'}</AppText>
        {!!text && (
          <AppText variant="caption" isMuted>
            {unit}
          </AppText>
        )}
      </View>
      <AppText variant="caption" isMuted>
        {reading ? formatRelativeDay(toLocalDate(reading.at), today) : '最近の記録なし'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexBasis: '45%', flexGrow: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
