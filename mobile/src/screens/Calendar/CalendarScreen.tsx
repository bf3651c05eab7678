import { useNavigation } from '@react-navigation/native';
import { addMonths, isSameMonth, startOfMonth } from 'date-fns';
import { useState } from 'react';
import {
  FloatingActionButton,
  IconButton,
  QueryView,
  ScrollScreen,
  Text,
} from '../../components/ui';
import { formatMonth } from '../../domain/dateFormat';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { useTheme } from '../../theme';
import { DayAgenda } from './DayAgenda';
import { formatDayKey, groupEventsByDay } from './eventsByDay';
import { MonthGrid } from './MonthGrid';

export function CalendarScreen() {
  const navigation = useNavigation();
  const today = useToday();
  // Null follows the current day, across midnight too.
  const [chosenDay, setChosenDay] = useState<Date | null>(null);
  const selectedDay = chosenDay ?? today;
  const monthStart = startOfMonth(selectedDay);
  const monthKey = formatDayKey(monthStart);

  const query = useQuery({
    key: ['monthEvents', monthKey],
    topics: ['events', 'contacts'],
    load: async ({ events }) => ({
      monthKey,
      eventsByDay: groupEventsByDay(
        await events.listEvents(monthStart, addMonths(monthStart, 1)),
        monthStart,
      ),
    }),
  });
  const eventsByDay = query.data?.monthKey === monthKey ? query.data.eventsByDay : undefined;

  function changeMonth(offset: number) {
    const month = addMonths(monthStart, offset);
    setChosenDay(isSameMonth(month, today) ? null : month);
  }

  function addEvent() {
    navigation.navigate('EventEditor', { day: selectedDay.toISOString() });
  }

  return (
    <ScrollScreen
      variant="tab"
      title={`${formatMonth(monthStart)} ${monthStart.getFullYear()}`}
      heading={<MonthHeading month={monthStart} />}
      actions={
        <>
          <IconButton
            icon="chevron-left"
            color="primaryText"
            label="Previous month"
            onPress={() => changeMonth(-1)}
          />
          <IconButton
            icon="chevron-right"
            color="primaryText"
            label="Next month"
            onPress={() => changeMonth(1)}
          />
        </>
      }
      isRefreshable
      floatingButton={<FloatingActionButton label="Add event" onPress={addEvent} />}
    >
      <MonthGrid
        selectedDay={selectedDay}
        eventsByDay={eventsByDay}
        onSelectDay={setChosenDay}
        onChangeMonth={changeMonth}
        onShowToday={() => setChosenDay(null)}
      />
      <QueryView query={{ ...query, data: eventsByDay }}>
        {(events) => (
          <DayAgenda day={selectedDay} events={events.get(formatDayKey(selectedDay)) ?? []} />
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function MonthHeading({ month }: { month: Date }) {
  const variant = useTheme().isLargeText ? 'title' : 'headline';

  return (
    <Text role="heading" variant={variant} weight="extrabold">
      {formatMonth(month)}{' '}
      <Text variant={variant} weight="medium" color="textSecondary">
        {month.getFullYear()}
      </Text>
    </Text>
  );
}
