import { useState } from 'react';
import { colors } from '../../constants/theme';
import { foodCredits, formatServing, getFoodKey, toggleFood } from '../../domain/meals/food';
import { formatItemEnergy, joinItemLabels, type MealItem } from '../../domain/meals/meal';
import { useFoodSearch } from '../../hooks/useFoodSearch';
import { useIsNarrow } from '../../hooks/useFontScale';
import { useRuntime } from '../../hooks/useRuntime';
import { findFood } from '../../services/meals/foodCatalog';
import { ModalScreen } from '../layout/ModalScreen';
import { CatalogSearch } from '../search/CatalogSearch';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { categoryIcons } from './mealIcons';
import { MealItemForm } from './MealItemForm';

interface FoodSearchProps {
  /** The meal's items. Each selection changes them at once, so closing loses nothing. */
  items: readonly MealItem[];
  onChange(items: MealItem[]): void;
  onClose(): void;
}

export function FoodSearch({ items, onChange, onClose }: FoodSearchProps) {
  const { haptics } = useRuntime();
  const { index, recentItems, commonItems } = useFoodSearch();
  const [manualLabel, setManualLabel] = useState<string>();
  // A new key clears the query after a manual entry.
  const [manualEntryCount, setManualEntryCount] = useState(0);
  const selectedKeys = new Set(items.map(getFoodKey));

  function toggleItem(item: MealItem) {
    haptics.signalSelection();
    onChange(toggleFood(items, item));
  }

  function addManualItem(item: MealItem) {
    onChange([...items, item]);
    setManualLabel(undefined);
    setManualEntryCount(manualEntryCount + 1);
  }

  const footer = items.length > 0 && (
    <>
      <AppText variant="secondary" isMuted numberOfLines={1} ellipsizeMode="head">
        {joinItemLabels(items)}
      </AppText>
      <Button label={`${items.length}品で決定`} onPress={onClose} />
    </>
  );
  return (
    <ModalScreen title="食品を探す" footer={footer} onClose={onClose}>
      <CatalogSearch
        key={manualEntryCount}
        index={index}
        label="食品の名前"
        placeholder="例：ごはん、からあげ"
        suggestions={[
          { title: '最近食べたもの', items: recentItems },
          { title: '定番の食品', items: commonItems },
        ]}
        renderItem={(item) => (
          <FoodRow
            key={getFoodKey(item)}
            item={item}
            isSelected={selectedKeys.has(getFoodKey(item))}
            onPress={() => toggleItem(item)}
          />
        )}
        onManualEntry={setManualLabel}
        credits={[...foodCredits, '1食の量と料理の材料は、このアプリが定めた目安です。']}
      />
      {manualLabel !== undefined && (
        <MealItemForm
          isNew
          item={{ label: manualLabel, multiplier: 1 }}
          onSave={addManualItem}
          onClose={() => setManualLabel(undefined)}
        />
      )}
    </ModalScreen>
  );
}

interface FoodRowProps {
  item: MealItem;
  isSelected: boolean;
  onPress(): void;
}

function FoodRow({ item, isSelected, onPress }: FoodRowProps) {
  const food = findFood(item);
  const icon = food ? categoryIcons[food.category] : 'pencil-outline';
  return (
    <ListRow
      icon={useIsNarrow() ? undefined : icon}
      tone="meal"
      title={item.label}
      subtitle={[formatItemEnergy(item), food ? formatServing(food) : '手入力']
        .filter(Boolean)
        .join('・')}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'plus-circle-outline'}
          color={isSelected ? colors.primary : colors.textSecondary}
        />
      }
      accessibility={{ role: 'checkbox', 'aria-checked': isSelected }}
      onPress={onPress}
    />
  );
}
