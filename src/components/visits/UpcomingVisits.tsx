import type { Visit } from '../../domain/records';
import { partitionVisits } from '../../domain/visits/visitLists';
import { getReminderTime } from '../../domain/visits/visitReminder';
import { useNow, useToday } from '../../hooks/useClock';
import { NotificationBanner } from '../reminders/NotificationBanner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { FieldRow } from '../ui/FieldRow';
import { Section } from '../ui/Section';
import { OverdueVisitRow } from './OverdueVisitRow';
import { openVisit, openVisitReport } from './visitNavigation';
import { VisitRow } from './VisitRow';
import { VisitSummary } from './VisitSummary';

export function UpcomingVisits({ visits }: { visits: Visit[] }) {
  const now = useNow();
  const today = useToday();
  const { upcoming, overdue } = partitionVisits(visits, now);
  const [next, ...later] = upcoming;
  const hasReminder = upcoming.some((visit) =>
    getReminderTime(visit.startAt, visit.reminderMinutesBefore, now),
  );
  return (
    <>
      {hasReminder && <NotificationBanner />}
      {overdue.length > 0 && (
        <Section title="記録がまだの通院">
          <RowGroup>
            {overdue.map((visit) => (
              <OverdueVisitRow key={visit.id} visit={visit} subtitle={visit.facility} />
            ))}
          </RowGroup>
        </Section>
      )}
      {next ? (
        <Section title="次の通院">
          <VisitSummary visit={next}>
            <FieldRow>
              <Button
                isCompact
                variant="outline"
                label="くわしく見る"
                onPress={() => openVisit(next)}
              />
              <Button isCompact label="レポートを作る" onPress={openVisitReport} />
            </FieldRow>
          </VisitSummary>
        </Section>
      ) : (
        <EmptyState
          icon="calendar-heart"
          tone="visit"
          title="通院の予定はありません"
          message={'予定を入れておくと、\n前もってお知らせします'}
        />
      )}
      {later.length > 0 && (
        <Section title="その後の予定">
          <RowGroup>
            {later.map((visit) => (
              <VisitRow key={visit.id} visit={visit} referenceDate={today} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
