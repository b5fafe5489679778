import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { weekdayLabels } from '../../domain/dateFormat';
import { toInstant, toLocalDate } from '../../domain/dates';
import { MONDAY_FIRST_WEEKDAYS } from '../../domain/doses/schedules';
import type { FieldErrors } from '../../domain/input';
import { frequencyLabels, type RegimenInput } from '../../domain/medicines/regimen';
import { Divider } from '../ui/Card';
import { CheckboxChips, RadioChips } from '../ui/Chips';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldError } from '../ui/FieldError';
import { FieldRow } from '../ui/FieldRow';
import { toOptions } from '../ui/options';
import { NumberField, TextField } from '../ui/TextField';
import { SwitchRow } from '../ui/ToggleRows';
import { DoseTimeFields } from './DoseTimeFields';
import { LabeledField } from './LabeledField';

interface RegimenFieldsProps {
  /** Text is read once: change this component's `key` to replace it. */
  value: RegimenInput;
  onChange(value: RegimenInput): void;
  /** The messages of `parseRegimenInput`. */
  errors?: FieldErrors;
}

const weekdayOptions = MONDAY_FIRST_WEEKDAYS.map((value) => ({
  value: value as number,
  label: weekdayLabels[value],
}));

/** The amount, days, times and alarm of a medicine. Place it inside a `Card`. */
export function RegimenFields({ value, onChange, errors = {} }: RegimenFieldsProps) {
  const changeFields = (fields: Partial<RegimenInput>) => onChange({ ...value, ...fields });
  const { frequency } = value;
  const isScheduled = frequency !== 'asNeeded';
  return (
    <View style={styles.fields}>
      <FieldRow>
        {!(isScheduled && value.hasDosePerTime) && (
          <NumberField
            label="1回の量"
            isDecimal
            variant="heading"
            defaultValue={value.dosePerTake}
            error={errors.dosePerTake}
            onChangeText={(dosePerTake) => changeFields({ dosePerTake })}
          />
        )}
        <TextField
          label="単位"
          placeholder="錠、包、mL など"
          defaultValue={value.unit}
          error={errors.unit}
          onChangeText={(unit) => changeFields({ unit })}
        />
      </FieldRow>
      <LabeledField label="使う日">
        <RadioChips
          label="使う日"
          options={toOptions(frequencyLabels)}
          value={frequency}
          onChange={(selected) => changeFields({ frequency: selected })}
        />
      </LabeledField>
      {frequency === 'weekdays' && (
        <LabeledField label="曜日">
          <CheckboxChips
            label="曜日"
            options={weekdayOptions}
            values={value.weekdays}
            onChange={(weekdays) => changeFields({ weekdays })}
          />
          <FieldError message={errors.weekdays} />
        </LabeledField>
      )}
      {frequency === 'interval' && (
        <>
          <NumberField
            label="間隔（1日おきは2）"
            variant="heading"
            unit="日ごと"
            defaultValue={value.intervalDays}
            error={errors.intervalDays}
            onChangeText={(intervalDays) => changeFields({ intervalDays })}
          />
          <DateTimeField
            label="次の予定日"
            mode="date"
            value={toInstant(value.firstDate)}
            error={errors.firstDate}
            onChange={(date) => changeFields({ firstDate: toLocalDate(date) })}
          />
        </>
      )}
      {isScheduled && (
        <>
          <DoseTimeFields value={value} error={errors.times} onChange={changeFields} />
          <Divider />
          <SwitchRow
            title="アラーム"
            subtitle="時刻になったらお知らせします"
            isChecked={value.alarmOn}
            onChange={(alarmOn) => changeFields({ alarmOn })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
