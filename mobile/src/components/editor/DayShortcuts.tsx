import { addDays, isSameDay } from 'date-fns';
import { View } from 'react-native';
import type { Instant } from '../../domain/records';
import { useToday } from '../../hooks/useToday';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Text, Touchable } from '../ui';

const SHORTCUTS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
  { label: 'Next week', dayOffset: 7 },
];

interface DayShortcutsProps {
  value: Instant | null;
  onSelect(day: Date): void;
}

export function DayShortcuts({ value, onSelect }: DayShortcutsProps) {
  const styles = useStyles();
  const today = useToday();

  return (
    <View role="radiogroup" aria-label="Day" style={styles.row}>
      {SHORTCUTS.map(({ label, dayOffset }) => {
        const day = addDays(today, dayOffset);
        const isSelected = value !== null && isSameDay(value, day);
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            haptic="light"
            onPress={() => onSelect(day)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="label" color={isSelected ? 'onPrimary' : 'textSecondary'}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
