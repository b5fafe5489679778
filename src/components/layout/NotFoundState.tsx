import { goBack } from '../../hooks/useLeaveGuard';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** For a route whose record was deleted. `noun` is what the screen calls that record. */
export function NotFoundState({ noun }: { noun: string }) {
  return (
    <EmptyState
      icon="file-search-outline"
      tone="neutral"
      title={`この${noun}は見つかりません`}
      message="変更か削除をされた可能性があります。"
    >
      <Button label="前の画面に戻る" variant="outline" onPress={goBack} />
    </EmptyState>
  );
}
