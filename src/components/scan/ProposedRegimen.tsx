import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '../../constants/theme';
import { toInstant, toLocalDate } from '../../domain/dates';
import { parseReviewItem, type ReviewItem } from '../../domain/jahis/scanReview';
import { frequencyLabels, toDosePattern } from '../../domain/medicines/regimen';
import { describeRegimen } from '../../domain/medicines/regimenText';
import { useToday } from '../../hooks/useClock';
import { RegimenFields } from '../medicines/RegimenFields';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RadioChips } from '../ui/Chips';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldError } from '../ui/FieldError';
import { toOptions } from '../ui/options';

interface ProposedRegimenProps {
  item: ReviewItem;
  /** True once the user has tried to save while this item is incomplete. */
  hasError: boolean;
  onChange(item: ReviewItem): void;
}

/** A summary of the proposed dose and times, or their fields when the user must complete them. */
export function ProposedRegimen({ item, hasError, onChange }: ProposedRegimenProps) {
  const today = useToday();
  const { value: regimen, errors } = parseReviewItem(item);
  const [needsInput] = useState(regimen === undefined);
  const [isEditing, setIsEditing] = useState(needsInput);

  if (regimen && !isEditing) {
    return (
      <>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <AppText isBold color={tones.medicine.color}>
              {describeRegimen(regimen, toDosePattern(regimen, today))}
            </AppText>
            {regimen.alarmOn && (
              <AppText variant="secondary" isMuted>
                アラームでお知らせします
              </AppText>
            )}
          </View>
          <Button
            isCompact
            variant="outline"
            label="変更"
            accessibilityLabel={`${item.drug.name}の量と時刻を変更`}
            onPress={() => setIsEditing(true)}
          />
        </View>
        {/* The code never states on which day an interval starts. */}
        {regimen.firstDate && (
          <DateTimeField
            label="次の予定日"
            mode="date"
            value={toInstant(regimen.firstDate)}
            onChange={(date) =>
              onChange({ ...item, regimen: { ...item.regimen, firstDate: toLocalDate(date) } })
            }
          />
        )}
      </>
    );
  }

  return (
    <>
      {needsInput && (
        <Banner
          icon="pencil-outline"
          tone="medicine"
          message="コードからは決められない項目があります。お薬の袋や説明書を見て入力してください。"
        />
      )}
      {item.hasFrequency ? (
        <RegimenFields
          value={item.regimen}
          errors={hasError ? errors : undefined}
          onChange={(input) => onChange({ ...item, regimen: input })}
        />
      ) : (
        <>
          <RadioChips
            label="使う日"
            options={toOptions(frequencyLabels)}
            value={undefined}
            onChange={(frequency) =>
              onChange({ ...item, hasFrequency: true, regimen: { ...item.regimen, frequency } })
            }
          />
          <FieldError message={hasError ? errors?.frequency : undefined} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
