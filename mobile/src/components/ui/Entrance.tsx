import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const STAGGER_MS = 40;
const MAX_DELAY_MS = 200;

const fadeKeyframes = css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } });
const slideKeyframes = css.keyframes({
  from: { opacity: 0, transform: [{ translateY: 12 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
});

interface EntranceProps {
  /** The position among siblings, which staggers their entrances. */
  index?: number;
  motion?: 'slide' | 'fade';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Entrance({ index = 0, motion = 'slide', style, children }: EntranceProps) {
  const isFadeOnly = useReducedMotion() || motion === 'fade';
  return (
    <Animated.View
      style={[
        style,
        {
          animationName: isFadeOnly ? fadeKeyframes : slideKeyframes,
          animationDuration: 300,
          animationDelay: Math.min(index * STAGGER_MS, MAX_DELAY_MS),
          animationFillMode: 'backwards',
          animationTimingFunction: 'ease-out',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
