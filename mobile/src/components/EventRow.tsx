import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';
import { View } from 'react-native';
import { formatEventTime, formatMonthAndDay, formatTimeParts } from '../domain/dateFormat';
import type { CalendarEvent, WithContact } from '../domain/records';
import { getEventStatus } from '../domain/schedule';
import { useLocale } from '../hooks/useLocale';
import { useNow } from '../hooks/useNow';
import type { LocaleSettings } from '../platform';
import { createThemedStyles, sizes, spacing, useTheme } from '../theme';
import { OVERLAP_MESSAGE } from './eventOverlap';
import { InlineWarning } from './InlineWarning';
import { MetadataText } from './MetadataText';
import { Text, Touchable } from './ui';
import { useContactName } from './useContactName';

const TIME_COLUMN_WIDTH = 52;

interface EventRowProps {
  event: WithContact<CalendarEvent>;
  hasOverlap?: boolean;
}

export function EventRow({ event, hasOverlap = false }: EventRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const locale = useLocale();
  const { isLargeText } = useTheme();
  const contactName = useContactName(event.contact);
  const status = getEventStatus(event, useNow());

  const isScheduled = status === 'scheduled';
  const time = formatEventTime(event, locale);
  const details = [
    status === 'cancelled' ? 'Cancelled' : null,
    formatDayRange(event, locale),
    event.location ?? (event.contact && contactName),
  ];
  const label = [event.title, time, ...details, hasOverlap && OVERLAP_MESSAGE].filter(Boolean);

  return (
    <Touchable
      aria-label={label.join(', ')}
      onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
      style={styles.row}
    >
      {!isLargeText && <TimeColumn event={event} isScheduled={isScheduled} />}
      <View style={[styles.stripe, !isScheduled && styles.inactiveStripe]} />
      <View style={styles.content}>
        {isLargeText && (
          <Text weight="bold" color={isScheduled ? 'primaryText' : 'textSecondary'}>
            {time}
          </Text>
        )}
        <Text
          weight="semibold"
          color={isScheduled ? 'text' : 'textSecondary'}
          style={status === 'cancelled' && styles.cancelledTitle}
        >
          {event.title}
        </Text>
        <MetadataText>{details}</MetadataText>
        {hasOverlap && <InlineWarning message={OVERLAP_MESSAGE} />}
      </View>
    </Touchable>
  );
}

function TimeColumn({ event, isScheduled }: { event: CalendarEvent; isScheduled: boolean }) {
  const styles = useStyles();
  const locale = useLocale();
  const { textScale } = useTheme();
  const { time, period } = event.allDay
    ? { time: 'All', period: 'day' }
    : formatTimeParts(event.startAt, locale);

  return (
    <View style={[styles.timeColumn, { minWidth: TIME_COLUMN_WIDTH * textScale }]}>
      <Text weight="bold" color={isScheduled ? 'text' : 'textSecondary'}>
        {time}
      </Text>
      <MetadataText>{period}</MetadataText>
    </View>
  );
}

/** Returns null for an event that ends on the day of its start. */
function formatDayRange({ startAt, endAt }: CalendarEvent, locale: LocaleSettings): string | null {
  if (endAt === null || isSameDay(startAt, endAt)) return null;
  return `${formatMonthAndDay(startAt, locale)} – ${formatMonthAndDay(endAt, locale)}`;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  timeColumn: { alignItems: 'flex-end', justifyContent: 'center' },
  stripe: { width: 4, borderRadius: 2, backgroundColor: colors.primary },
  inactiveStripe: { backgroundColor: colors.outline },
  content: { flex: 1, justifyContent: 'center' },
  cancelledTitle: { textDecorationLine: 'line-through' },
}));
