import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { triggerHaptic, type Haptic } from './haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

// The spring also drives the fade that replaces the scale under reduced motion.
const PRESS_SPRING = { damping: 15, stiffness: 400, mass: 0.5, reduceMotion: ReduceMotion.Never };

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress(): void;
  haptic?: Haptic;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it dims and shrinks while pressed, or only dims under reduced motion. */
export function Touchable({ role = 'button', onPress, haptic, style, ...props }: TouchableProps) {
  const pressedShrinkage = useReducedMotion() ? 0 : 0.03;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - pressedShrinkage * pressProgress.get() }],
  }));

  function handlePress() {
    if (haptic) triggerHaptic(haptic);
    onPress();
  }

  return (
    <AnimatedPressable
      role={role}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
