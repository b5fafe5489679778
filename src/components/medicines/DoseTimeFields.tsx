import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { toInstant, toTimeOfDay } from '../../domain/dates';
import { addDoseTime, removeDoseTime, type RegimenInput } from '../../domain/medicines/regimen';
import { useToday } from '../../hooks/useClock';
import { recordLimits } from '../../types/recordLimits';
import { Button } from '../ui/Button';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldError } from '../ui/FieldError';
import { FieldRow } from '../ui/FieldRow';
import { IconButton } from '../ui/IconButton';
import { NumberField } from '../ui/TextField';
import { CheckboxRow } from '../ui/ToggleRows';

interface DoseTimeFieldsProps {
  value: RegimenInput;
  error: string | undefined;
  onChange(fields: Partial<RegimenInput>): void;
}

export function DoseTimeFields({ value, error, onChange }: DoseTimeFieldsProps) {
  const today = useToday();
  const { times, hasDosePerTime } = value;
  const hasSeveralTimes = times.length > 1;

  function changeTime(index: number, fields: Partial<RegimenInput['times'][number]>) {
    onChange({
      times: times.map((time, other) => (other === index ? { ...time, ...fields } : time)),
    });
  }

  function changeDosePerTime(isChecked: boolean) {
    const filledTimes = times.map((time) => ({ ...time, dosePerTake: value.dosePerTake }));
    onChange({ hasDosePerTime: isChecked, times: filledTimes });
  }

  return (
    <View style={styles.list}>
      {times.map((time, index) => (
        // The amount fields are uncontrolled, so the rows remount when one is added or removed.
        <View key={`${index}/${times.length}`} style={styles.row}>
          <View style={styles.fields}>
            <FieldRow>
              <DateTimeField
                label={hasSeveralTimes ? `${index + 1}回目の時刻` : '時刻'}
                mode="time"
                value={toInstant(today, time.timeOfDay)}
                onChange={(date) => changeTime(index, { timeOfDay: toTimeOfDay(date) })}
              />
              {hasDosePerTime && (
                <NumberField
                  label={`${index + 1}回目の量`}
                  isDecimal
                  variant="heading"
                  unit={value.unit}
                  defaultValue={time.dosePerTake}
                  onChangeText={(dosePerTake) => changeTime(index, { dosePerTake })}
                />
              )}
            </FieldRow>
          </View>
          {hasSeveralTimes && (
            <View style={styles.remove}>
              <IconButton
                icon="close-circle-outline"
                label={`${index + 1}回目を削除`}
                onPress={() => onChange(removeDoseTime(value, index))}
              />
            </View>
          )}
        </View>
      ))}
      <FieldError message={error} />
      {times.length < recordLimits.doseTimeCount && (
        <Button
          isCompact
          variant="outline"
          icon="plus"
          label="時刻を追加"
          style={styles.add}
          onPress={() => onChange(addDoseTime(value))}
        />
      )}
      {(hasSeveralTimes || hasDosePerTime) && (
        <CheckboxRow
          title="時刻ごとに量を変える"
          isChecked={hasDosePerTime}
          onChange={changeDosePerTime}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  fields: { flex: 1 },
  remove: { height: sizes.input, justifyContent: 'center', marginRight: -spacing.sm },
  add: { alignSelf: 'flex-start' },
});
