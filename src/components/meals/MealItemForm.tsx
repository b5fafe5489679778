import { splitIntoChunks } from '../../domain/collections';
import { formatServing } from '../../domain/meals/food';
import type { MealItem } from '../../domain/meals/meal';
import { parseMealItemInput, toMealItemInput } from '../../domain/meals/mealItemInput';
import { nutrientLabels, nutrients, nutrientUnits } from '../../domain/meals/nutrients';
import { useForm } from '../../hooks/useForm';
import { findFood } from '../../services/meals/foodCatalog';
import { requestConfirmation } from '../../stores/confirmationStore';
import { ModalScreen } from '../layout/ModalScreen';
import { ScreenBody } from '../layout/ScreenBody';
import { SubmitFooter } from '../layout/SubmitFooter';
import { FieldRow } from '../ui/FieldRow';
import { Section } from '../ui/Section';
import { NumberField, TextField } from '../ui/TextField';

interface MealItemFormProps {
  item: MealItem;
  isNew?: boolean;
  onSave(item: MealItem): void;
  onClose(): void;
}

/** Edits one item's name, portion and nutrients, within the unsaved meal. */
export function MealItemForm({ item, isNew, onSave, onClose }: MealItemFormProps) {
  const form = useForm({
    initialValues: toMealItemInput(item),
    parse: (input) => parseMealItemInput(input, item),
    save: async (parsed) => onSave(parsed),
  });
  const food = findFood(item);

  async function closeForm() {
    const canClose =
      !form.isDirty ||
      (await requestConfirmation({
        title: '入力をやめますか？',
        message: 'この食品に入力した内容は消えます。',
        confirmLabel: '入力をやめる',
        cancelLabel: '入力を続ける',
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <ModalScreen
      title={isNew ? '食品を手入力' : '量と栄養価'}
      footer={<SubmitFooter form={form} label={isNew ? '食事に追加' : '変更する'} />}
      onClose={closeForm}
    >
      <ScreenBody>
        <TextField label="名前" placeholder="例：給食のシチュー" {...form.getTextProps('label')} />
        <NumberField
          label="量（0.1〜10倍）"
          unit="倍"
          isDecimal
          variant="heading"
          selectTextOnFocus
          {...form.getTextProps('multiplier')}
        />
        <Section
          title="1倍あたりの栄養価"
          hint={food ? `目安 ${formatServing(food)}` : 'わかるものだけ'}
        >
          {splitIntoChunks(nutrients, 2).map((row) => (
            <FieldRow key={row[0]}>
              {row.map((nutrient) => (
                <NumberField
                  key={nutrient}
                  label={nutrientLabels[nutrient]}
                  unit={nutrientUnits[nutrient]}
                  isDecimal
                  variant="heading"
                  {...form.getTextProps(nutrient)}
                />
              ))}
            </FieldRow>
          ))}
        </Section>
      </ScreenBody>
    </ModalScreen>
  );
}
