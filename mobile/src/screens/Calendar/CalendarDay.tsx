import { isSameDay, parseISO } from 'date-fns';
import { createContext, use } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { formatCount } from '../../domain/formatCount';
import { Text, Touchable } from '../../components/ui';
import { formatLongDate } from '../../domain/dateFormat';
import type { CalendarEvent } from '../../domain/records';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { type ColorName, createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { countActiveEvents } from './eventsByDay';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 5;

export interface MonthState {
  selectedDay: Date;
  /** Undefined while the month loads. */
  eventsByDay: Map<string, CalendarEvent[]> | undefined;
  onSelectDay(day: Date): void;
}

/** The library renders the days, and passes them only its own props. */
export const MonthContext = createContext<MonthState | null>(null);

export function CalendarDay({ date }: { date?: DateData }) {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const today = useToday();
  const locale = useLocale();
  const month = use(MonthContext);
  if (!date || !month) return null;

  const day = parseISO(date.dateString);
  const isSelected = isSameDay(day, month.selectedDay);
  const isToday = isSameDay(day, today);
  const isPast = day < today;
  const eventCount = countActiveEvents(month.eventsByDay?.get(date.dateString) ?? []);
  const label = [
    isToday && 'Today',
    formatLongDate(day, locale),
    eventCount > 0 && formatCount(eventCount, 'event'),
  ];
  const { textColor, dotColor } = getDayColors({ isSelected, isToday, isPast });

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      haptic="light"
      onPress={() => month.onSelectDay(day)}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <Text
        variant={isLargeText ? 'label' : 'body'}
        weight={isPast && !isSelected ? 'regular' : 'semibold'}
        color={textColor}
      >
        {date.day}
      </Text>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(eventCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
        ))}
      </View>
    </Touchable>
  );
}

function getDayColors(day: { isSelected: boolean; isToday: boolean; isPast: boolean }): {
  textColor: ColorName;
  dotColor: ColorName;
} {
  if (day.isSelected) return { textColor: 'onPrimary', dotColor: 'onPrimary' };
  if (day.isPast) return { textColor: 'textSecondary', dotColor: 'outline' };
  return { textColor: day.isToday ? 'primaryText' : 'text', dotColor: 'primary' };
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  day: {
    width: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingTop: isLargeText ? spacing.xs : spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.surfaceVariant },
  selectedDay: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 3, height: DOT_SIZE },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
}));
