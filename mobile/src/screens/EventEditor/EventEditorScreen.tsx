import { useState } from 'react';
import { useEditedRecord } from '../../components/editor/useEditedRecord';
import { UnavailableRecordScreen } from '../../components/UnavailableRecordScreen';
import type { Instant } from '../../domain/records';
import { usePlatform } from '../../hooks/usePlatform';
import { useQuery } from '../../hooks/useQuery';
import { useSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/routes';
import { createEventDraft, getEventDraft } from './eventDraft';
import { EventForm } from './EventForm';

export function EventEditorScreen({ route: { params } }: RootScreenProps<'EventEditor'>) {
  return params?.eventId ? (
    <SavedEventEditor eventId={params.eventId} />
  ) : (
    <NewEventEditor day={params?.day} contactId={params?.contactId} />
  );
}

function NewEventEditor({ day, contactId }: { day?: Instant; contactId?: string }) {
  const { clock } = usePlatform();
  const { defaultReminderMin } = useSettings();
  const [defaults] = useState(() =>
    createEventDraft({
      day: day ? new Date(day) : clock.now(),
      now: clock.now(),
      contactId: contactId ?? null,
      reminderMin: defaultReminderMin,
    }),
  );

  return <EventForm savedDraft={defaults} event={null} />;
}

function SavedEventEditor({ eventId }: { eventId: string }) {
  const query = useQuery({
    key: ['event', eventId],
    topics: ['events'],
    load: ({ events }) => events.getEvent(eventId),
  });
  const { record: event, isDeleted } = useEditedRecord(query.data);

  if (!event) {
    return (
      <UnavailableRecordScreen
        title="Event"
        noun="event"
        icon="calendar-remove-outline"
        query={query}
      />
    );
  }
  return <EventForm savedDraft={getEventDraft(event)} event={event} isDeleted={isDeleted} />;
}
