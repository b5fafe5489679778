import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { useActiveProfile } from '../../hooks/useProfiles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Avatar } from './Avatar';

export function ActiveProfileChip({ hasChevron }: { hasChevron?: boolean }) {
  const profile = useActiveProfile();
  return (
    <View style={[styles.chip, hasChevron && styles.withChevron]}>
      <Avatar profile={profile} size={sizes.avatar} />
      <AppText
        variant="secondary"
        isBold
        color={colors.onBrand}
        numberOfLines={1}
        maxScale={MAX_COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {profile.displayName}
      </AppText>
      {hasChevron && <Icon name="chevron-down" size={sizes.iconSmall} color={colors.onBrand} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    maxWidth: sizes.profileChip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.brandRaised,
  },
  withChevron: { paddingRight: spacing.sm },
  name: { flexShrink: 1, marginLeft: spacing.xxs },
});
