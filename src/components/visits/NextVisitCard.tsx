import { formatCountdown, formatVisitTime } from '../../domain/visits/visitLabels';
import { findHomeVisits } from '../../domain/visits/visitLists';
import { useToday } from '../../hooks/useClock';
import { useVisits } from '../../hooks/useVisits';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { OverdueVisitRow } from './OverdueVisitRow';
import { openVisit, openVisitReport } from './visitNavigation';

/** Home's timeline reads the same visits, and shows the error when they cannot be read. */
export function NextVisitCard() {
  const today = useToday();
  const { next, lastOverdue } = findHomeVisits(useVisits().data ?? [], today);
  if (!next && !lastOverdue) return null;
  return (
    <RowGroup>
      {lastOverdue && <OverdueVisitRow visit={lastOverdue} subtitle="通院の記録がまだです" />}
      {next && (
        <ListRow
          icon="hospital-building"
          tone="visit"
          title={formatVisitTime(next.startAt, today)}
          subtitle={`次の通院・${formatCountdown(next, today)}`}
          onPress={() => openVisit(next)}
          action={<Button isCompact variant="outline" label="レポート" onPress={openVisitReport} />}
        />
      )}
    </RowGroup>
  );
}
