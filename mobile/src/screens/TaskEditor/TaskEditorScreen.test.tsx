import { screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import type { RecordChanges, Task } from '../../domain/records';
import { buildCall, buildContact, buildTask, getInstant } from '../../../testing/recordBuilders';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  waitForTextToDisappear,
} from '../../../testing/renderApp';
import { pickDateOrTime } from '../../../testing/systemPicker';
import { createTestApp, type TestApp, type TestAppOptions } from '../../../testing/testApp';

async function openTask(
  values: Partial<Task> = {},
  records: RecordChanges = {},
  options?: TestAppOptions,
) {
  const app = await createTestApp(options);
  const task = buildTask(values);
  await app.seedRecords({ ...records, tasks: [task] });
  await renderApp(app, { link: `ringnote://tasks/${task.id}` });
  await screen.findByText('Edit task');
  return app;
}

async function saveTask(app: TestApp) {
  await pressButton('Save');
  await waitForTextToDisappear('Edit task');
  return app.listRecords('tasks');
}

test('asks for a title only after an attempt to save', async () => {
  await renderApp(await createTestApp(), { tab: 'Tasks' });
  await pressButton('Add task');
  expect(screen.queryByText('Enter a title.')).not.toBeOnTheScreen();

  await pressButton('Save');

  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
});

test('removes the "Not saved" toast once the task is saved', async () => {
  await renderApp(await createTestApp(), { tab: 'Tasks' });
  await pressButton('Add task');
  await pressButton('Save');
  await fillField('Title', 'Call the lender');

  await pressButton('Save');

  await screen.findByRole('checkbox', { name: 'Call the lender' });
  expect(screen.queryByText(/^Not saved/)).not.toBeOnTheScreen();
});

test("asks before Android's back button discards an edit", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openTask();
  await fillField('Note', 'Include the tiles');

  addListener.mock.calls.findLast(([, handleBackPress]) => handleBackPress());

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('due date', () => {
  test('has no time when it is set by a shortcut', async () => {
    const app = await openTask();

    await pressControl('radio', 'Tomorrow');

    expect(await saveTask(app)).toMatchObject([{ dueAt: getInstant(1, '09:00'), allDay: true }]);
  });

  test('keeps its time when a shortcut changes the day', async () => {
    const app = await openTask({ dueAt: getInstant(0, '15:30') });

    await pressControl('radio', 'Next week');

    expect(await saveTask(app)).toMatchObject([{ dueAt: getInstant(7, '15:30'), allDay: false }]);
  });

  test('takes a picked date and time', async () => {
    const app = await openTask();

    await pickDateOrTime(app, 'Add a due date', getInstant(4, '00:00'));
    await pressControl('switch', 'At a set time');
    await pickDateOrTime(app, /^Due time/, getInstant(0, '17:15'));

    expect(await saveTask(app)).toMatchObject([{ dueAt: getInstant(4, '17:15'), allDay: false }]);
  });

  test('can be removed', async () => {
    const app = await openTask({ dueAt: getInstant(0, '15:30') });

    await pressButton('Remove the due date');

    expect(await saveTask(app)).toMatchObject([{ dueAt: null }]);
  });
});

describe('contact', () => {
  const dana = buildContact();

  test('is found by a search', async () => {
    const tomas = buildContact({ displayName: 'Tomás Núñez', phoneE164: '+12025550102' });
    const app = await openTask({}, { contacts: [dana, tomas] });
    await pressButton(/^Contact, /);

    await fillField('Search name or number', 'tomas');
    await waitForTextToDisappear('Dana Reyes');
    await pressButton(/^Tomás Núñez/);

    expect(await saveTask(app)).toMatchObject([{ contactId: tomas.id }]);
  });

  test('is created from a typed number', async () => {
    const app = await openTask();
    await pressButton(/^Contact, /);

    await pressButton('New contact');
    await fillField('Name (optional)', 'Dana');
    await fillField('Phone number', '(202) 555-0101');
    await pressButton('Add contact');

    await screen.findByRole('button', { name: 'Contact, Dana' });
    expect(await saveTask(app)).toMatchObject([{ contactId: dana.id }]);
  });

  test('is not created from an incomplete number', async () => {
    await openTask();
    await pressButton(/^Contact, /);

    await pressButton('New contact');
    await fillField('Phone number', '+1 202 555');
    await pressButton('Add contact');

    expect(await screen.findByRole('alert', { name: /Enter one full number/ })).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    const app = await openTask({ contactId: dana.id }, { contacts: [dana] });

    await pressButton('Contact, Dana Reyes');
    await pressButton('No contact');

    expect(await saveTask(app)).toMatchObject([{ contactId: null }]);
  });
});

test('marks the task done', async () => {
  const app = await openTask();

  await pressButton('Mark done');

  await screen.findByText('This task is done');
  expect(await app.listRecords('tasks')).toMatchObject([{ done: true }]);
});

test('restores a deleted task with Undo', async () => {
  const app = await openTask({ note: 'Include the tiles' });
  await pressButton('Delete');
  await waitForTextToDisappear('Edit task');

  await pressButton('Undo');

  await waitFor(async () =>
    expect(await app.listRecords('tasks')).toMatchObject([{ note: 'Include the tiles' }]),
  );
});

test('names the source call without linking to it on iOS', async () => {
  const call = buildCall();

  await openTask({ sourceCallId: call.id }, { calls: [call] }, { os: 'ios' });

  expect(await screen.findByText(/^From an incoming call/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /From an incoming call/ })).not.toBeOnTheScreen();
});
