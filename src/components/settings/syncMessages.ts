import type { FailureKind } from '../../services/api/failureKind';

export const syncFailureMessages: Record<FailureKind, string> = {
  network: 'サーバーに接続できません。\n通信の状態を確かめてください。',
  server: 'サーバーが応答できない状態です。\nしばらくお待ちください。',
  unauthorized: 'もう一度サインインしてください。',
  device: '端末のデータを読み書きできません。\n空き容量を確かめてください。',
};
