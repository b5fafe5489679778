import { toLocalDate, type LocalDate } from '../../domain/dates';
import type { Visit } from '../../domain/records';
import {
  formatVisitLocation,
  formatVisitTime,
  visitStatusLabels,
  visitTypeLabels,
} from '../../domain/visits/visitLabels';
import { ListRow } from '../ui/ListRow';
import { visitIcons } from './visitIcons';
import { openVisit } from './visitNavigation';

interface VisitRowProps {
  visit: Visit;
  /** The row shows its year when it differs from this date's. By default it omits the year. */
  referenceDate?: LocalDate;
}

export function VisitRow({ visit, referenceDate = toLocalDate(visit.startAt) }: VisitRowProps) {
  const isCancelled = visit.status === 'cancelled';
  const label = isCancelled ? visitStatusLabels.cancelled : visitTypeLabels[visit.visitType];
  return (
    <ListRow
      icon={isCancelled ? 'calendar-remove-outline' : visitIcons[visit.visitType]}
      tone={isCancelled ? 'neutral' : 'visit'}
      title={formatVisitTime(visit.startAt, referenceDate)}
      subtitle={`${label}・${formatVisitLocation(visit)}`}
      onPress={() => openVisit(visit)}
    />
  );
}
