import { tones } from '../../constants/theme';
import type { DateRange } from '../../domain/dates';
import {
  formatNutrient,
  formatNutrientValue,
  nutrientLabels,
  nutrients,
  nutrientUnits,
  type Nutrient,
  type NutrientTotal,
} from '../../domain/meals/nutrients';
import { getValueAxis } from '../../domain/statistics/axis';
import type { MealStatistics } from '../../domain/statistics/meals';
import type { IconName } from '../ui/Icon';
import { NO_VALUE, type Trend } from './trend';

const icons: Record<Nutrient, IconName> = {
  kcal: 'fire',
  carbG: 'rice',
  proteinG: 'fish',
  fatG: 'water',
  saltG: 'shaker-outline',
};

function formatTotal(nutrient: Nutrient, { value, isPartial }: NutrientTotal): string {
  if (value === undefined) return '数値なし';
  return `${formatNutrient(nutrient, value)}${isPartial ? '\n（一部）' : ''}`;
}

function describeNutrient(statistics: MealStatistics, nutrient: Nutrient, range: DateRange): Trend {
  const { days } = statistics;
  const { mean, dayCount } = statistics.means[nutrient];
  const unit = nutrientUnits[nutrient];
  const values = days.flatMap(({ date, totals }) => {
    const { value, isPartial } = totals[nutrient];
    return value === undefined ? [] : [{ date, value, isPartial }];
  });
  const { color } = tones.meal;
  return {
    id: nutrient,
    title: nutrientLabels[nutrient],
    icon: icons[nutrient],
    tone: 'meal',
    unit,
    figures: [
      mean === undefined
        ? { label: '1日の平均', value: NO_VALUE }
        : { label: '1日の平均', value: formatNutrientValue(nutrient, mean), suffix: unit },
      { label: '平均に使った日', value: `${dayCount}`, suffix: `/${days.length}日` },
    ],
    chart: {
      kind: 'bar',
      range,
      axis: getValueAxis([0, ...values.map(({ value }) => value)], 1),
      series: [
        { mark: 'solid', color, values: values.filter((day) => !day.isPartial) },
        { mark: 'hatched', color, label: '一部', values: values.filter((day) => day.isPartial) },
      ],
    },
    columns: ['合計', '食事'],
    rows: days.map(({ date, totals, mealCount }) => ({
      date,
      cells: [formatTotal(nutrient, totals[nutrient]), `${mealCount}回`],
    })),
    note:
      dayCount < days.length
        ? '写真だけの食事など、数値のないものがある日は「一部」とし、平均に含めません。'
        : undefined,
  };
}

export const describeMeals = (statistics: MealStatistics, range: DateRange): Trend[] =>
  nutrients.map((nutrient) => describeNutrient(statistics, nutrient, range));
