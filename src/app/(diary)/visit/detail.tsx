import { useLocalSearchParams } from 'expo-router';
import { NotFoundState } from '../../../components/layout/NotFoundState';
import { StackScreen } from '../../../components/layout/StackScreen';
import { ActiveProfileChip } from '../../../components/profiles/ProfileChip';
import { Button } from '../../../components/ui/Button';
import { QueryView } from '../../../components/ui/QueryView';
import { VisitDetail } from '../../../components/visits/VisitDetail';
import { openCompletionForm } from '../../../components/visits/visitNavigation';
import { useVisits } from '../../../hooks/useVisits';

export default function VisitDetailRoute() {
  const params = useLocalSearchParams<{ id?: string }>();
  const query = useVisits();
  const visit = query.data?.find(({ id }) => id === params.id);
  const footer = visit?.status === 'planned' && (
    <Button icon="check" label="受診済みにする" onPress={() => openCompletionForm(visit)} />
  );
  return (
    <StackScreen title="通院" headerRight={<ActiveProfileChip />} footer={footer}>
      <QueryView query={query}>
        {(visits) =>
          visit ? (
            <VisitDetail
              visit={visit}
              nextVisit={visits.find(({ id }) => id === visit.nextVisitId)}
            />
          ) : (
            <NotFoundState noun="通院" />
          )
        }
      </QueryView>
    </StackScreen>
  );
}
