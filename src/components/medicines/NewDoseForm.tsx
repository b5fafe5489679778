import { formatRelativeDateTime } from '../../domain/dateFormat';
import { findLatestRegimen } from '../../domain/doses/schedules';
import { getTakeLabel } from '../../domain/medicines/medication';
import { describeRegimen } from '../../domain/medicines/regimenText';
import { useToday } from '../../hooks/useClock';
import { useNewDoseForm } from '../../hooks/useDoseForms';
import { useDefaultRecordTime } from '../../hooks/useRecordParams';
import type { Medicines } from '../../services/queries/treatment';
import { RecordFormScreen } from '../layout/RecordFormScreen';
import { RowGroup } from '../ui/Card';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldError } from '../ui/FieldError';
import { Section } from '../ui/Section';
import { NumberField } from '../ui/TextField';
import { RadioRow } from '../ui/ToggleRows';
import { DoseNoteField } from './DoseNoteField';
import { routeIcons } from './medicineIcons';

/** Offers `medications`. A single one is selected from the start. */
export function NewDoseForm({ medications, schedules }: Medicines) {
  const today = useToday();
  const form = useNewDoseForm(medications, useDefaultRecordTime());
  const { values, errors, setValue, medication, nearestDose } = form;
  const defaultAmount = (!values.isExtra && nearestDose?.dosePerTake) || medication?.dosePerTake;

  return (
    <RecordFormScreen title="お薬を記録" form={form}>
      <DateTimeField
        label="日時"
        isLabelHidden
        isPastOnly
        value={values.takenAt}
        error={errors.takenAt}
        onChange={(time) => setValue('takenAt', time)}
      />
      <Section title="お薬">
        <FieldError message={errors.medication} />
        <RowGroup>
          {medications.map((option) => (
            <RadioRow
              key={option.id}
              icon={routeIcons[option.route]}
              tone="medicine"
              title={option.name}
              subtitle={describeRegimen(option, findLatestRegimen(schedules, option))}
              isChecked={option === medication}
              onChange={() => form.selectMedication(option)}
            />
          ))}
        </RowGroup>
      </Section>
      {nearestDose && (
        <Section title="どの回の記録ですか？">
          <RowGroup>
            <RadioRow
              title={`${formatRelativeDateTime(nearestDose.dueAt, today)} の予定の分`}
              isChecked={!values.isExtra}
              onChange={() => setValue('isExtra', false)}
            />
            <RadioRow
              title={`予定とは別に${getTakeLabel(nearestDose.medication.route)}`}
              isChecked={values.isExtra}
              onChange={() => setValue('isExtra', true)}
            />
          </RowGroup>
        </Section>
      )}
      {medication && (
        <>
          <Section title="量">
            <NumberField
              key={`${medication.id} ${defaultAmount}`}
              label="量"
              isLabelHidden
              isDecimal
              unit={medication.unit}
              defaultValue={values.dosePerTake ?? String(defaultAmount)}
              error={errors.dosePerTake}
              onChangeText={(text) => setValue('dosePerTake', text)}
            />
          </Section>
          <DoseNoteField route={medication.route} {...form.getTextProps('note')} />
        </>
      )}
    </RecordFormScreen>
  );
}
