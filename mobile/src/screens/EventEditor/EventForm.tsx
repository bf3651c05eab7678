import { ContactField } from '../../components/editor/ContactField';
import { EditorScreen } from '../../components/editor/EditorScreen';
import { FieldCard } from '../../components/editor/FieldRow';
import { NoteField } from '../../components/editor/NoteField';
import { OptionalTextField } from '../../components/editor/OptionalTextField';
import { SourceCallCard } from '../../components/editor/SourceCallCard';
import { useEditor } from '../../components/editor/useEditor';
import { REMINDER_OPTIONS } from '../../components/reminderOptions';
import { Banner, Section, SegmentedControl } from '../../components/ui';
import { useOverlapMessage } from '../../components/useOverlapMessage';
import type { CalendarEvent } from '../../domain/records';
import { eventDraftSchema, getFieldErrors } from '../../domain/validation';
import { useServices } from '../../hooks/useServices';
import type { EventDraft } from '../../services/types';
import { EventActions } from './EventActions';
import { EventScheduleCard } from './EventScheduleCard';

interface EventFormProps {
  savedDraft: EventDraft;
  /** Null for a new event. */
  event: CalendarEvent | null;
  isDeleted?: boolean;
}

export function EventForm({ savedDraft, event, isDeleted = false }: EventFormProps) {
  const { events } = useServices();
  const editor = useEditor({
    savedDraft,
    validate: (draft) => getFieldErrors(eventDraftSchema, draft),
    create: async (draft) => {
      await events.createEvent(draft);
    },
    update: event && !isDeleted ? (changes) => events.updateEvent(event.id, changes) : undefined,
  });
  const { draft, errors, edit } = editor;

  const isCancelled = event?.status === 'cancelled';
  // Once a new event is saved, it would overlap its own stored copy.
  const checksOverlap = !isCancelled && !editor.isSaving && !editor.guard.isLeaving;
  const overlapMessage = useOverlapMessage(checksOverlap ? { ...draft, id: event?.id } : null);

  return (
    <EditorScreen title={event ? 'Edit event' : 'New event'} editor={editor} isDeleted={isDeleted}>
      {isCancelled && (
        <Banner
          tone="neutral"
          icon="calendar-remove-outline"
          title="This event is cancelled"
          message="You will not be reminded."
        />
      )}
      <EventScheduleCard editor={editor} isNew={event === null} />
      {overlapMessage && (
        <Banner tone="warning" icon="calendar-alert-outline" title={overlapMessage} />
      )}
      <FieldCard>
        <OptionalTextField
          icon="map-marker-outline"
          label="Location"
          placeholder="Add a place"
          value={draft.location}
          error={errors.location}
          onChange={(location) => edit({ location })}
        />
        <ContactField contactId={draft.contactId} onChange={(contactId) => edit({ contactId })} />
        <NoteField value={draft.note} error={errors.note} onChange={(note) => edit({ note })} />
      </FieldCard>
      <Section title="Remind me before">
        <SegmentedControl
          label="Remind me before"
          options={REMINDER_OPTIONS}
          value={draft.reminderMin}
          onChange={(reminderMin) => edit({ reminderMin })}
        />
      </Section>
      {event?.sourceCallId && <SourceCallCard callId={event.sourceCallId} />}
      {event && !isDeleted && <EventActions event={event} onDeleted={editor.close} />}
    </EditorScreen>
  );
}
