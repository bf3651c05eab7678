import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays, format } from 'date-fns';
import { View } from 'react-native';
import { MetadataText } from '../../components/MetadataText';
import { ListItem, Text } from '../../components/ui';
import { formatDay, formatEventTime, formatWeekday } from '../../domain/dateFormat';
import type { CalendarEvent } from '../../domain/records';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';

const DATE_TILE_SIZE = 52;
export const DATE_TILE_DIVIDER_INSET = spacing.lg + DATE_TILE_SIZE + spacing.md;

export function UpcomingEventRow({ event }: { event: CalendarEvent }) {
  const navigation = useNavigation();
  const today = useToday();
  const locale = useLocale();
  const { isLargeText } = useTheme();
  const day = formatDay(event.startAt, today, locale);
  const time = formatEventTime(event, locale);

  return (
    <ListItem
      title={event.title}
      aria-label={[event.title, day, time, event.location].filter(Boolean).join(', ')}
      leading={!isLargeText && <DateTile date={new Date(event.startAt)} />}
      subtitle={
        <MetadataText>
          {isLargeText ? `${day}, ${time}` : time}
          {event.location}
        </MetadataText>
      }
      onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
    />
  );
}

/** Names the weekday of a date within the next week, and the month of a later one. */
function DateTile({ date }: { date: Date }) {
  const styles = useStyles();
  const dayOffset = differenceInCalendarDays(date, useToday());
  const color = dayOffset === 0 ? 'onPrimary' : 'primaryText';

  return (
    <View style={[styles.tile, dayOffset === 0 && styles.todayTile]}>
      <Text variant="label" color={color}>
        {dayOffset < 7 ? formatWeekday(date) : format(date, 'MMM')}
      </Text>
      <Text weight="extrabold" color={color}>
        {date.getDate()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: DATE_TILE_SIZE,
    minHeight: DATE_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceVariant,
  },
  todayTile: { backgroundColor: colors.primary },
}));
