import { formatNutrientValue, nutrientLabels, nutrientUnits } from '../../domain/meals/nutrients';
import { createEnergyChart } from '../charts/energyChart';
import { createEmptySection, createParagraph, type Section } from '../layout/blocks';
import { createTable } from '../layout/table';
import type { ReportData } from '../reportData';

/** The order of Japanese nutrition labels. */
const nutrients = ['kcal', 'proteinG', 'fatG', 'carbG', 'saltG'] as const;

export function createMealSections({ meals, range }: ReportData): Section[] {
  if (!meals) return [];
  const { days, means, mealCount } = meals;
  if (days.length === 0) return [createEmptySection('食事')];

  const columns = [
    { label: '', width: 90, className: 'bold' },
    ...nutrients.map((nutrient) => ({
      label: `${nutrientLabels[nutrient]}（${nutrientUnits[nutrient]}）`,
      className: 'right',
    })),
  ];
  const rows = [
    [
      '1日の平均',
      ...nutrients.map((nutrient) => formatNutrientValue(nutrient, means[nutrient].mean)),
    ],
    ['対象の日数', ...nutrients.map((nutrient) => `${means[nutrient].dayCount}日`)],
  ];
  const blocks = [
    createEnergyChart(days, range),
    ...createTable(columns, rows),
    createParagraph(
      `記録は${days.length}日・${mealCount}食。値は記録した食事だけの目安で、平均はその日のすべての食事に値がある日のもの。`,
      'muted',
    ),
  ];
  return [
    {
      title: '食事',
      note: '1日のエネルギー（kcal）。白い棒は値のない食事を含む日、× は値がない日',
      blocks,
    },
  ];
}
