import { formatRelativeDateTime } from '../../domain/dateFormat';
import { getUpcomingRange, listNextSession } from '../../domain/doses/doseAgenda';
import type { Medication } from '../../domain/records';
import { useNow, useToday } from '../../hooks/useClock';
import { useTreatment } from '../../hooks/useTreatment';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { openDoses } from './doseRoutes';

export function NextDoseRow({ medication }: { medication: Medication }) {
  const now = useNow();
  const today = useToday();
  const query = useTreatment(getUpcomingRange(today));
  return (
    <QueryView query={query}>
      {(treatment) => {
        const doses = listNextSession(treatment, medication, now);
        if (!doses[0]) return null;
        return (
          <RowGroup>
            <ListRow
              icon="calendar-clock"
              tone="medicine"
              title={formatRelativeDateTime(doses[0].dueAt, today)}
              subtitle={
                medication.route === 'infusion' ? '次の予定・記録や日にちの変更' : '次の予定'
              }
              onPress={() => openDoses(medication.profileId, doses)}
            />
          </RowGroup>
        );
      }}
    </QueryView>
  );
}
