import { useState } from 'react';
import { EditorActions } from '../../components/editor/EditorActions';
import { ConfirmationSheet, showToast } from '../../components/ui';
import type { CalendarEvent } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

export function EventActions({ event, onDeleted }: { event: CalendarEvent; onDeleted(): void }) {
  const { events } = useServices();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isCancelled = event.status === 'cancelled';

  const toggleCancelled = useAction(async () => {
    await events.setEventCancelled(event.id, !isCancelled);
    showToast({ message: isCancelled ? 'Event restored' : 'Event cancelled' });
  });

  const deleteEvent = useAction(
    async () => {
      await events.deleteEvent(event.id);
      setIsConfirmingDeletion(false);
      showToast({ message: 'Event deleted' });
      onDeleted();
    },
    { errorDisplay: 'inline' },
  );

  return (
    <>
      <EditorActions
        statusLabel={isCancelled ? 'Restore event' : 'Mark cancelled'}
        onChangeStatus={toggleCancelled.run}
        onDelete={() => setIsConfirmingDeletion(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirmingDeletion}
        icon="trash-can-outline"
        title="Delete this event?"
        message={`“${event.title}” and its reminder will be removed from all your devices.`}
        confirmLabel="Delete event"
        cancelLabel="Keep event"
        isPending={deleteEvent.isPending}
        errorMessage={deleteEvent.errorMessage}
        onConfirm={deleteEvent.run}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
