import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PHOTO_ASPECT_RATIO } from '../../constants/mealLayout';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import type { NewPhoto } from '../../domain/meals/mealInput';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useActiveProfile } from '../../hooks/useProfiles';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

interface MealPhotoProps {
  /** The key of one of the active profile's saved photos, or an unsaved photo. */
  photo: string | NewPhoto;
  isThumbnail?: boolean;
}

export function MealPhoto({ photo, isThumbnail }: MealPhotoProps) {
  const isSaved = typeof photo === 'string';
  const query = usePhotoUri(useActiveProfile().id, isSaved ? photo : undefined);
  const uri = isSaved ? query.data : photo.previewUri;
  // The system can purge a cached file after its URI was read.
  const [failedUri, setFailedUri] = useState<string>();

  async function reloadPhoto() {
    await query.refetch();
    setFailedUri(undefined);
  }

  if (uri === undefined ? query.isError : uri === failedUri) {
    return isThumbnail ? <UnavailableThumbnail /> : <UnavailablePhoto onRetry={reloadPhoto} />;
  }
  return (
    <View style={[styles.frame, isThumbnail ? styles.thumbnail : styles.full]}>
      {uri === undefined ? (
        <ActivityIndicator aria-label="写真を読み込み中" color={colors.textSecondary} />
      ) : (
        <Image
          accessible
          accessibilityLabel="食事の写真"
          source={{ uri }}
          contentFit={isThumbnail ? 'cover' : 'contain'}
          // A disk cache would keep a copy after the meal is deleted.
          cachePolicy="memory"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function UnavailableThumbnail() {
  return (
    <View style={[styles.frame, styles.thumbnail]}>
      <Icon name="cloud-off-outline" />
      <AppText variant="caption" isMuted align="center" maxScale={MAX_COMPACT_FONT_SCALE}>
        {'写真は\n受信待ち'}
      </AppText>
    </View>
  );
}

function UnavailablePhoto({ onRetry }: { onRetry(): unknown }) {
  return (
    <View style={[styles.frame, styles.message]}>
      <Icon name="cloud-off-outline" size={sizes.iconLarge} />
      <AppText variant="secondary" isMuted align="center">
        写真をまだ受信できていません。この端末と、撮影した端末が通信できるようになると表示されます。
      </AppText>
      <Button label="もう一度読み込む" variant="outline" isCompact onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.control,
    borderRadius: radii.card,
  },
  full: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO },
  message: { gap: spacing.md, padding: spacing.xl },
  thumbnail: { width: sizes.tile, height: sizes.tile, borderRadius: radii.control },
});
