import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface CameraAccessPromptProps {
  isDenied: boolean;
  onRequest(): Promise<unknown>;
}

export function CameraAccessPrompt({ isDenied, onRequest }: CameraAccessPromptProps) {
  const { systemSettings } = useRuntime();
  const allowAccess = useAction(
    isDenied ? () => systemSettings.openAppSettings() : onRequest,
    '端末の設定から、カメラを許可してください',
  );
  return isDenied ? (
    <EmptyState
      icon="camera-off-outline"
      tone="neutral"
      title="カメラを使えません"
      message={'端末の設定でカメラを許可すると、\nQRコードを読み取れます。'}
    >
      <Button label="設定を開く" variant="outline" onPress={allowAccess.run} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="qrcode-scan"
      tone="medicine"
      title="薬局のQRコードで追加"
      message={'明細書のお薬をまとめて追加できます。\n写真・お名前・生年月日は保存しません。'}
    >
      <Button label="カメラを使う" icon="camera" onPress={allowAccess.run} />
    </EmptyState>
  );
}
