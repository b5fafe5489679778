import { useWindowDimensions } from 'react-native';
import { borderWidths, sizes, spacing } from '../../constants/theme';

const INSET = spacing.gutter + borderWidths.thin + spacing.lg;

/** The width inside a `Card`. It comes from the window, so a chart needs no second layout pass. */
export const useCardWidth = () => Math.min(useWindowDimensions().width, sizes.content) - 2 * INSET;
