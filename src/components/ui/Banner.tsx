import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  icon: IconName;
  tone: Tone;
  message: string;
  action?: { label: string; onPress(): unknown };
}

/** An inline notice, such as a denied permission, with the way to resolve it. */
export function Banner({ icon, tone, message, action }: BannerProps) {
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tones[tone].color} />
      <View style={styles.body}>
        <AppText variant="secondary" aria-live="polite">
          {message}
        </AppText>
        {action && <Button isCompact variant="outline" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  body: { flex: 1, gap: spacing.sm, justifyContent: 'center' },
  action: { alignSelf: 'flex-start' },
});
