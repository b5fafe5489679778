import type { Visit } from '../../domain/records';
import { formatVisitTime } from '../../domain/visits/visitLabels';
import { useToday } from '../../hooks/useClock';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { openCompletionForm, openVisit } from './visitNavigation';

export function OverdueVisitRow({ visit, subtitle }: { visit: Visit; subtitle: string }) {
  const time = formatVisitTime(visit.startAt, useToday());
  return (
    <ListRow
      icon="clipboard-edit-outline"
      tone="visit"
      title={time}
      subtitle={subtitle}
      onPress={() => openVisit(visit)}
      action={
        <Button
          isCompact
          label="記録する"
          accessibilityLabel={`${time}の通院を記録する`}
          onPress={() => openCompletionForm(visit)}
        />
      }
    />
  );
}
