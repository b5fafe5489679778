import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, type ViewProps } from 'react-native';
import { durations, spacing } from '../../constants/theme';

/** Slides its content up on mount, unless the system's reduce-motion setting is on. */
export function Entrance({ style, ...props }: ViewProps) {
  const [translateY] = useState(() => new Animated.Value(spacing.lg));
  useEffect(() => {
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (!isMounted) return;
      const duration = isReduced ? 0 : durations.transition;
      Animated.timing(translateY, { toValue: 0, duration, useNativeDriver: true }).start();
    });
    return () => {
      isMounted = false;
    };
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...props} />;
}
