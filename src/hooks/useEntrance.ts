import { useEffect } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, useAnimatedValue } from 'react-native';

/** A value that runs from 0 to 1 on mount, or jumps there for those who reduce motion. */
export function useEntrance(durationMs: number): Animated.Value {
  const value = useAnimatedValue(0);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isReduced =>
      Animated.timing(value, {
        toValue: 1,
        duration: isReduced ? 0 : durationMs,
        easing: Easing.out(Easing.cubic),
        // A browser has no native driver, and warns if it is asked for one.
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
    return () => value.stopAnimation();
  }, [value, durationMs]);
  return value;
}
