import { goBack } from '../../hooks/useLeaveGuard';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function MedicineNotFound({ title = 'このお薬は見つかりません' }: { title?: string }) {
  return (
    <EmptyState
      icon="pill-off"
      tone="neutral"
      title={title}
      message="変更か削除をされた可能性があります。"
    >
      <Button label="前の画面に戻る" variant="outline" onPress={goBack} />
    </EmptyState>
  );
}
