import type { Task } from '../../domain/records';
import { buildTask, getInstant, TEST_NOW } from '../../../testing/recordBuilders';
import { createTaskListEntries } from './taskSections';

test.each<[Partial<Task>, string]>([
  [{ dueAt: getInstant(-1, '09:00'), allDay: true }, 'Overdue'],
  [{ dueAt: getInstant(0, '09:30') }, 'Overdue'],
  [{ dueAt: getInstant(0, '09:00'), allDay: true }, 'Today'],
  [{ dueAt: getInstant(1, '00:00') }, 'Later'],
  [{ dueAt: null }, 'Later'],
  [{ done: true, doneAt: getInstant(0, '08:00') }, 'Done today'],
  [{ done: true, doneAt: getInstant(-1, '23:00') }, 'Done earlier'],
])('puts %j under "%s"', (values, expectedTitle) => {
  const [entry] = createTaskListEntries([buildTask(values)], TEST_NOW);

  expect(entry?.sectionTitle).toBe(expectedTitle);
});

test('keeps a section in one piece when due dates interleave it with another', () => {
  const tasks = [
    buildTask({ title: 'All day', dueAt: getInstant(0, '09:00'), allDay: true }),
    buildTask({ title: 'Missed', dueAt: getInstant(0, '09:30') }),
    buildTask({ title: 'Afternoon', dueAt: getInstant(0, '15:00') }),
  ];

  expect(createTaskListEntries(tasks, TEST_NOW)).toMatchObject([
    { task: { title: 'Missed' }, isFirst: true, isLast: true },
    { task: { title: 'All day' }, isFirst: true, isLast: false },
    { task: { title: 'Afternoon' }, isFirst: false, isLast: true },
  ]);
});
