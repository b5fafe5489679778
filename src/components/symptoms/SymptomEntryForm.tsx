import type { SymptomEntry } from '../../domain/records';
import { parseSymptomEntryInput, toSymptomEntryInput } from '../../domain/symptoms/symptomEntry';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useDefaultRecordTime } from '../../hooks/useRecordParams';
import { useSymptomChoices } from '../../hooks/useSymptoms';
import { RecordFormScreen } from '../layout/RecordFormScreen';
import { Banner } from '../ui/Banner';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldError } from '../ui/FieldError';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';
import { MoodPicker } from './MoodPicker';
import { SymptomGrid } from './SymptomGrid';

export function SymptomEntryForm({ entry }: { entry: SymptomEntry | undefined }) {
  const symptomsQuery = useSymptomChoices();
  const form = useRecordForm({
    entityType: 'symptomEntry',
    record: entry,
    initialValues: toSymptomEntryInput(entry, useDefaultRecordTime()),
    parse: parseSymptomEntryInput,
  });
  const { values, errors, setValue } = form;

  return (
    <RecordFormScreen title={entry ? '症状を編集' : '症状を記録'} form={form}>
      <DateTimeField
        label="日時"
        isLabelHidden
        isPastOnly
        value={values.occurredAt}
        error={errors.occurredAt}
        onChange={(time) => setValue('occurredAt', time)}
      />
      {values.symptomFree && values.items.length === 0 && (
        <Banner
          icon="check-circle-outline"
          tone="primary"
          message="「症状なし」の記録です。症状を選ぶと、症状の記録に変わります。"
        />
      )}
      <Section title="気になる症状" hint="いくつでも選べます">
        <FieldError message={errors.items} />
        <QueryView query={symptomsQuery}>
          {(symptoms) => <SymptomGrid symptoms={symptoms} form={form} />}
        </QueryView>
      </Section>
      <Section title="気分" hint="任意">
        <MoodPicker mood={values.mood} onChange={(mood) => setValue('mood', mood)} />
      </Section>
      <Section title="メモ" hint="1,000文字まで">
        <TextField
          label="メモ"
          isLabelHidden
          multiline
          placeholder="どんなときに、どこが、どんなふうに"
          {...form.getTextProps('note')}
        />
      </Section>
    </RecordFormScreen>
  );
}
