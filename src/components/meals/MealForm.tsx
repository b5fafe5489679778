import { slotLabels } from '../../domain/meals/meal';
import type { Meal } from '../../domain/records';
import { useMealForm } from '../../hooks/useMealForm';
import { RecordFormScreen } from '../layout/RecordFormScreen';
import { DateTimeField } from '../ui/DateTimeField';
import { toOptions } from '../ui/options';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { MealItemsField } from './MealItemsField';
import { PhotoField } from './PhotoField';

export function MealForm({ meal }: { meal: Meal | undefined }) {
  const form = useMealForm(meal);
  const { values, errors, setValue } = form;
  return (
    <RecordFormScreen title={meal ? '食事を編集' : '食事を記録'} form={form}>
      <SegmentedControl
        label="食事の区分"
        options={toOptions(slotLabels)}
        value={values.slot}
        onChange={form.selectSlot}
      />
      <DateTimeField
        label="日時"
        isLabelHidden
        isPastOnly
        value={values.at}
        error={errors.at}
        onChange={(time) => setValue('at', time)}
      />
      <PhotoField photo={values.photo} onChange={(photo) => setValue('photo', photo)} />
      <MealItemsField
        items={values.items}
        error={errors.items}
        onChange={(items) => setValue('items', items)}
      />
      <Section title="メモ" hint="1,000文字まで">
        <TextField
          label="メモ"
          isLabelHidden
          multiline
          placeholder="食欲や、食べたあとの体調など"
          {...form.getTextProps('note')}
        />
      </Section>
    </RecordFormScreen>
  );
}
