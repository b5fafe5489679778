import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, type ViewProps } from 'react-native';
import { durations, spacing } from '../../constants/theme';

/** Slides its content up on mount, unless the system's reduce-motion setting is on. */
export function Entrance({ style, ...props }: ViewProps) {
  const [translateY] = useState(() => new Animated.Value(spacing.lg));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      const duration = isReduced ? 0 : durations.transition;
      Animated.timing(translateY, { toValue: 0, duration, useNativeDriver: true }).start();
    });
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...props} />;
}
