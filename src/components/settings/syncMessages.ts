import type { FailureKind } from '../../services/api/failureKind';

export const syncFailureMessages: Record<FailureKind, string> = {
  network: 'サーバーに接続できません。通信の状態を確かめてください。',
  server: 'サーバーが応答できない状態です。しばらくお待ちください。',
  unauthorized: 'もう一度サインインしてください。',
  device: '端末のデータを読み書きできません。空き容量を確かめてください。',
};
