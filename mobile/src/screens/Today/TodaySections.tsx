import { useNavigation } from '@react-navigation/native';
import { hasOverlap } from '../../components/eventOverlap';
import { EventRow } from '../../components/EventRow';
import { RecentCallRow } from '../../components/RecentCallRow';
import { SuggestionCard } from '../../components/SuggestionCard';
import { TaskRow } from '../../components/TaskRow';
import {
  CardList,
  dividerInsets,
  EmptyState,
  Entrance,
  InfoCard,
  ListItem,
  Section,
  useDividerInset,
} from '../../components/ui';
import type { CalendarEvent, WithContact } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { usePlatform } from '../../hooks/usePlatform';
import { IosNotice } from '../Setup/IosNotice';
import { createAgenda, getMinutesUntilStart } from './agenda';
import { NextEventCard } from './NextEventCard';
import type { TodayData } from './useTodayQuery';

const NO_CALLS_TITLE = 'No calls analyzed yet.';
const NO_CALLS_MESSAGE = 'Make a call and it will appear here.';

interface EventSectionProps {
  title: string;
  events: WithContact<CalendarEvent>[];
  allEvents: CalendarEvent[];
}

function EventSection({ title, events, allEvents }: EventSectionProps) {
  if (events.length === 0) return null;
  return (
    <Section title={title}>
      <CardList>
        {events.map((event) => (
          <EventRow key={event.id} event={event} hasOverlap={hasOverlap(event, allEvents)} />
        ))}
      </CardList>
    </Section>
  );
}

function TaskSection({ tasks, hasMoreTasks }: TodayData) {
  const navigation = useNavigation();
  if (tasks.length === 0) return null;
  return (
    <Section title="Tasks due">
      <CardList dividerInset={dividerInsets.checkbox}>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {hasMoreTasks && (
          <ListItem
            showsChevron
            title="See all tasks"
            titleColor="primaryText"
            onPress={() => navigation.navigate('Tabs', { screen: 'Tasks' })}
          />
        )}
      </CardList>
    </Section>
  );
}

function SuggestionSection({ suggestions }: TodayData) {
  if (suggestions.length === 0) return null;
  return (
    <Section title="To confirm">
      {suggestions.map(({ call, item }) => (
        <SuggestionCard key={item.id} showsCaller call={call} item={item} />
      ))}
    </Section>
  );
}

function CallSection({ calls, isOnlyContent }: TodayData & { isOnlyContent: boolean }) {
  const { links } = usePlatform();
  const dividerInset = useDividerInset(dividerInsets.tile);
  const dialer = useAction(() => links.openDialer());
  const action = { label: 'Open Phone app', icon: 'phone-outline', onPress: dialer.run } as const;

  if (calls.length === 0 && isOnlyContent) {
    return (
      <EmptyState
        icon="phone-in-talk"
        satelliteIcons={['calendar', 'format-list-checks']}
        title={NO_CALLS_TITLE}
        message={NO_CALLS_MESSAGE}
        action={action}
      />
    );
  }
  return (
    <Section title="Recent calls">
      {calls.length === 0 ? (
        <InfoCard
          icon="phone-in-talk-outline"
          title={NO_CALLS_TITLE}
          paragraphs={[NO_CALLS_MESSAGE]}
          action={action}
        />
      ) : (
        <CardList dividerInset={dividerInset}>
          {calls.map((call) => (
            <RecentCallRow key={call.id} call={call} />
          ))}
        </CardList>
      )}
    </Section>
  );
}

function FreeDayCard() {
  const navigation = useNavigation();
  return (
    <InfoCard
      icon="calendar-check-outline"
      tone="success"
      title="Nothing planned today"
      paragraphs={['You have no appointments coming up and no tasks due.']}
      action={{
        label: 'Add an event',
        icon: 'plus',
        onPress: () => navigation.navigate('EventEditor'),
      }}
    />
  );
}

export function TodaySections(data: TodayData) {
  const { telephony } = usePlatform();
  const now = useNow();
  const { events, tasks, calls } = data;
  const { nextEvent, remainingEvents, finishedEvents } = createAgenda(events, now);

  const isDayFree = !nextEvent && finishedEvents.length === 0 && tasks.length === 0;
  const areAllLater = remainingEvents.every(
    (event) => !event.allDay && getMinutesUntilStart(event, now) > 0,
  );

  return (
    <>
      {isDayFree && (calls.length > 0 || !telephony) && <FreeDayCard />}
      {nextEvent && (
        <Entrance>
          <NextEventCard event={nextEvent} hasOverlap={hasOverlap(nextEvent, events)} />
        </Entrance>
      )}
      <EventSection
        title={areAllLater ? 'Later today' : 'Also today'}
        events={remainingEvents}
        allEvents={events}
      />
      <TaskSection {...data} />
      <SuggestionSection {...data} />
      <EventSection title="Earlier today" events={finishedEvents} allEvents={events} />
      {telephony ? <CallSection {...data} isOnlyContent={isDayFree} /> : <IosNotice />}
    </>
  );
}
