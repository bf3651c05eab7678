import { isSameDay } from 'date-fns';
import type { Task } from '../../domain/records';
import { isTaskOverdue } from '../../domain/schedule';

const SECTION_TITLES = ['Overdue', 'Today', 'Later', 'Done today', 'Done earlier'] as const;

export type SectionTitle = (typeof SECTION_TITLES)[number];

export interface TaskListEntry<Item> {
  task: Item;
  sectionTitle: SectionTitle;
  isFirst: boolean;
  isLast: boolean;
}

function getSectionTitle(task: Task, now: Date): SectionTitle {
  if (task.done) return task.doneAt && isSameDay(task.doneAt, now) ? 'Done today' : 'Done earlier';
  if (isTaskOverdue(task, now)) return 'Overdue';
  return task.dueAt && isSameDay(task.dueAt, now) ? 'Today' : 'Later';
}

/** Groups `tasks` into sections, keeping their order within each, as rows of one flat list. */
export function createTaskListEntries<Item extends Task>(
  tasks: Item[],
  now: Date,
): TaskListEntry<Item>[] {
  const titles = tasks.map((task) => getSectionTitle(task, now));

  return SECTION_TITLES.flatMap((sectionTitle) =>
    tasks
      .filter((_, index) => titles[index] === sectionTitle)
      .map((task, index, section) => ({
        task,
        sectionTitle,
        isFirst: index === 0,
        isLast: index === section.length - 1,
      })),
  );
}
