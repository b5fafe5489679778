import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, sizes, spacing } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useFontScale';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function ReportLink() {
  return (
    <View style={styles.card}>
      <ListRow
        leading={<Icon name="file-chart-outline" size={sizes.iconLarge} color={colors.primary} />}
        title="診察レポートを作る"
        titleColor={colors.primary}
        subtitle={useIsNarrow() ? '先生に見せるPDFです' : '先生に見せるPDFにまとめます'}
        onPress={() => router.push('/report')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.primaryTint,
    borderColor: colors.primaryBorder,
    borderWidth: borderWidths.thin,
    borderRadius: radii.card,
  },
});
