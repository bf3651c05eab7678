import { useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { IconButton, Text, triggerHaptic } from '../../components/ui';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

const PERCENTAGES = [100, 110, 120, 130, 140, 150];
const MIN_PERCENTAGE = 100;
const MAX_PERCENTAGE = 150;
const STEP = 10;
const THUMB_SIZE = 28;

function roundToStep(percentage: number): number {
  const rounded = Math.round(percentage / STEP) * STEP;
  return Math.min(Math.max(rounded, MIN_PERCENTAGE), MAX_PERCENTAGE);
}

interface TextSizeSliderProps {
  textScale: number;
  onChange(textScale: number): void;
}

export function TextSizeSlider({ textScale, onChange }: TextSizeSliderProps) {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  // A drag is applied on release, because new text sizes would move the slider under the finger.
  const [draggedPercentage, setDraggedPercentage] = useState<number | null>(null);
  const percentage = draggedPercentage ?? roundToStep(textScale * 100);
  const fraction = (percentage - MIN_PERCENTAGE) / (MAX_PERCENTAGE - MIN_PERCENTAGE);

  function getPercentageAt(x: number) {
    const trackFraction = (x - THUMB_SIZE / 2) / (trackWidth - THUMB_SIZE);
    return roundToStep(MIN_PERCENTAGE + trackFraction * (MAX_PERCENTAGE - MIN_PERCENTAGE));
  }

  function applyPercentage(newPercentage: number) {
    triggerHaptic('light');
    onChange(roundToStep(newPercentage) / 100);
  }

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-4, 4],
    onUpdate: ({ x }) => setDraggedPercentage(getPercentageAt(x)),
    onDeactivate: ({ x, canceled }) => {
      if (!canceled) applyPercentage(getPercentageAt(x));
    },
    onFinalize: () => setDraggedPercentage(null),
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: ({ x }) => applyPercentage(getPercentageAt(x)),
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  return (
    <View>
      <View style={styles.header}>
        <Text weight="semibold">Text size</Text>
        <Text weight="bold" color="primaryText">{`${percentage}%`}</Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="format-font-size-decrease"
          label="Smaller text"
          disabled={percentage === MIN_PERCENTAGE}
          onPress={() => applyPercentage(percentage - STEP)}
        />
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="slider"
            aria-label="Text size"
            aria-valuemin={MIN_PERCENTAGE}
            aria-valuemax={MAX_PERCENTAGE}
            aria-valuenow={percentage}
            aria-valuetext={`${percentage}%`}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              applyPercentage(percentage + (nativeEvent.actionName === 'increment' ? STEP : -STEP))
            }
            onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
            style={styles.slider}
          >
            <View style={styles.track}>
              {PERCENTAGES.map((tick) => (
                <View key={tick} style={styles.tick} />
              ))}
              <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
              <View style={[styles.thumb, { left: `${fraction * 100}%` }]} />
            </View>
          </View>
        </GestureDetector>
        <IconButton
          icon="format-font-size-increase"
          label="Larger text"
          disabled={percentage === MAX_PERCENTAGE}
          onPress={() => applyPercentage(percentage + STEP)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  controls: { flexDirection: 'row', marginHorizontal: -spacing.md },
  slider: {
    flex: 1,
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    height: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  tick: {
    width: 4,
    height: 4,
    marginHorizontal: 2,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  fill: {
    position: 'absolute',
    left: 0,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.card,
  },
}));
