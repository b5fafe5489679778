import { useWindowDimensions } from 'react-native';
import { fontScales, MAX_FONT_SCALE } from '../constants/typography';
import { usePreferenceStore } from '../stores/preferenceStore';

/** Returns the product of the font size setting and the system's scale, up to `maxScale`. */
export function useFontScale(maxScale = MAX_FONT_SCALE): number {
  const fontSize = usePreferenceStore((state) => state.fontSize);
  return Math.min(fontScales[fontSize] * useWindowDimensions().fontScale, maxScale);
}

const NARROW_WIDTH = 340;

/** True when the window, measured in characters, is too narrow for side-by-side layouts. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < NARROW_WIDTH;
}
