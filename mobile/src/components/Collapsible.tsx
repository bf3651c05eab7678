import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

export const COLLAPSE_DURATION_MS = 200;

/** Under reduced motion the fade still runs, and only the change of height is left out. */
const TIMING = { duration: COLLAPSE_DURATION_MS, reduceMotion: ReduceMotion.Never };

interface CollapsibleProps {
  isCollapsed: boolean;
  delayMs: number;
  children: ReactNode;
}

/** Fades `children` out and gives up their height, `delayMs` after `isCollapsed` becomes true. */
export function Collapsible({ isCollapsed, delayMs, children }: CollapsibleProps) {
  const isMotionReduced = useReducedMotion();
  const height = useSharedValue(0);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(isCollapsed ? withDelay(delayMs, withTiming(1, TIMING), ReduceMotion.Never) : 0);
  }, [isCollapsed, delayMs, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginBottom: isMotionReduced ? 0 : -height.get() * progress.get(),
  }));

  return (
    <View style={styles.clip}>
      <Animated.View
        onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
        style={animatedStyle}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
