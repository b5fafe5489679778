import { triggerLabels, type SymptomEntryInput } from '../../domain/symptoms/symptomEntry';
import type { Form } from '../../hooks/useForm';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Card';
import { CheckboxChips } from '../ui/Chips';
import { toOptions } from '../ui/options';
import { NumberField } from '../ui/TextField';

export function CrisisFields({ form }: { form: Form<SymptomEntryInput> }) {
  return (
    <>
      <Divider />
      <NumberField label="続いた時間（任意）" unit="分" {...form.getTextProps('durationMinutes')} />
      <AppText variant="secondary" isMuted>
        思いあたるきっかけ（任意）
      </AppText>
      <CheckboxChips
        label="思いあたるきっかけ"
        options={toOptions(triggerLabels)}
        values={form.values.triggers}
        onChange={(triggers) => form.setValue('triggers', triggers)}
      />
    </>
  );
}
