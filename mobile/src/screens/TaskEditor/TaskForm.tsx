import { ContactField } from '../../components/editor/ContactField';
import { DateTimeField } from '../../components/editor/DateTimeField';
import { DayShortcuts } from '../../components/editor/DayShortcuts';
import { EditorActions } from '../../components/editor/EditorActions';
import { EditorScreen } from '../../components/editor/EditorScreen';
import { FieldCard } from '../../components/editor/FieldRow';
import { NoteField } from '../../components/editor/NoteField';
import { SourceCallCard } from '../../components/editor/SourceCallCard';
import { TitleField } from '../../components/editor/TitleField';
import { useEditor } from '../../components/editor/useEditor';
import { Banner, CardList, SwitchItem } from '../../components/ui';
import { useTaskActions } from '../../components/useTaskActions';
import type { Instant, Task } from '../../domain/records';
import { getFieldErrors, taskDraftSchema } from '../../domain/validation';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { TaskDraft } from '../../services/types';
import { NO_DUE_DATE, setDueDay } from './taskDraft';

interface TaskFormProps {
  savedDraft: TaskDraft;
  /** Null for a new task. */
  task: Task | null;
  isDeleted?: boolean;
}

export function TaskForm({ savedDraft, task, isDeleted = false }: TaskFormProps) {
  const { tasks } = useServices();
  const today = useToday();
  const editor = useEditor({
    savedDraft,
    validate: (draft) => getFieldErrors(taskDraftSchema, draft),
    create: async (draft) => {
      await tasks.createTask(draft);
    },
    update: task && !isDeleted ? (changes) => tasks.updateTask(task.id, changes) : undefined,
  });
  const { draft, errors, edit } = editor;

  function changeDueAt(dueAt: Instant) {
    edit(draft.dueAt ? { dueAt, allDay: draft.allDay } : setDueDay(draft, new Date(dueAt)));
  }

  return (
    <EditorScreen title={task ? 'Edit task' : 'New task'} editor={editor} isDeleted={isDeleted}>
      {task?.done && <Banner tone="success" icon="check" title="This task is done" />}
      <CardList>
        <TitleField
          placeholder="Task title"
          autoFocus={task === null}
          value={draft.title}
          error={errors.title}
          onChange={(title) => edit({ title })}
        />
        <DayShortcuts value={draft.dueAt} onSelect={(day) => edit(setDueDay(draft, day))} />
        <DateTimeField
          label="Due"
          value={draft.dueAt}
          showsTime={!draft.allDay}
          onChange={changeDueAt}
          optional={{
            addLabel: 'Add a due date',
            removeLabel: 'Remove the due date',
            initialMode: 'date',
            initialValue: today.toISOString(),
            onRemove: () => edit(NO_DUE_DATE),
          }}
        />
        {draft.dueAt !== null && (
          <SwitchItem
            title="At a set time"
            value={!draft.allDay}
            onChange={(hasTime) => edit({ dueAt: draft.dueAt, allDay: !hasTime })}
          />
        )}
      </CardList>
      <FieldCard>
        <ContactField contactId={draft.contactId} onChange={(contactId) => edit({ contactId })} />
        <NoteField value={draft.note} error={errors.note} onChange={(note) => edit({ note })} />
      </FieldCard>
      {task?.sourceCallId && <SourceCallCard callId={task.sourceCallId} />}
      {task && !isDeleted && <TaskActions task={task} onDeleted={editor.close} />}
    </EditorScreen>
  );
}

function TaskActions({ task, onDeleted }: { task: Task; onDeleted(): void }) {
  const { setDone, deleteTask } = useTaskActions(task);

  async function deleteAndClose() {
    const isDeleted = await deleteTask();
    if (isDeleted) onDeleted();
  }

  return (
    <EditorActions
      statusLabel={task.done ? 'Reopen task' : 'Mark done'}
      onChangeStatus={() => setDone(!task.done)}
      onDelete={deleteAndClose}
    />
  );
}
