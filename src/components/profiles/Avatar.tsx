import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones, type Tone } from '../../constants/theme';
import type { Profile } from '../../domain/records';
import { useProfiles } from '../../hooks/useProfiles';
import { AppText } from '../ui/AppText';

const avatarTones: Tone[] = ['symptom', 'medicine', 'meal', 'vital', 'visit', 'primary'];

export function Avatar({ profile, size = sizes.badge }: { profile: Profile; size?: number }) {
  const index = useProfiles().profiles.findIndex(({ id }) => id === profile.id);
  const { color, tint } = tones[avatarTones[index % avatarTones.length] ?? 'neutral'];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: tint }]}>
      <AppText variant="secondary" isBold color={color} maxScale={1}>
        {[...profile.displayName][0]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
