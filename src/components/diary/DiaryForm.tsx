import { diaryCategoryLabels, parseDiaryInput, toDiaryInput } from '../../domain/diary';
import type { DiaryNote } from '../../domain/records';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useDefaultRecordTime } from '../../hooks/useRecordParams';
import { RecordFormScreen } from '../layout/RecordFormScreen';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldRow } from '../ui/FieldRow';
import { toOptions } from '../ui/options';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { NumberField, TextField } from '../ui/TextField';

const placeholders = {
  general: 'その日のできごとや、気づいたこと',
  exercise: '例：近所を散歩した',
  sleep: '例：夜中に一度目が覚めた',
};

export function DiaryForm({ note }: { note: DiaryNote | undefined }) {
  const form = useRecordForm({
    entityType: 'diaryNote',
    record: note,
    initialValues: toDiaryInput(note, useDefaultRecordTime()),
    parse: parseDiaryInput,
  });
  const { values, setValue, getTextProps } = form;
  return (
    <RecordFormScreen title={note ? '日記を編集' : '日記を書く'} form={form}>
      <DateTimeField
        label="日時"
        isLabelHidden
        isPastOnly
        value={values.at}
        error={form.errors.at}
        onChange={(time) => setValue('at', time)}
      />
      <SegmentedControl
        label="種類"
        options={toOptions(diaryCategoryLabels)}
        value={values.category}
        onChange={(category) => setValue('category', category)}
      />
      <Section title="内容" hint="1,000文字まで">
        <TextField
          label="内容"
          isLabelHidden
          multiline
          placeholder={placeholders[values.category]}
          {...getTextProps('text')}
        />
      </Section>
      <Section title="長さ" hint="任意">
        <FieldRow>
          <NumberField
            isDecimal
            isLabelHidden
            label="長さ（時間）"
            unit="時間"
            {...getTextProps('hours')}
          />
          <NumberField isLabelHidden label="長さ（分）" unit="分" {...getTextProps('minutes')} />
        </FieldRow>
      </Section>
    </RecordFormScreen>
  );
}
