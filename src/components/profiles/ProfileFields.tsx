import {
  diagnosedLabels,
  relationLabels,
  sexLabels,
  type ProfileInput,
} from '../../domain/profiles';
import type { Form } from '../../hooks/useForm';
import { Card } from '../ui/Card';
import { RadioChips } from '../ui/Chips';
import { toOptions } from '../ui/options';
import { Section } from '../ui/Section';
import { NumberField, TextField } from '../ui/TextField';

const sexOptions = [...toOptions(sexLabels), { value: undefined, label: '答えない' }];

export function ProfileFields({ form }: { form: Form<ProfileInput> }) {
  const { values, setValue } = form;
  return (
    <>
      <Card>
        <TextField
          label="名前"
          placeholder="ニックネームでもかまいません"
          {...form.getTextProps('displayName')}
        />
        <NumberField
          label="生まれた年（西暦・任意）"
          variant="body"
          placeholder="例：1985"
          unit="年"
          {...form.getTextProps('birthYear')}
        />
      </Card>
      <Section title="あなたとの関係">
        <RadioChips
          label="あなたとの関係"
          options={toOptions(relationLabels)}
          value={values.relation}
          onChange={(relation) => setValue('relation', relation)}
        />
      </Section>
      <Section title="性別">
        <RadioChips
          label="性別"
          options={sexOptions}
          value={values.sex}
          onChange={(sex) => setValue('sex', sex)}
        />
      </Section>
      <Section title="ファブリー病の診断">
        <RadioChips
          label="ファブリー病の診断"
          options={toOptions(diagnosedLabels)}
          value={values.diagnosed}
          onChange={(diagnosed) => setValue('diagnosed', diagnosed)}
        />
      </Section>
    </>
  );
}
