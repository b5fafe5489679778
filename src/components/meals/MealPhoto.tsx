import { Image } from 'expo-image';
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

  function renderContent() {
    if (uri !== undefined) {
      return (
        <Image
          accessible
          accessibilityLabel="食事の写真"
          source={{ uri }}
          contentFit={isThumbnail ? 'cover' : 'contain'}
          // A disk cache would keep a copy after the meal is deleted.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      );
    }
    if (!query.isError) {
      return <ActivityIndicator aria-label="写真を読み込み中" color={colors.textSecondary} />;
    }
    return isThumbnail ? <UnavailableThumbnail /> : <UnavailablePhoto onRetry={query.refetch} />;
  }

  const sizeStyle = query.isError && uri === undefined ? styles.message : styles.full;
  return (
    <View style={[styles.frame, isThumbnail ? styles.thumbnail : sizeStyle]}>
      {renderContent()}
    </View>
  );
}

function UnavailableThumbnail() {
  return (
    <>
      <Icon name="cloud-off-outline" />
      <AppText variant="caption" isMuted align="center" maxScale={MAX_COMPACT_FONT_SCALE}>
        {'写真は\n受信待ち'}
      </AppText>
    </>
  );
}

function UnavailablePhoto({ onRetry }: { onRetry(): unknown }) {
  return (
    <>
      <Icon name="cloud-off-outline" size={sizes.iconLarge} />
      <AppText variant="secondary" isMuted align="center">
        写真をまだ受信できていません。この端末と、撮影した端末が通信できるようになると表示されます。
      </AppText>
      <Button label="もう一度読み込む" variant="outline" isCompact onPress={onRetry} />
    </>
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
