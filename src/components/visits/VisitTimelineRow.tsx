import type { Visit } from '../../domain/records';
import { visitTypeLabels } from '../../domain/visits/visitLabels';
import { TimelineRow } from '../ui/TimelineRow';
import { visitIcons } from './visitIcons';
import { openVisit } from './visitNavigation';

export function VisitTimelineRow({ visit }: { visit: Visit }) {
  return (
    <TimelineRow
      at={visit.startAt}
      icon={visitIcons[visit.visitType]}
      tone="visit"
      title={visit.facility}
      subtitle={[visitTypeLabels[visit.visitType], visit.department, visit.notes]
        .filter(Boolean)
        .join('・')}
      onPress={() => openVisit(visit)}
    />
  );
}
