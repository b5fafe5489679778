import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { formatTime } from '../../domain/dateFormat';
import { formatItemEnergy, type MealItem } from '../../domain/meals/meal';
import type { Meal } from '../../domain/records';
import { useIsNarrow } from '../../hooks/useFontScale';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { MealPhoto } from './MealPhoto';
import { openMeal } from './mealRoutes';

function ItemLine({ item }: { item: MealItem }) {
  return (
    <View style={styles.line}>
      <AppText style={styles.grow}>
        {item.label}
        {item.multiplier !== 1 && (
          <AppText variant="secondary" isMuted>{` ×${item.multiplier}`}</AppText>
        )}
      </AppText>
      <AppText variant="secondary" isMuted>
        {formatItemEnergy(item)}
      </AppText>
    </View>
  );
}

/** One meal in its slot's card. Pressing it opens the meal. */
export function MealEntry({ meal }: { meal: Meal }) {
  const isNarrow = useIsNarrow();
  return (
    <Touchable onPress={() => openMeal(meal)} style={[styles.entry, !isNarrow && styles.row]}>
      {meal.photoRemoteKey !== undefined && <MealPhoto photo={meal.photoRemoteKey} isThumbnail />}
      <View style={[styles.texts, !isNarrow && styles.grow]}>
        <View style={styles.timeRow}>
          <AppText variant="secondary" isMuted>
            {formatTime(meal.at)}
          </AppText>
          <Icon name="chevron-right" size={sizes.iconMedium} />
        </View>
        {meal.items.map((item, index) => (
          <ItemLine key={index} item={item} />
        ))}
        {meal.items.length === 0 && !meal.note && <AppText>写真のみ</AppText>}
        {!!meal.note && (
          <AppText variant="secondary" isMuted={meal.items.length > 0} numberOfLines={3}>
            {meal.note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: 'row' },
  texts: { gap: spacing.xxs },
  grow: { flex: 1 },
  timeRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
