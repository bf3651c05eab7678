import { useEditedRecord } from '../../components/editor/useEditedRecord';
import { UnavailableRecordScreen } from '../../components/UnavailableRecordScreen';
import { useQuery } from '../../hooks/useQuery';
import type { RootScreenProps } from '../../navigation/routes';
import { createTaskDraft, getTaskDraft } from './taskDraft';
import { TaskForm } from './TaskForm';

export function TaskEditorScreen({ route: { params } }: RootScreenProps<'TaskEditor'>) {
  return params?.taskId ? (
    <SavedTaskEditor taskId={params.taskId} />
  ) : (
    <TaskForm savedDraft={createTaskDraft(params?.contactId ?? null)} task={null} />
  );
}

function SavedTaskEditor({ taskId }: { taskId: string }) {
  const query = useQuery({
    key: ['task', taskId],
    topics: ['tasks'],
    load: ({ tasks }) => tasks.getTask(taskId),
  });
  const { record: task, isDeleted } = useEditedRecord(query.data);

  if (!task) {
    return (
      <UnavailableRecordScreen title="Task" noun="task" icon="playlist-remove" query={query} />
    );
  }
  return <TaskForm savedDraft={getTaskDraft(task)} task={task} isDeleted={isDeleted} />;
}
