import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { formatRelativeDay } from '../../domain/dateFormat';
import type { LocalDate } from '../../domain/dates';
import { formatEnergy, mealSlots, slotLabels, type MealSlot } from '../../domain/meals/meal';
import type { Meal } from '../../domain/records';
import { useToday } from '../../hooks/useClock';
import { useMealDay } from '../../hooks/useMealDay';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { Touchable } from '../ui/Touchable';
import { MealEntry } from './MealEntry';
import { MEAL_ICON, slotIcons } from './mealIcons';
import { openNewMeal } from './mealRoutes';
import { NutrientSummary } from './NutrientSummary';

export function MealDay({ date }: { date: LocalDate }) {
  const dayName = formatRelativeDay(date, useToday());
  return (
    <QueryView query={useMealDay(date)}>
      {({ meals, totals }) =>
        meals.length === 0 ? (
          <EmptyState
            icon={MEAL_ICON}
            tone="meal"
            title={`${dayName}の食事はまだありません`}
            message="写真1枚だけでも記録できます"
          >
            <SlotShortcuts date={date} />
          </EmptyState>
        ) : (
          <>
            <NutrientSummary title={`${dayName}の合計`} totals={totals} />
            {mealSlots.map((slot) => (
              <SlotCard
                key={slot}
                date={date}
                slot={slot}
                meals={meals.filter((meal) => meal.slot === slot)}
              />
            ))}
          </>
        )
      }
    </QueryView>
  );
}

function SlotCard({ date, slot, meals }: { date: LocalDate; slot: MealSlot; meals: Meal[] }) {
  const energy = formatEnergy(meals);
  const name = [slotLabels[slot], energy].filter(Boolean).join(' ');
  return (
    <RowGroup>
      <ListRow
        icon={slotIcons[slot]}
        tone="meal"
        title={name}
        trailing={
          <View style={styles.addLabel}>
            <Icon name="plus" color={colors.primary} />
            <AppText variant="secondary" isBold color={colors.primary}>
              追加
            </AppText>
          </View>
        }
        accessibility={{ 'aria-label': `${name} 追加する` }}
        onPress={() => openNewMeal(date, slot)}
      />
      {meals.map((meal) => (
        <MealEntry key={meal.id} meal={meal} />
      ))}
    </RowGroup>
  );
}

function SlotShortcuts({ date }: { date: LocalDate }) {
  return (
    <View style={styles.shortcuts}>
      {mealSlots.map((slot) => (
        <Touchable
          key={slot}
          aria-label={`${slotLabels[slot]}を記録`}
          onPress={() => openNewMeal(date, slot)}
          style={styles.shortcut}
        >
          <IconBadge isLarge icon={slotIcons[slot]} tone="meal" />
          <AppText variant="secondary" isBold>
            {slotLabels[slot]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  addLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  shortcuts: { flexDirection: 'row' },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
