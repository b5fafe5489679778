import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { screenStyles } from '../layout/ScreenBody';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { MedicalDisclaimer } from '../ui/MedicalDisclaimer';
import { NotebookIllustration } from '../ui/NotebookIllustration';

/** Introduces the app above `children`, the sign-in controls. */
export function WelcomeScreen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={screenStyles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        <View style={styles.hero}>
          <NotebookIllustration />
          <AppText role="heading" variant="numeric" color={colors.onBrand} style={styles.name}>
            つたえ手帳
          </AppText>
          <AppText color={colors.onBrandSecondary} align="center">
            {'ファブリー病の毎日を、\n診察で伝わるかたちに。'}
          </AppText>
        </View>
        <View style={[screenStyles.column, screenStyles.content]}>
          <RowGroup>
            <ListRow
              icon="hand-back-right"
              tone="symptom"
              title="数タップで記録"
              subtitle="症状・お薬・食事・血圧"
            />
            <ListRow
              icon="file-chart-outline"
              tone="primary"
              title="先生に見せるPDF"
              subtitle="経過がひと目でわかります"
            />
            <ListRow
              icon="account-group"
              tone="medicine"
              title="家族の分もいっしょに"
              subtitle="電波がなくても記録できます"
            />
          </RowGroup>
        </View>
      </ScrollView>
      <View
        style={[
          screenStyles.column,
          styles.controls,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        {children}
        <MedicalDisclaimer />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.brand },
  page: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    backgroundColor: colors.brand,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  controls: { gap: spacing.md, paddingTop: spacing.xs },
  name: { marginTop: spacing.sm },
});
