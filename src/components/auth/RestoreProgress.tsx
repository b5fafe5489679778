import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import { useRuntime } from '../../hooks/useRuntime';
import { useSyncStatus } from '../../hooks/useSync';
import { syncFailureMessages } from '../settings/syncMessages';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

const formatCount = (count: number) => `${count.toLocaleString('ja-JP')}件`;

export function RestoreProgress() {
  const { syncEngine } = useRuntime();
  const { isSyncing, failure, progress } = useSyncStatus();
  const recordCount = progress?.recordCount ?? 0;

  if (failure && !isSyncing) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        tone="error"
        title="記録を読み込めませんでした"
        message={syncFailureMessages[failure]}
      >
        <Button label="続きから読み込む" onPress={syncEngine.requestSync} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title={recordCount === 0 ? '記録を確認しています' : '記録を読み込んでいます'}
      message={'アカウントに保存した記録を、\nこの端末に戻します。'}
    >
      <ActivityIndicator aria-label="読み込み中" size="large" color={colors.primary} />
      {recordCount > 0 && (
        <AppText variant="title" align="center" color={colors.primary} aria-live="polite">
          {formatCount(recordCount)}
        </AppText>
      )}
    </EmptyState>
  );
}
