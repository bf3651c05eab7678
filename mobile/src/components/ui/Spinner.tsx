import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { sizes, useTheme, type ColorName } from '../../theme';

interface SpinnerProps {
  size?: number;
  color?: ColorName;
}

export function Spinner({ size = sizes.icon, color = 'primaryText' }: SpinnerProps) {
  const stroke = useTheme().colors[color];
  const isMotionReduced = useReducedMotion();
  const ring = { cx: 12, cy: 12, r: 9, fill: 'none', stroke, strokeWidth: 3.5 };
  return (
    <Animated.View aria-hidden style={isMotionReduced ? undefined : animations.rotation}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle {...ring} strokeOpacity={0.25} />
        <Circle {...ring} strokeDasharray="20 60" strokeLinecap="round" />
      </Svg>
    </Animated.View>
  );
}

const animations = css.create({
  rotation: {
    animationName: {
      from: { transform: [{ rotate: '0deg' }] },
      to: { transform: [{ rotate: '360deg' }] },
    },
    animationDuration: '1s',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  },
});
