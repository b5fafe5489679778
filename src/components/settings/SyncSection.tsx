import { router } from 'expo-router';
import { formatRelativeDateTime } from '../../domain/dateFormat';
import { useToday } from '../../hooks/useClock';
import { useRuntime } from '../../hooks/useRuntime';
import { useSyncStatus, useSyncSummary } from '../../hooks/useSync';
import type { SyncSummary } from '../../services/sync/syncSummary';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/Section';
import { syncFailureMessages } from './syncMessages';

const openSyncReview = () => router.push('/settings/sync-review');

export function SyncSection() {
  const query = useSyncSummary();
  const { failure } = useSyncStatus();
  return (
    <Section title="データの同期">
      <QueryView query={query}>
        {(summary) => (
          <RowGroup>
            <SyncStatusRow summary={summary} />
            {summary.invalidRecords.length > 0 && (
              <ListRow
                icon="alert-circle-outline"
                tone="error"
                title="送信できない記録"
                value={`${summary.invalidRecords.length}件`}
                onPress={openSyncReview}
              />
            )}
            {summary.conflicts.length > 0 && (
              <ListRow
                icon="call-merge"
                tone="meal"
                title="重なった変更"
                value={`${summary.conflicts.length}件`}
                onPress={openSyncReview}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
      {failure && (
        <AppText variant="secondary" isMuted aria-live="polite">
          {`${syncFailureMessages[failure]}記録はこの端末に残り、あとで自動的に同期します。`}
        </AppText>
      )}
    </Section>
  );
}

function SyncStatusRow({ summary }: { summary: SyncSummary }) {
  const { pendingCount, invalidRecords, lastSyncedAt } = summary;
  const { syncEngine } = useRuntime();
  const { isSyncing, failure } = useSyncStatus();
  const today = useToday();
  const isWaiting = pendingCount > 0 || failure !== undefined;
  const waitingTitle = pendingCount > 0 ? `同期待ち ${pendingCount}件` : '同期待ち';
  const isComplete = !isWaiting && invalidRecords.length === 0;
  const idleTitle = isComplete ? '同期済み' : '一部が未送信';
  return (
    <ListRow
      icon={isComplete ? 'cloud-check-outline' : 'cloud-clock-outline'}
      tone={isComplete ? 'primary' : 'meal'}
      title={isWaiting ? waitingTitle : idleTitle}
      subtitle={lastSyncedAt && `最終 ${formatRelativeDateTime(lastSyncedAt, today)}`}
      action={
        <Button
          isCompact
          variant="outline"
          label={isSyncing ? '同期中' : '今すぐ同期'}
          isBusy={isSyncing}
          onPress={syncEngine.requestSync}
        />
      }
    />
  );
}
