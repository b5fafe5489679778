import { router } from 'expo-router';
import { Fragment } from 'react';
import { groupBy } from '../../domain/collections';
import { formatDay } from '../../domain/dateFormat';
import type { LocalDate } from '../../domain/dates';
import type { ScannedDrug } from '../../domain/jahis/notebook';
import type { ReviewItem } from '../../domain/jahis/scanReview';
import { addHonorific } from '../../domain/profiles';
import type { Medication } from '../../domain/records';
import { useToday } from '../../hooks/useClock';
import { useActiveProfile } from '../../hooks/useProfiles';
import { useScanReviewForm } from '../../hooks/useScanReviewForm';
import { FormScreen } from '../layout/FormScreen';
import { ActiveProfileChip } from '../profiles/ProfileChip';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { ReviewItemCard } from './ReviewItemCard';

interface ScanReviewProps {
  drugs: readonly ScannedDrug[];
  medications: readonly Medication[];
}

function describeDispensing(drug: ScannedDrug, today: LocalDate) {
  const date = drug.dispensedOn ? `${formatDay(drug.dispensedOn, today)} 調剤` : '調剤日の記載なし';
  return {
    title: drug.isOtc ? '市販薬' : date,
    hint: [drug.clinic ?? drug.pharmacy, drug.department].filter(Boolean).join(' '),
  };
}

export function ScanReview({ drugs, medications }: ScanReviewProps) {
  const { displayName } = useActiveProfile();
  const today = useToday();
  const form = useScanReviewForm(drugs, medications);
  const { items } = form.values;
  const selectedCount = items.filter((item) => item.isSelected).length;
  const dispensings = groupBy(items.entries(), ([, { drug }]) =>
    Object.values(describeDispensing(drug, today)).join(),
  );

  const changeItem = (index: number, changed: ReviewItem) =>
    form.setValue(
      'items',
      items.map((item, other) => (other === index ? changed : item)),
    );

  return (
    <FormScreen
      title="読み取ったお薬"
      headerRight={<ActiveProfileChip />}
      form={{ ...form, isDirty: selectedCount > 0 }}
      saveLabel={
        selectedCount > 0
          ? `${addHonorific(displayName)}のお薬に${selectedCount}件追加`
          : '追加せずに閉じる'
      }
      onComplete={() => router.dismissTo('/medicines')}
    >
      <AppText variant="secondary" isMuted>
        時刻は目安です。量と時刻を、お薬の袋や説明書と見比べて確かめてください。
      </AppText>
      {[...dispensings].map(([key, entries]) => (
        <Fragment key={key}>
          {entries[0] && <Section {...describeDispensing(entries[0][1].drug, today)} />}
          {entries.map(([index, item]) => (
            <ReviewItemCard
              key={index}
              item={item}
              hasError={form.errors[index] !== undefined}
              onChange={(changed) => changeItem(index, changed)}
            />
          ))}
        </Fragment>
      ))}
    </FormScreen>
  );
}
