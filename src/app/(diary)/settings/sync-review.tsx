import { StackScreen } from '../../../components/layout/StackScreen';
import { SyncReview } from '../../../components/settings/SyncReview';
import { QueryView } from '../../../components/ui/QueryView';
import { useSyncSummary } from '../../../hooks/useSync';

export default function SyncReviewRoute() {
  const query = useSyncSummary();
  return (
    <StackScreen title="同期の確認">
      <QueryView query={query}>{(summary) => <SyncReview summary={summary} />}</QueryView>
    </StackScreen>
  );
}
