import type { Task } from '../domain/records';
import { useAction } from '../hooks/useAction';
import { useServices } from '../hooks/useServices';
import { showToast, triggerHaptic } from './ui';

/** Returns actions on `task` that confirm themselves with a toast that offers Undo. */
export function useTaskActions(task: Task) {
  const { tasks } = useServices();
  const undo = useAction((revert: () => Promise<void>) => revert());

  function offerUndo(message: string, revert: () => Promise<void>) {
    showToast({
      message,
      tone: 'success',
      action: { label: 'Undo', onPress: () => undo.run(revert) },
    });
  }

  const setDone = useAction(async (done: boolean) => {
    await tasks.setTaskDone(task.id, done);
    offerUndo(done ? 'Task completed' : 'Task reopened', () => tasks.setTaskDone(task.id, !done));
  });

  const deleteTask = useAction(async () => {
    await tasks.deleteTask(task.id);
    triggerHaptic('medium');
    offerUndo('Task deleted', () => tasks.restoreTask(task));
  });

  return { setDone: setDone.run, deleteTask: deleteTask.run };
}
