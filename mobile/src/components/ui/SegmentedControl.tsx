import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  role?: 'radiogroup' | 'tablist';
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radiogroup',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const state =
          role === 'tablist'
            ? ({ role: 'tab', 'aria-selected': isSelected } as const)
            : ({ role: 'radio', 'aria-checked': isSelected } as const);
        return (
          <Touchable
            key={String(option.value)}
            {...state}
            haptic="light"
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              weight={isSelected ? 'bold' : 'semibold'}
              color={isSelected ? 'primaryText' : 'textSecondary'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.segmentTrack,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedSegment: { backgroundColor: colors.selectedSegment, boxShadow: shadows.card },
}));
