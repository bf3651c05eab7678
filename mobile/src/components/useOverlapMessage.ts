import { formatTime } from '../domain/dateFormat';
import type { EventTime } from '../domain/schedule';
import { useLocale } from '../hooks/useLocale';
import { useQuery } from '../hooks/useQuery';

/** Names the saved events that `event` overlaps, other than `event.id`. Returns null for none. */
export function useOverlapMessage(event: (EventTime & { id?: string }) | null): string | null {
  const locale = useLocale();
  const { data: overlappingEvents = [] } = useQuery({
    key: ['overlappingEvents', event?.id, event?.startAt, event?.endAt, event?.allDay],
    topics: ['events'],
    load: async ({ events }) => (event ? events.listOverlappingEvents(event) : []),
  });

  const [first, ...others] = overlappingEvents;
  if (!first) return null;
  const suffix = others.length > 0 ? ` and ${others.length} more` : '';
  return `Overlaps “${first.title}” at ${formatTime(first.startAt, locale)}${suffix}`;
}
