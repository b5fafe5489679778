export const visitTypeLabels = {
  consultation: '診察',
  infusion: '点滴',
  examination: '検査',
  other: 'その他',
} as const;

export const visitStatusLabels = {
  planned: '予定',
  done: '受診済み',
  cancelled: 'キャンセル',
} as const;
