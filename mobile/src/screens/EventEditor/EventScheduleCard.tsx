import { DateTimeField } from '../../components/editor/DateTimeField';
import { DayShortcuts } from '../../components/editor/DayShortcuts';
import { combineDayAndTime, moveEventStart } from '../../components/editor/timeEdits';
import { TitleField } from '../../components/editor/TitleField';
import type { Editor } from '../../components/editor/useEditor';
import { CardList, SwitchItem } from '../../components/ui';
import type { Instant } from '../../domain/records';
import type { EventDraft } from '../../services/types';
import { getDefaultEnd, setEventAllDay, setEventEnd } from './eventDraft';

interface EventScheduleCardProps {
  editor: Editor<EventDraft>;
  isNew: boolean;
}

export function EventScheduleCard({ editor, isNew }: EventScheduleCardProps) {
  const { draft, errors, edit } = editor;
  const changeStart = (startAt: Instant) => edit(moveEventStart(draft, startAt));
  const changeEnd = (endAt: Instant | null) => edit(setEventEnd(draft, endAt));

  return (
    <CardList>
      <TitleField
        placeholder="Event title"
        autoFocus={isNew}
        value={draft.title}
        error={errors.title}
        onChange={(title) => edit({ title })}
      />
      <DayShortcuts
        value={draft.startAt}
        onSelect={(day) => changeStart(combineDayAndTime(day, draft.startAt))}
      />
      <DateTimeField
        label="Starts"
        value={draft.startAt}
        showsTime={!draft.allDay}
        onChange={changeStart}
      />
      <DateTimeField
        label="Ends"
        value={draft.endAt}
        showsTime={!draft.allDay}
        error={errors.endAt}
        onChange={changeEnd}
        optional={{
          addLabel: 'Add an end',
          removeLabel: 'Remove the end',
          initialMode: draft.allDay ? 'date' : 'time',
          initialValue: getDefaultEnd(draft.startAt),
          onRemove: () => changeEnd(null),
        }}
      />
      <SwitchItem
        title="All day"
        value={draft.allDay}
        onChange={(allDay) => edit(setEventAllDay(draft, allDay))}
      />
    </CardList>
  );
}
