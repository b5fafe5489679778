import { interpretDosage } from './dosage';
import type { DosageForm, ScannedDrug } from './notebook';
import type { ScanFailure } from './scanError';
import type { Duplicate } from './scanReview';

export const scanFailureMessages: Record<ScanFailure, string> = {
  unreadable:
    'コードを読み取れませんでした。明るい場所でもう一度お試しいただくか、手入力で追加してください。',
  prescriptionCode:
    'これは処方箋のコードです。薬局でもらう「お薬手帳用」のQRコードを読み取ってください。',
  foreignCode: 'お薬手帳用のQRコードではありません。',
  malformed: 'コードの内容を読み取れませんでした。検索か手入力で追加してください。',
  noDrugs: 'このコードには、お薬の情報が入っていませんでした。',
  alreadyScanned: 'このコードは読み取り済みです。残りのコードを読み取ってください。',
};

export const duplicateTexts: Record<Duplicate, { label: string; message: string }> = {
  active: {
    label: '使用中',
    message: '登録済みのため追加しません。量が変わったときは、お薬の一覧から変更できます。',
  },
  newer: { label: '重複', message: '新しい調剤日に同じお薬があるため、追加しません。' },
  sameDate: {
    label: '重複',
    message: '同じ調剤日に、同じ名前のお薬があります。使い方を見比べて選んでください。',
  },
};

const quantityLabels: Partial<Record<DosageForm, string>> = {
  oral: '1日',
  asNeeded: '1回',
  oralDrops: '全量',
  injection: '全量',
  topical: '全量',
};

/** The quantity, usage and supplements as the statement prints them: `1日2錠・朝夕食後`. */
export function describePrintedUsage(drug: ScannedDrug): string {
  const label = (drug.form && quantityLabels[drug.form]) ?? '';
  const quantity = drug.quantity && `${label}${drug.quantity}${interpretDosage(drug).unit}`;
  return [quantity, drug.usage, ...drug.supplements].filter(Boolean).join('・');
}
