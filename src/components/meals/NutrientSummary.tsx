import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { splitIntoChunks } from '../../domain/collections';
import {
  formatNutrient,
  formatNutrientValue,
  nutrientLabels,
  nutrients,
  nutrientUnits,
  type Nutrient,
  type NutrientTotal,
  type NutrientTotals,
} from '../../domain/meals/nutrients';
import { useIsNarrow } from '../../hooks/useFontScale';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const gramNutrients = nutrients.filter((nutrient) => nutrient !== 'kcal');

const isPartialSum = ({ value, isPartial }: NutrientTotal) => isPartial && value !== undefined;

function describeTotal(nutrient: Nutrient, total: NutrientTotal) {
  const amount = total.value === undefined ? '記録なし' : formatNutrient(nutrient, total.value);
  return `${nutrientLabels[nutrient]} ${amount}${isPartialSum(total) ? '（一部）' : ''}`;
}

function Amount({ nutrient, total }: { nutrient: Nutrient; total: NutrientTotal }) {
  return (
    <AppText variant={nutrient === 'kcal' ? 'numeric' : 'body'} isBold>
      {formatNutrientValue(nutrient, total.value)}
      <AppText variant={nutrient === 'kcal' ? 'secondary' : 'caption'} isMuted>
        {` ${nutrientUnits[nutrient]}${isPartialSum(total) ? '*' : ''}`}
      </AppText>
    </AppText>
  );
}

export function NutrientSummary({ title, totals }: { title: string; totals: NutrientTotals }) {
  const rows = splitIntoChunks(gramNutrients, useIsNarrow() ? 2 : gramNutrients.length);
  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" isBold>
          {title}
        </AppText>
        <View accessible role="group" aria-label={describeTotal('kcal', totals.kcal)}>
          <Amount nutrient="kcal" total={totals.kcal} />
        </View>
      </View>
      <View style={styles.grid}>
        {rows.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map((nutrient) => (
              <View
                key={nutrient}
                accessible
                role="group"
                aria-label={describeTotal(nutrient, totals[nutrient])}
                style={styles.tile}
              >
                <AppText variant="caption" isMuted>
                  {nutrientLabels[nutrient]}
                </AppText>
                <Amount nutrient={nutrient} total={totals[nutrient]} />
              </View>
            ))}
          </View>
        ))}
      </View>
      <AppText variant="caption" isMuted>
        {describeCoverage(totals)}
      </AppText>
    </Card>
  );
}

function describeCoverage(totals: NutrientTotals) {
  const allTotals = Object.values(totals);
  if (allTotals.every(({ value }) => value === undefined)) {
    return '栄養価の入った記録がないため、合計はありません。';
  }
  return allTotals.some(isPartialSum)
    ? '* 一部のみの合計です。写真だけの食事など、栄養価のない記録は含みません。'
    : '量と栄養価は目安です。';
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
    borderRadius: radii.control,
  },
});
