import { useLocalSearchParams } from 'expo-router';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { StackScreen } from '../../../components/layout/StackScreen';
import { QueryView } from '../../../components/ui/QueryView';
import { VisitForm } from '../../../components/visits/VisitForm';
import { useIsCalendarEnabled } from '../../../hooks/useVisits';

export default function VisitEditRoute() {
  const query = useIsCalendarEnabled(useLocalSearchParams<{ id?: string }>().id);
  const isCalendarEnabled = query.data;
  if (isCalendarEnabled === undefined) {
    return (
      <StackScreen title="通院">
        <QueryView query={query}>{() => null}</QueryView>
      </StackScreen>
    );
  }
  return (
    <RecordLoader entityType="visit" title="通院">
      {(visit) => <VisitForm visit={visit} isCalendarEnabled={isCalendarEnabled} />}
    </RecordLoader>
  );
}
