import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { MealItem } from '../../domain/meals/meal';
import { getNutrientTotals } from '../../domain/meals/nutrients';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { FieldRow } from '../ui/FieldRow';
import { Section } from '../ui/Section';
import { FoodSearch } from './FoodSearch';
import { MealItemRow } from './MealItemRow';
import { MealItemForm } from './MealItemForm';
import { NutrientSummary } from './NutrientSummary';

const BLANK_ITEM: MealItem = { label: '', multiplier: 1 };

interface MealItemsFieldProps {
  items: MealItem[];
  error: string | undefined;
  onChange(items: MealItem[]): void;
}

export function MealItemsField({ items, error, onChange }: MealItemsFieldProps) {
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  /** The index of the item being edited. `items.length` stands for a new item. */
  const [editedIndex, setEditedIndex] = useState<number>();

  const setItem = (index: number, item: MealItem) =>
    onChange([...items.slice(0, index), item, ...items.slice(index + 1)]);

  function openItemForm(index: number) {
    Keyboard.dismiss();
    setEditedIndex(index);
  }

  return (
    <Section title="食べたもの" hint={items.length > 0 ? `${items.length}品` : undefined}>
      <FieldError message={error} />
      {items.length > 0 && (
        <RowGroup>
          {items.map((item, index) => (
            <MealItemRow
              key={index}
              item={item}
              onChange={(changed) => setItem(index, changed)}
              onEdit={() => openItemForm(index)}
              onRemove={() => onChange(items.filter((_, other) => other !== index))}
            />
          ))}
        </RowGroup>
      )}
      <FieldRow>
        <Button
          label="食品を探す"
          icon="magnify"
          variant="outline"
          onPress={() => setIsSearchOpen(true)}
        />
        <Button
          label="手入力"
          icon="pencil-outline"
          variant="outline"
          onPress={() => openItemForm(items.length)}
        />
      </FieldRow>
      {items.length > 0 && (
        <NutrientSummary title="この食事の合計" totals={getNutrientTotals([{ items }])} />
      )}
      {isSearchOpen && (
        <FoodSearch items={items} onChange={onChange} onClose={() => setIsSearchOpen(false)} />
      )}
      {editedIndex !== undefined && (
        <MealItemForm
          item={items[editedIndex] ?? BLANK_ITEM}
          isNew={editedIndex === items.length}
          onSave={(item) => {
            setItem(editedIndex, item);
            setEditedIndex(undefined);
          }}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Section>
  );
}
