import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../constants/theme';
import { AppText } from './AppText';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      <AppText variant="caption" isBold color={tones[tone].color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs, borderRadius: radii.pill },
});
