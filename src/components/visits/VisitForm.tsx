import type { Visit } from '../../domain/records';
import { visitTypeLabels } from '../../domain/visits/visitLabels';
import { suggestDepartments, suggestFacilities } from '../../domain/visits/visitLists';
import { useVisitForm } from '../../hooks/useVisitForm';
import { useVisits } from '../../hooks/useVisits';
import { RecordFormScreen } from '../layout/RecordFormScreen';
import { Card } from '../ui/Card';
import { RadioChips } from '../ui/Chips';
import { DateTimeField } from '../ui/DateTimeField';
import { toOptions } from '../ui/options';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { CalendarToggle } from './CalendarToggle';
import { ReminderField } from './ReminderField';
import { SuggestedTextField } from './SuggestedTextField';
import { VisitNotesField } from './VisitNotesField';

const statusOptions = toOptions({ planned: 'これからの予定', done: '受診済み' });

interface VisitFormProps {
  visit: Visit | undefined;
  isCalendarEnabled: boolean;
}

export function VisitForm({ visit, isCalendarEnabled }: VisitFormProps) {
  const visits = useVisits().data ?? [];
  const form = useVisitForm(visit, isCalendarEnabled);
  const { values, errors, setValue } = form;
  const isDone = values.status === 'done';

  return (
    <RecordFormScreen
      title={visit ? '通院を編集' : '通院を追加'}
      noun={isDone ? '記録' : '予定'}
      form={form}
    >
      <SegmentedControl
        label="予定か受診済みか"
        options={statusOptions}
        value={values.status}
        onChange={form.changeStatus}
      />
      <DateTimeField
        label="日時"
        isLabelHidden
        isPastOnly={isDone}
        value={values.startAt}
        error={errors.startAt}
        onChange={(time) => setValue('startAt', time)}
      />
      <RadioChips
        label="通院の種類"
        options={toOptions(visitTypeLabels)}
        value={values.visitType}
        onChange={(visitType) => setValue('visitType', visitType)}
      />
      <Card>
        <SuggestedTextField
          label="医療機関"
          placeholder="病院やクリニックの名前"
          suggestions={suggestFacilities(visits, values.facility)}
          {...form.getTextProps('facility')}
        />
        <SuggestedTextField
          label="診療科（任意）"
          suggestions={suggestDepartments(visits, values.facility, values.department)}
          {...form.getTextProps('department')}
        />
        <TextField
          label="目的（任意）"
          placeholder="定期診察、採血など"
          {...form.getTextProps('purpose')}
        />
      </Card>
      {!isDone && (
        <>
          <ReminderField
            startAt={values.startAt}
            minutesBefore={values.reminderMinutesBefore}
            onChange={(minutes) => setValue('reminderMinutesBefore', minutes)}
          />
          <CalendarToggle
            isEnabled={values.isCalendarEnabled}
            onChange={(isEnabled) => setValue('isCalendarEnabled', isEnabled)}
          />
        </>
      )}
      <VisitNotesField
        placeholder={isDone ? undefined : '持ち物や、聞いておきたいこと'}
        {...form.getTextProps('notes')}
      />
    </RecordFormScreen>
  );
}
