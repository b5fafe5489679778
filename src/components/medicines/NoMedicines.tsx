import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { AddMedicineOptions } from './AddMedicineOptions';

export function NoMedicines() {
  return (
    <>
      <EmptyState
        icon="pill"
        tone="medicine"
        title="使用中のお薬はありません"
        message={'登録すると、時刻をお知らせし、\n使った記録を診察レポートにまとめます'}
      />
      <Section title="お薬を追加する方法">
        <AddMedicineOptions />
      </Section>
    </>
  );
}
