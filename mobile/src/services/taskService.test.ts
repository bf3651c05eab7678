import { buildTask, getInstant } from '../../testing/recordBuilders';
import { createTestApp } from '../../testing/testApp';

const listTitles = (tasks) => tasks.map(({ title }) => title);

async function createAppWithTasks() {
  const app = await createTestApp();
  await app.seedRecords({
    tasks: [
      buildTask({ title: 'Undated' }),
      buildTask({ title: 'Friday', dueAt: getInstant(3, '09:00') }),
      buildTask({ title: 'Overdue', dueAt: getInstant(-1, '09:00') }),
      buildTask({ title: 'Done first', done: true, doneAt: getInstant(-2, '09:00') }),
      buildTask({ title: 'Done last', done: true, doneAt: getInstant(-1, '09:00') }),
    ],
  });
  return app;
}

it('lists open tasks by due date, with undated ones last', async () => {
  const { tasks } = (await createAppWithTasks()).services;

  expect(listTitles(await tasks.listOpenTasks({ limit: 10 }))).toEqual([
    'Overdue',
    'Friday',
    'Undated',
  ]);
});

it('leaves undated tasks out of those due before a date', async () => {
  const { tasks } = (await createAppWithTasks()).services;
  const dueBefore = new Date(getInstant(1, '00:00'));

  expect(listTitles(await tasks.listOpenTasks({ dueBefore, limit: 10 }))).toEqual(['Overdue']);
});

it('lists the most recently completed task first', async () => {
  const { tasks } = (await createAppWithTasks()).services;

  expect(listTitles(await tasks.listDoneTasks(10))).toEqual(['Done last', 'Done first']);
});

it('counts open and completed tasks', async () => {
  const { tasks } = (await createAppWithTasks()).services;

  expect(await tasks.countTasks()).toEqual({ openCount: 3, doneCount: 2 });
});

it('restores a task whose deletion has reached the server', async () => {
  const { services, server, email } = await createTestApp();
  const task = await services.tasks.createTask(buildTask({ note: 'By email' }));
  await services.tasks.deleteTask(task.id);
  await services.sync.syncNow();

  await services.tasks.restoreTask(task);
  await services.sync.syncNow();

  expect(server.listRecords(email, 'tasks')).toMatchObject([{ id: task.id, note: 'By email' }]);
});

it("does not restore a task into the next user's account", async () => {
  const app = await createTestApp();
  const task = await app.services.tasks.createTask(buildTask());
  await app.services.tasks.deleteTask(task.id);
  await app.services.account.signOut();
  await app.signIn('other@example.com');

  await app.services.tasks.restoreTask(task);

  expect(await app.listRecords('tasks')).toEqual([]);
});
