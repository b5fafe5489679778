import { useState } from 'react';
import { formatRelativeDateTime } from '../../domain/dateFormat';
import { isLogEditable } from '../../domain/doses/doseLogs';
import { getStatusLabel, getTakeLabel } from '../../domain/medicines/medication';
import { formatAmount } from '../../domain/medicines/regimenText';
import type { DoseLog, Medication } from '../../domain/records';
import { useNow, useToday } from '../../hooks/useClock';
import { useDoseLogForm } from '../../hooks/useDoseForms';
import { RecordFormScreen } from '../layout/RecordFormScreen';
import { StackScreen } from '../layout/StackScreen';
import { ActiveProfileChip } from '../profiles/ProfileChip';
import { Banner } from '../ui/Banner';
import { Card, Divider } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import { RadioChips } from '../ui/Chips';
import { DateTimeField } from '../ui/DateTimeField';
import { NumberField } from '../ui/TextField';
import { DoseNoteField } from './DoseNoteField';
import { FactList } from './FactList';
import { routeIcons } from './medicineIcons';

interface DoseLogProps {
  log: DoseLog;
  medication: Medication;
}

export function DoseLogScreen(props: DoseLogProps) {
  const now = useNow();
  // Decided once, so that a form is not replaced while the user types.
  const [isEditable] = useState(() => isLogEditable(props.log, now));
  return isEditable ? <DoseLogForm {...props} /> : <FinalDoseLog {...props} />;
}

function useDueText({ rescheduledAt, scheduledAt }: DoseLog) {
  const today = useToday();
  const dueAt = rescheduledAt ?? scheduledAt;
  return dueAt && formatRelativeDateTime(dueAt, today);
}

function DoseLogForm({ log, medication: { name, route } }: DoseLogProps) {
  const form = useDoseLogForm(log);
  const { values, errors, setValue } = form;
  const dueText = useDueText(log);
  const statusOptions = [
    { value: 'taken', label: getTakeLabel(route) },
    { value: 'skipped', label: getStatusLabel('skipped', route) },
  ] as const;

  return (
    <RecordFormScreen title="お薬の記録" form={form}>
      <Card>
        <CardHeading icon={routeIcons[route]} tone="medicine" title={name} />
        {dueText && (
          <>
            <FactList facts={[['予定', dueText]]} />
            <RadioChips
              label="結果"
              options={statusOptions}
              value={values.status}
              onChange={(status) => setValue('status', status)}
            />
          </>
        )}
        {values.status === 'taken' && (
          <>
            <DateTimeField
              label={`${getTakeLabel(route)}日時`}
              isPastOnly
              value={values.takenAt}
              error={errors.takenAt}
              onChange={(time) => setValue('takenAt', time)}
            />
            <NumberField
              label="量"
              isDecimal
              unit={log.unit}
              {...form.getTextProps('dosePerTake')}
            />
          </>
        )}
      </Card>
      <DoseNoteField route={route} {...form.getTextProps('note')} />
    </RecordFormScreen>
  );
}

function FinalDoseLog({ log, medication: { name, route } }: DoseLogProps) {
  const dueText = useDueText(log);
  const today = useToday();
  return (
    <StackScreen title="お薬の記録" headerRight={<ActiveProfileChip />}>
      <Card>
        <CardHeading icon={routeIcons[route]} tone="medicine" title={name} />
        <Divider />
        <FactList
          facts={[
            ['結果', getStatusLabel(log.status, route)],
            ['日時', log.takenAt && formatRelativeDateTime(log.takenAt, today)],
            ['予定', dueText],
            ['量', formatAmount(log)],
            ['メモ', log.note],
          ]}
        />
      </Card>
      <Banner
        icon="lock-outline"
        tone="neutral"
        message="記録してから24時間を過ぎたため、変更できません。"
      />
    </StackScreen>
  );
}
