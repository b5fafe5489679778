import { Redirect } from 'expo-router';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { CompletionForm } from '../../../components/visits/CompletionForm';

export default function VisitCompletionRoute() {
  return (
    <RecordLoader entityType="visit" title="通院を記録">
      {(visit) => (visit ? <CompletionForm visit={visit} /> : <Redirect href="/visits" />)}
    </RecordLoader>
  );
}
