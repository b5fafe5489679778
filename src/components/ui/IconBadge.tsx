import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone: Tone;
  isLarge?: boolean;
}

export function IconBadge({ icon, tone, isLarge }: IconBadgeProps) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor: tint }]}>
      <Icon name={icon} color={color} size={isLarge ? sizes.iconLarge : sizes.iconMedium} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.badgeLarge, height: sizes.badgeLarge, borderRadius: radii.card },
});
