import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Visit } from '../../domain/records';
import {
  formatCountdown,
  formatVisitLocation,
  formatVisitTime,
  visitStatusLabels,
  visitTypeLabels,
} from '../../domain/visits/visitLabels';
import { useToday } from '../../hooks/useClock';
import { useIsNarrow } from '../../hooks/useFontScale';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import { visitIcons } from './visitIcons';

const statusTones = { planned: 'visit', done: 'primary', cancelled: 'neutral' } as const;

/** A visit's card, with `children` under its purpose. */
export function VisitSummary({ visit, children }: { visit: Visit; children?: ReactNode }) {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const { status, visitType } = visit;
  return (
    <Card>
      <CardHeading icon={visitIcons[visitType]} tone="visit" title={visitTypeLabels[visitType]}>
        <Badge
          label={status === 'planned' ? formatCountdown(visit, today) : visitStatusLabels[status]}
          tone={statusTones[status]}
        />
      </CardHeading>
      <View style={styles.texts}>
        <AppText variant={isNarrow ? 'heading' : 'title'}>
          {formatVisitTime(visit.startAt, today)}
        </AppText>
        <AppText>{formatVisitLocation(visit)}</AppText>
        {!!visit.purpose && (
          <AppText variant="secondary" isMuted>
            {visit.purpose}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.xxs } });
