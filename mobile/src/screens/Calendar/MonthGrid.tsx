import { addDays, isSameMonth, startOfMonth, startOfWeek } from 'date-fns';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Button, Card, Text } from '../../components/ui';
import { formatWeekday, getFirstWeekday } from '../../domain/dateFormat';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { sizes, spacing } from '../../theme';
import { CalendarDay, MonthContext, type MonthState } from './CalendarDay';
import { formatDayKey } from './eventsByDay';

const DAYS_PER_WEEK = 7;
const SWIPE_ACTIVATION_OFFSET = 20;
const SWIPE_DISTANCE = 60;

// The library reads its theme only on mount, so the card supplies the colour that can change.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthGridProps extends MonthState {
  onChangeMonth(offset: number): void;
  onShowToday(): void;
}

export function MonthGrid(props: MonthGridProps) {
  const { selectedDay, eventsByDay, onSelectDay, onChangeMonth, onShowToday } = props;
  const today = useToday();
  const firstWeekday = getFirstWeekday(useLocale());

  // On a narrow phone the card extends into the gutters, so that each day stays a full target.
  const spareWidth =
    useWindowDimensions().width - 2 * spacing.xl - DAYS_PER_WEEK * sizes.touchTarget;
  const cardStyle = {
    marginHorizontal: Math.max(-spacing.md, Math.min(0, spareWidth / 2)),
    paddingHorizontal: Math.max(0, Math.min(spacing.sm, spareWidth / 2)),
  };

  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SWIPE_ACTIVATION_OFFSET, SWIPE_ACTIVATION_OFFSET],
    failOffsetY: [-SWIPE_ACTIVATION_OFFSET, SWIPE_ACTIVATION_OFFSET],
    onDeactivate: ({ translationX, canceled }) => {
      if (canceled) return;
      if (Math.abs(translationX) > SWIPE_DISTANCE) onChangeMonth(translationX < 0 ? 1 : -1);
    },
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <Card style={[styles.card, cardStyle]}>
        <MonthContext value={{ selectedDay, eventsByDay, onSelectDay }}>
          <Calendar
            initialDate={formatDayKey(startOfMonth(selectedDay))}
            firstDay={firstWeekday}
            hideExtraDays
            customHeader={WeekdayHeader}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
            style={styles.calendar}
          />
        </MonthContext>
        {!isSameMonth(selectedDay, today) && (
          <Button label="Back to today" variant="text" size="compact" onPress={onShowToday} />
        )}
      </Card>
    </GestureDetector>
  );
}

function WeekdayHeader() {
  const weekStart = startOfWeek(useToday(), { weekStartsOn: getFirstWeekday(useLocale()) });

  // Each day's label includes its weekday, so screen readers skip this row.
  return (
    <View aria-hidden style={styles.weekdays}>
      {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
        <Text
          key={index}
          variant="label"
          color="textSecondary"
          align="center"
          style={styles.weekday}
        >
          {formatWeekday(addDays(weekStart, index))[0]}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  weekday: { flex: 1 },
});
