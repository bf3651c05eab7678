import { EmptyCard } from '../../components/EmptyCard';
import { hasOverlap } from '../../components/eventOverlap';
import { EventRow } from '../../components/EventRow';
import { formatCount } from '../../domain/formatCount';
import { CardList, Section } from '../../components/ui';
import { formatDayHeading } from '../../domain/dateFormat';
import type { CalendarEvent, WithContact } from '../../domain/records';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { countActiveEvents } from './eventsByDay';

export function DayAgenda({ day, events }: { day: Date; events: WithContact<CalendarEvent>[] }) {
  const heading = formatDayHeading(day, useToday(), useLocale());
  const eventCount = countActiveEvents(events);

  return (
    <Section title={heading} detail={eventCount > 0 ? formatCount(eventCount, 'event') : undefined}>
      {events.length === 0 ? (
        <EmptyCard icon="calendar-blank-outline" title="No events" message="Tap + to add one." />
      ) : (
        <CardList>
          {events.map((event) => (
            <EventRow key={event.id} event={event} hasOverlap={hasOverlap(event, events)} />
          ))}
        </CardList>
      )}
    </Section>
  );
}
