import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, sizes, spacing } from '../../constants/theme';
import { useRuntime } from '../../hooks/useRuntime';
import type { Scanner } from '../../hooks/useScanner';
import { AppText } from '../ui/AppText';

/** The guide frame's side, as a fraction of the preview's shorter side. */
const FRAME_RATIO = 0.78;

export function Viewfinder({ scanner }: { scanner: Scanner }) {
  const { camera } = useRuntime();
  const { cameraRef, captureDetectedCode, isReading } = scanner;
  const [side, setSide] = useState(0);
  return (
    <View
      style={styles.preview}
      onLayout={({ nativeEvent: { layout } }) =>
        setSide(Math.min(layout.width, layout.height) * FRAME_RATIO)
      }
    >
      <camera.View ref={cameraRef} onCodeDetected={captureDetectedCode} />
      <View style={{ width: side, height: side }}>
        {cornerStyles.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
      </View>
      {isReading && (
        <View style={styles.indicator}>
          <ActivityIndicator aria-hidden color={colors.onBrand} />
          <AppText isBold color={colors.onBrand} aria-live="polite">
            読み取っています
          </AppText>
        </View>
      )}
    </View>
  );
}

const CORNER_WIDTH = borderWidths.thick * 2;
const top = { top: 0, borderTopWidth: CORNER_WIDTH };
const bottom = { bottom: 0, borderBottomWidth: CORNER_WIDTH };
const left = { left: 0, borderLeftWidth: CORNER_WIDTH };
const right = { right: 0, borderRightWidth: CORNER_WIDTH };
const cornerStyles = [
  { ...top, ...left, borderTopLeftRadius: radii.card },
  { ...top, ...right, borderTopRightRadius: radii.card },
  { ...bottom, ...left, borderBottomLeftRadius: radii.card },
  { ...bottom, ...right, borderBottomRightRadius: radii.card },
];

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    minHeight: sizes.illustration,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
  corner: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderColor: colors.onBrandAccent,
  },
  indicator: {
    position: 'absolute',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
});
