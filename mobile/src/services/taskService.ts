import { createId } from '../domain/ids';
import type { Task } from '../domain/records';
import { normalizeTime } from '../domain/schedule';
import { createTaskTombstone } from '../domain/tombstones';
import { UserFacingError } from '../domain/userFacingError';
import { parseInput, taskDraftSchema } from '../domain/validation';
import type { ServiceContext } from './context';
import type { TaskDraft, TaskService } from './types';

function parseDraft(draft: TaskDraft): TaskDraft {
  const parsed = parseInput(taskDraftSchema, draft);
  if (parsed.dueAt === null) return { ...parsed, allDay: false };
  return { ...parsed, dueAt: normalizeTime(parsed.dueAt, parsed.allDay) };
}

export function createTaskService({ platform, repositories, write }: ServiceContext): TaskService {
  const { tasks, contacts } = repositories;

  function changeTask(id: string, change: (task: Task) => Task) {
    return write(async () => {
      const task = await tasks.getById(id);
      if (!task) throw new UserFacingError('This task has been deleted.');
      return { tasks: [change(task)] };
    });
  }

  return {
    getTask: async (id) => contacts.attachContact(await tasks.getById(id)),
    listOpenTasks: async (filter) => contacts.attachContacts(await tasks.listOpen(filter)),
    listDoneTasks: async (limit) => contacts.attachContacts(await tasks.listDone(limit)),

    async countTasks() {
      const [openCount, doneCount] = await Promise.all([tasks.countOpen(), tasks.countDone()]);
      return { openCount, doneCount };
    },

    async createTask(draft) {
      const task: Task = {
        ...parseDraft(draft),
        id: createId(),
        updatedAt: platform.clock.now().toISOString(),
        deleted: false,
        sourceCallId: null,
        done: false,
        doneAt: null,
        origin: 'manual',
      };
      await write(async () => ({ tasks: [task] }));
      return task;
    },

    updateTask: (id, changes) =>
      changeTask(id, (task) => ({ ...task, ...parseDraft({ ...task, ...changes }) })),

    setTaskDone: (id, done) =>
      changeTask(id, (task) => {
        const doneAt = done ? (task.doneAt ?? platform.clock.now().toISOString()) : null;
        return { ...task, done, doneAt };
      }),

    deleteTask: (id) =>
      write(async () => {
        const task = await tasks.getById(id);
        return task ? { tasks: [createTaskTombstone(task)] } : {};
      }),

    restoreTask: (task) =>
      write(async () => {
        // Without its tombstone, the task belongs to an account that has signed out since.
        const [stored] = await tasks.listByIds([task.id]);
        return stored?.deleted ? { tasks: [{ ...task, deleted: false }] } : {};
      }),
  };
}
