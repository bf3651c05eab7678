import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';
import { View } from 'react-native';
import { OVERLAP_MESSAGE } from '../../components/eventOverlap';
import { Gradient, Icon, Text, Touchable, type IconName } from '../../components/ui';
import { formatDay, formatEventTime, formatTimeParts } from '../../domain/dateFormat';
import { formatContactName } from '../../domain/phoneNumber';
import type { CalendarEvent, WithContact } from '../../domain/records';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import type { LocaleSettings } from '../../platform';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { COUNTDOWN_MIN, getMinutesUntilStart } from './agenda';
import { CountdownRing } from './CountdownRing';

function getCaption(event: CalendarEvent, now: Date, locale: LocaleSettings): string {
  if (event.allDay && isSameDay(event.startAt, now)) return 'Today';
  if (getMinutesUntilStart(event, now) <= 0) return 'Happening now';
  if (isSameDay(event.startAt, now)) return 'Next appointment';
  return `Next · ${formatDay(event.startAt, now, locale)}`;
}

interface NextEventCardProps {
  event: WithContact<CalendarEvent>;
  hasOverlap: boolean;
}

export function NextEventCard({ event, hasOverlap }: NextEventCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const now = useNow();
  const locale = useLocale();

  const minutes = getMinutesUntilStart(event, now);
  const hasCountdown = !event.allDay && minutes > 0 && minutes <= COUNTDOWN_MIN;
  const countdownCaption = `Next, in ${minutes} min`;
  const caption = getCaption(event, now, locale);
  const { time, period } = event.allDay
    ? { time: 'All day', period: null }
    : formatTimeParts(event.startAt, locale);
  const detail =
    event.location ?? (event.contact && formatContactName(event.contact, locale.phoneRegion));
  const overlapText = hasOverlap ? OVERLAP_MESSAGE : null;
  const label = [
    hasCountdown ? countdownCaption : caption,
    formatEventTime(event, locale),
    event.title,
    detail,
    overlapText,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
      style={styles.shadow}
    >
      <Gradient style={styles.card}>
        <View style={styles.top}>
          <View style={styles.when}>
            <Text color="onGradient">
              {hasCountdown && isLargeText ? countdownCaption : caption}
            </Text>
            <View style={styles.time}>
              <Text variant="display" color="onGradient">
                {time}
              </Text>
              {period && (
                <Text variant="title" color="onGradient">
                  {period}
                </Text>
              )}
            </View>
          </View>
          {hasCountdown && !isLargeText && <CountdownRing minutes={minutes} />}
        </View>
        <Text variant={isLargeText ? 'subtitle' : 'title'} color="onGradient">
          {event.title}
        </Text>
        {detail && (
          <DetailLine
            icon={event.location ? 'map-marker-outline' : 'account-outline'}
            text={detail}
          />
        )}
        {overlapText && <DetailLine icon="alert-outline" text={overlapText} />}
      </Gradient>
    </Touchable>
  );
}

function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  const styles = useStyles();
  const { lineHeight } = useTheme().getTextStyle('body');
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={lineHeight - 2} color="onGradient" />
      <Text color="onGradient" style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  shadow: { borderRadius: radii.sheet, boxShadow: shadows.hero },
  card: {
    borderRadius: radii.sheet,
    padding: spacing.xl,
    paddingBottom: spacing.xxl,
    gap: spacing.xs,
  },
  top: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  when: { flex: 1, gap: 2 },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  detail: { flexDirection: 'row', gap: 6, marginLeft: -3 },
  detailText: { flex: 1 },
}));
