import { useLocalSearchParams } from 'expo-router';
import { StackScreen } from '../../../components/layout/StackScreen';
import { ActiveProfileChip } from '../../../components/profiles/ProfileChip';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryView } from '../../../components/ui/QueryView';
import { VisitDetail } from '../../../components/visits/VisitDetail';
import { openCompletionForm } from '../../../components/visits/visitNavigation';
import { goBack } from '../../../hooks/useLeaveGuard';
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
            <EmptyState
              icon="calendar-search"
              tone="neutral"
              title="この通院は見つかりません"
              message="すでに削除された可能性があります。"
            >
              <Button label="前の画面に戻る" variant="outline" onPress={goBack} />
            </EmptyState>
          )
        }
      </QueryView>
    </StackScreen>
  );
}
