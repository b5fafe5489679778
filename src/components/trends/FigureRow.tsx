import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useFontScale';
import { AppText } from '../ui/AppText';
import { describeFigure, type Figure } from './trend';

export function FigureRow({ figures }: { figures: readonly Figure[] }) {
  const valueVariant = useIsNarrow() ? 'heading' : 'title';
  return (
    <View style={styles.row}>
      {figures.map((figure) => (
        <View
          key={figure.label}
          accessible
          role="group"
          aria-label={describeFigure(figure)}
          style={styles.figure}
        >
          <AppText variant="secondary" isMuted>
            {figure.label}
          </AppText>
          <View style={styles.value}>
            <AppText variant={valueVariant}>{figure.value}</AppText>
            {!!figure.suffix && (
              <AppText variant="caption" isMuted>
                {figure.suffix}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  figure: { flexGrow: 1, maxWidth: '100%' },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
