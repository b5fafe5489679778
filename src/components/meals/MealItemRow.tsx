import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { formatServing } from '../../domain/meals/food';
import { formatItemEnergy, type MealItem } from '../../domain/meals/meal';
import { findFood } from '../../services/meals/foodCatalog';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

const presets = [
  { multiplier: 0.5, text: '½' },
  { multiplier: 1, text: '1' },
  { multiplier: 1.5, text: '1.5' },
  { multiplier: 2, text: '2' },
];

interface MealItemRowProps {
  item: MealItem;
  onChange(item: MealItem): void;
  onEdit(): void;
  onRemove(): void;
}

export function MealItemRow({ item, onChange, onEdit, onRemove }: MealItemRowProps) {
  const food = findFood(item);
  const isPreset = presets.some(({ multiplier }) => multiplier === item.multiplier);
  return (
    <View style={styles.item}>
      <View style={styles.heading}>
        <View style={styles.grow}>
          <ListRow
            title={item.label}
            subtitle={food ? `目安 ${formatServing(food)}` : '手入力'}
            trailing={
              <AppText variant="secondary" isBold>
                {formatItemEnergy(item)}
              </AppText>
            }
            onPress={onEdit}
          />
        </View>
        <IconButton icon="close" label={`${item.label}を外す`} onPress={onRemove} />
      </View>
      <View role="radiogroup" aria-label={`${item.label}の量`} style={styles.portions}>
        {presets.map(({ multiplier, text }) => (
          <PortionButton
            key={multiplier}
            text={text}
            label={`${item.label}の量 ${multiplier}倍`}
            isChecked={multiplier === item.multiplier}
            onPress={() => onChange({ ...item, multiplier })}
          />
        ))}
        <PortionButton
          text={isPreset ? 'ほか' : `${item.multiplier}`}
          label={`${item.label}の量 ${isPreset ? '' : `${item.multiplier}倍 `}ほかの量を入力`}
          isChecked={!isPreset}
          onPress={onEdit}
        />
      </View>
    </View>
  );
}

interface PortionButtonProps {
  text: string;
  label: string;
  isChecked: boolean;
  onPress(): void;
}

function PortionButton({ text, label, isChecked, onPress }: PortionButtonProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.portion, isChecked && styles.checked]}
    >
      <AppText
        isBold
        color={isChecked ? colors.onBrand : colors.text}
        maxScale={MAX_COMPACT_FONT_SCALE}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  grow: { flex: 1 },
  portions: { flexDirection: 'row', gap: spacing.xs },
  portion: {
    flex: 1,
    alignItems: 'center',
    backgroundColor: colors.control,
    borderRadius: radii.control,
  },
  checked: { backgroundColor: colors.brand },
});
