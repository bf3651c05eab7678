import { addDays } from 'date-fns';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import type { Services } from '../../services/types';

/** Today is not virtualized, so it links to the Tasks tab for any tasks beyond these. */
const MAX_TASK_COUNT = 20;
const MAX_SUGGESTION_COUNT = 5;
const RECENT_CALL_COUNT = 5;
/** The hero's event is chosen from these when no timed event is left today. */
const LATER_EVENT_COUNT = 10;

export type TodayData = Awaited<ReturnType<typeof loadTodayData>>;

async function loadEvents({ events }: Services, today: Date) {
  const todayEvents = await events.listEvents(today, addDays(today, 1));
  const upcomingEvents = await events.listUpcomingEvents({
    limit: todayEvents.length + LATER_EVENT_COUNT,
  });
  const laterEvents = upcomingEvents.filter(
    (event) => !todayEvents.some(({ id }) => id === event.id),
  );
  return [...todayEvents, ...laterEvents];
}

async function loadTodayData(services: Services, today: Date) {
  const [events, tasks, suggestions, calls, processingCount] = await Promise.all([
    loadEvents(services, today),
    services.tasks.listOpenTasks({ dueBefore: addDays(today, 1), limit: MAX_TASK_COUNT + 1 }),
    services.callItems.listSuggestions(MAX_SUGGESTION_COUNT),
    services.calls.listCalls({ limit: RECENT_CALL_COUNT }),
    services.calls.countProcessingCalls(),
  ]);
  return {
    events,
    tasks: tasks.slice(0, MAX_TASK_COUNT),
    hasMoreTasks: tasks.length > MAX_TASK_COUNT,
    suggestions,
    calls,
    processingCount,
  };
}

export function useTodayQuery() {
  const today = useToday();
  return useQuery({
    key: ['today', today.getTime()],
    topics: ['events', 'tasks', 'calls', 'contacts'],
    load: (services) => loadTodayData(services, today),
  });
}
