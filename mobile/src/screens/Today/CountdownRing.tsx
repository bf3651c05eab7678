import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/ui';
import { useTheme } from '../../theme';
import { COUNTDOWN_MIN } from './agenda';

const STROKE_WIDTH = 6;

export function CountdownRing({ minutes }: { minutes: number }) {
  const { colors, textScale } = useTheme();
  const size = Math.round(84 * textScale);
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke: colors.onGradient,
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...ring} strokeOpacity={0.25} />
          <Circle
            {...ring}
            strokeLinecap="round"
            strokeDasharray={[(circumference * minutes) / COUNTDOWN_MIN, circumference]}
          />
        </Svg>
      </View>
      <Text variant="title" weight="extrabold" color="onGradient">
        {minutes}
      </Text>
      <Text variant="label" color="onGradient" style={styles.unit}>
        min
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // A stroke starts at three o'clock.
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
  unit: { marginTop: -4 },
});
