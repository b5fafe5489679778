import { router, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type Tone } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';

const TITLE = 'データが足りません';

/** The form that adds a point to a tab's charts. */
export interface EntryLink {
  label: string;
  href: Href;
}

/** The notice inside a card that has values on fewer than two days. */
export function NotEnoughData({ entry }: { entry: EntryLink }) {
  return (
    <View style={styles.notice}>
      <View>
        <AppText isBold align="center">
          {TITLE}
        </AppText>
        <AppText variant="secondary" isMuted align="center">
          2日分以上で変化がわかります
        </AppText>
      </View>
      <Button
        isCompact
        variant="outline"
        icon="plus"
        label={entry.label}
        onPress={() => router.navigate(entry.href)}
      />
    </View>
  );
}

interface EmptyTrendsProps {
  icon: IconName;
  tone: Tone;
  message: string;
  entry: EntryLink;
}

/** Replaces the cards of a tab that has nothing to draw. */
export function EmptyTrends({ entry, ...props }: EmptyTrendsProps) {
  return (
    <EmptyState title={TITLE} {...props}>
      <Button icon="plus" label={entry.label} onPress={() => router.navigate(entry.href)} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.background,
    borderRadius: radii.control,
  },
});
