import type { Visit } from '../../domain/records';
import { formatVisitTime } from '../../domain/visits/visitLabels';
import { useToday } from '../../hooks/useClock';
import { useVisitActions } from '../../hooks/useVisits';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { openVisit, openVisitForm, openVisitReport } from './visitNavigation';
import { VisitReminderRows } from './VisitReminderRows';
import { VisitSummary } from './VisitSummary';

export function VisitDetail({ visit, nextVisit }: { visit: Visit; nextVisit: Visit | undefined }) {
  const today = useToday();
  const { cancelVisit, replanVisit, deleteVisit } = useVisitActions(visit);
  const { status } = visit;
  return (
    <>
      <VisitSummary visit={visit}>
        {status === 'cancelled' ? (
          <Button
            isCompact
            variant="outline"
            icon="undo"
            label="予定に戻す"
            onPress={replanVisit}
          />
        ) : (
          <Button
            isCompact
            variant="outline"
            icon="pencil-outline"
            label="編集する"
            onPress={() => openVisitForm(visit)}
          />
        )}
      </VisitSummary>
      {!!visit.notes && (
        <Section title="メモ">
          <Card>
            <AppText selectable>{visit.notes}</AppText>
          </Card>
        </Section>
      )}
      {status !== 'cancelled' && (
        <RowGroup>
          <ListRow
            icon="file-chart-outline"
            tone="primary"
            title="診察レポートを作る"
            subtitle="前回の診察からの記録をまとめます"
            onPress={openVisitReport}
          />
          {nextVisit && (
            <ListRow
              icon="calendar-arrow-right"
              tone="visit"
              title="次回の通院"
              subtitle={formatVisitTime(nextVisit.startAt, today)}
              onPress={() => openVisit(nextVisit)}
            />
          )}
        </RowGroup>
      )}
      {status === 'planned' && (
        <>
          <VisitReminderRows visit={visit} />
          <Button
            variant="text"
            icon="calendar-remove-outline"
            label="予定をキャンセル"
            onPress={cancelVisit}
          />
        </>
      )}
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label="この通院を削除"
        onPress={deleteVisit}
      />
    </>
  );
}
