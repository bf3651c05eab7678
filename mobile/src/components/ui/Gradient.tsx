import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createThemedStyles, radii, useTheme } from '../../theme';

interface GradientFillProps {
  direction: 'diagonal' | 'vertical';
  stops: { offset: number; color: string; opacity?: number }[];
}

/** Fills its parent with a linear gradient. */
function GradientFill({ direction, stops }: GradientFillProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={useStyles().fill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2={direction === 'diagonal' ? '1' : '0'}
            y2="1"
          >
            {stops.map(({ offset, color, opacity = 1 }) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Fills its parent with the screen's background, which fades in from the top over `fadeFraction`. */
export function BackgroundFade({ fadeFraction }: { fadeFraction: number }) {
  const { background } = useTheme().colors;
  return (
    <GradientFill
      direction="vertical"
      stops={[
        { offset: 0, color: background, opacity: 0 },
        { offset: fadeFraction, color: background },
      ]}
    />
  );
}

const CIRCLE_CENTER = { top: 64, right: 62 };

interface GradientProps extends ViewProps {
  /** The radii of the faint concentric circles at the top right. */
  circleRadii?: number[];
}

/** A view on the brand gradient. */
export function Gradient({
  circleRadii = [66, 102, 142],
  style,
  children,
  ...props
}: GradientProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.container, style]} {...props}>
      <GradientFill
        direction="diagonal"
        stops={[
          { offset: 0, color: colors.gradientStart },
          { offset: 0.52, color: colors.gradientMiddle },
          { offset: 1, color: colors.gradientEnd },
        ]}
      />
      <View style={styles.fill}>
        {circleRadii.map((radius) => (
          <View
            key={radius}
            style={[
              styles.circle,
              {
                width: 2 * radius,
                height: 2 * radius,
                top: CIRCLE_CENTER.top - radius,
                right: CIRCLE_CENTER.right - radius,
              },
            ]}
          />
        ))}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'hidden', backgroundColor: colors.gradientMiddle },
  fill: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  circle: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.gradientCircle,
  },
}));
