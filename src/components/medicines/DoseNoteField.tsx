import type { Route } from '../../domain/medicines/medication';
import { Section } from '../ui/Section';
import { TextField, type TextFieldProps } from '../ui/TextField';

export function DoseNoteField({
  route,
  ...field
}: Omit<TextFieldProps, 'label'> & { route: Route }) {
  return (
    <Section title="メモ" hint="任意">
      <TextField
        label="メモ"
        isLabelHidden
        multiline
        placeholder={
          route === 'infusion' ? '点滴中や、そのあとの体調など' : '理由や、そのあとの様子'
        }
        {...field}
      />
    </Section>
  );
}
