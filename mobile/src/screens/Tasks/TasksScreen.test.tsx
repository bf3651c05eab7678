import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import type { Task } from '../../domain/records';
import { UserFacingError } from '../../domain/userFacingError';
import { buildTask, getInstant } from '../../../testing/recordBuilders';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  waitForTextToDisappear,
} from '../../../testing/renderApp';
import { createTestApp } from '../../../testing/testApp';

async function openTasks(tasks: Task[]) {
  const app = await createTestApp();
  await app.seedRecords({ tasks });
  await renderApp(app, { tab: 'Tasks' });
  return app;
}

const findCheckbox = (name: string) => screen.findByRole('checkbox', { name });

test('says that there are no tasks', async () => {
  await openTasks([]);

  expect(await screen.findByText('No tasks.')).toBeOnTheScreen();
});

test('lists open tasks by due date, with undated ones last', async () => {
  await openTasks([
    buildTask({ title: 'Order boards' }),
    buildTask({ title: 'Send the plan', dueAt: getInstant(0, '11:15') }),
    buildTask({ title: 'Return the keys', dueAt: getInstant(-1, '09:00'), allDay: true }),
  ]);

  const rows = await screen.findAllByRole('button', { name: /^(Order|Send|Return)/ });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Return the keys, overdue, Yesterday',
    'Send the plan, 11:15 AM',
    'Order boards, No due date',
  ]);
});

test('shows a task that was added', async () => {
  await openTasks([]);

  await pressButton('Add task');
  await fillField('Title', 'Call the surveyor');
  await pressButton('Save');

  expect(await findCheckbox('Call the surveyor')).not.toBeChecked();
});

test('moves a checked task to Done', async () => {
  await openTasks([buildTask()]);

  await pressControl('checkbox', 'Send the quote');
  await screen.findByText('No tasks.');
  await pressControl('tab', 'Done · 1');

  expect(await findCheckbox('Send the quote')).toBeChecked();
});

test('reopens a completed task with Undo', async () => {
  await openTasks([buildTask()]);
  await pressControl('checkbox', 'Send the quote');
  await screen.findByText('No tasks.');

  await pressButton('Undo');

  expect(await findCheckbox('Send the quote')).not.toBeChecked();
});

test('reopens a done task that is unchecked', async () => {
  await openTasks([buildTask({ done: true, doneAt: getInstant(-1, '12:00') })]);
  await pressControl('tab', 'Done · 1');

  await pressControl('checkbox', 'Send the quote');

  expect(await screen.findByRole('tab', { name: 'Open · 1' })).toBeOnTheScreen();
});

test('unchecks a task whose completion could not be saved', async () => {
  const app = await openTasks([buildTask()]);
  const error = new UserFacingError('The phone is out of storage.');
  jest.spyOn(app.services.tasks, 'setTaskDone').mockRejectedValueOnce(error);

  await pressControl('checkbox', 'Send the quote');

  await screen.findByText(error.message);
  await waitFor(async () => expect(await findCheckbox('Send the quote')).not.toBeChecked());
});

test('deletes a task through its accessibility action', async () => {
  const app = await openTasks([buildTask()]);
  const row = await screen.findByRole('button', { name: /^Send the quote/ });

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  await waitForTextToDisappear('Send the quote');
  expect(await app.listRecords('tasks')).toEqual([]);
});

test('loads another page at the end of the list', async () => {
  await openTasks(Array.from({ length: 100 }, () => buildTask()));
  await screen.findAllByRole('checkbox');
  const getList = () => screen.UNSAFE_getByType(FlatList);
  expect(getList().props.data).toHaveLength(30);

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(60));
});

test('keeps showing tasks while offline, and says that it is', async () => {
  const app = await openTasks([buildTask()]);

  app.phone.setAirplaneMode(true);

  expect(await screen.findByText(/offline/)).toBeOnTheScreen();
  expect(await findCheckbox('Send the quote')).toBeOnTheScreen();
});
