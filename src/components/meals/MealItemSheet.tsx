import { useState } from 'react';
import { splitIntoChunks } from '../../domain/collections';
import { formatServing } from '../../domain/meals/food';
import type { MealItem } from '../../domain/meals/meal';
import { parseMealItemInput, toMealItemInput } from '../../domain/meals/mealItemInput';
import { nutrientLabels, nutrients, nutrientUnits } from '../../domain/meals/nutrients';
import { useForm } from '../../hooks/useForm';
import { findFood } from '../../services/meals/foodCatalog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { FieldRow } from '../ui/FieldRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { NumberField, TextField } from '../ui/TextField';

interface MealItemSheetProps {
  item: MealItem;
  isNew?: boolean;
  onSave(item: MealItem): void;
  onClose(): void;
}

/** Edits one item's name, portion and nutrients, within the unsaved meal. */
export function MealItemSheet({ item, isNew, onSave, onClose }: MealItemSheetProps) {
  const form = useForm({
    initialValues: toMealItemInput(item),
    parse: (input) => parseMealItemInput(input, item),
    save: async (parsed) => onSave(parsed),
  });
  // iOS cannot present the root confirmation dialog over this sheet, so the sheet asks by itself.
  const [isDiscarding, setIsDiscarding] = useState(false);
  const food = findFood(item);
  const hasErrors = Object.values(form.errors).some(Boolean);

  if (isDiscarding) {
    const resumeInput = () => setIsDiscarding(false);
    return (
      <Sheet title="入力をやめますか？" onClose={resumeInput}>
        <AppText isMuted>この食品に入力した内容は消えます。</AppText>
        <Button label="入力をやめる" variant="danger" onPress={onClose} />
        <Button label="入力を続ける" variant="text" onPress={resumeInput} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={isNew ? '食品を手入力' : '量と栄養価'}
      onClose={form.isDirty ? () => setIsDiscarding(true) : onClose}
    >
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
        hint={food ? `${formatServing(food)}の目安` : 'わかるものだけ'}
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
      <FieldError message={hasErrors ? '入力内容を確かめてください' : undefined} />
      <Button label={isNew ? '食事に追加' : '変更する'} onPress={form.submit} />
    </Sheet>
  );
}
