import { Section } from '../ui/Section';
import { TextField, type TextFieldProps } from '../ui/TextField';

export function VisitNotesField({
  placeholder = '先生に言われたこと、検査の結果など',
  ...field
}: Omit<TextFieldProps, 'label'>) {
  return (
    <Section title="メモ" hint="1,000文字まで">
      <TextField label="メモ" isLabelHidden multiline placeholder={placeholder} {...field} />
    </Section>
  );
}
