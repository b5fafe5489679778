import type { ErrorBoundaryProps } from 'expo-router';
import { StatusScreen } from '../layout/StatusScreen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function CrashScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  return (
    <StatusScreen>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="画面を表示できませんでした"
        message={'保存した記録は消していません。\nもう一度開いてください。'}
      >
        <Button label="もう一度開く" onPress={retry} />
      </EmptyState>
    </StatusScreen>
  );
}
