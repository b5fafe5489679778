import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMonthDay, formatRelativeDateTime, formatFullDate } from '../../domain/dateFormat';
import {
  getHistoryRange,
  listDoseHistory,
  type DoseHistoryItem,
} from '../../domain/doses/doseHistory';
import { getMatchRange } from '../../domain/doses/doseLogs';
import { getStatusLabel } from '../../domain/medicines/medication';
import { formatAmount } from '../../domain/medicines/regimenText';
import type { DoseSchedule, Medication } from '../../domain/records';
import { useNow, useToday } from '../../hooks/useClock';
import { useIsNarrow } from '../../hooks/useFontScale';
import { useTreatment } from '../../hooks/useTreatment';
import { AppText } from '../ui/AppText';
import { Card, RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/Section';
import { openDoseLog, openDoses } from './doseRoutes';
import { DoseStatusBadge } from './DoseStatusBadge';

interface DoseHistoryProps {
  medication: Medication;
  regimen: DoseSchedule | undefined;
}

export function DoseHistory({ medication, regimen }: DoseHistoryProps) {
  const now = useNow();
  const today = useToday();
  const [pageIndex, setPageIndex] = useState(0);
  const range = getHistoryRange(regimen, medication.endDate ?? today, pageIndex);
  // The newest page also lists the doses that were skipped in advance.
  const listedRange = pageIndex === 0 ? { ...range, to: getMatchRange(now).to } : range;
  const query = useTreatment(listedRange);
  return (
    <Section title="これまでの記録">
      <View style={styles.pager}>
        <IconButton
          icon="chevron-left"
          label="前の期間"
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <AppText variant="secondary" align="center" aria-live="polite" style={styles.range}>
          {`${formatFullDate(range.from)} 〜 ${formatMonthDay(range.to)}`}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="次の期間"
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </View>
      <QueryView query={query}>
        {(treatment) => (
          <HistoryRows
            medication={medication}
            items={listDoseHistory(treatment, medication, listedRange, now)}
          />
        )}
      </QueryView>
    </Section>
  );
}

function HistoryRows({ medication, items }: { medication: Medication; items: DoseHistoryItem[] }) {
  const { route, profileId } = medication;
  const today = useToday();
  const isNarrow = useIsNarrow();
  if (items.length === 0) {
    return (
      <Card>
        <AppText isMuted align="center">
          この期間の記録はありません
        </AppText>
      </Card>
    );
  }
  return (
    <RowGroup>
      {items.map((item) => (
        <ListRow
          key={item.id}
          title={formatRelativeDateTime(item.at, today)}
          subtitle={[
            isNarrow && getStatusLabel(item.status, route),
            formatAmount(item),
            item.log?.note,
          ]
            .filter(Boolean)
            .join('・')}
          subtitleLineCount={2}
          trailing={!isNarrow && <DoseStatusBadge status={item.status} route={route} />}
          onPress={() => (item.log ? openDoseLog(item.log) : openDoses(profileId, [item]))}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1 },
});
