import { screen, waitFor } from '@testing-library/react-native';
import type { RecordChanges } from '../../domain/records';
import {
  buildCall,
  buildContact,
  buildEvent,
  buildTask,
  getInstant,
} from '../../../testing/recordBuilders';
import { fillField, pressButton, renderApp } from '../../../testing/renderApp';
import { createTestApp } from '../../../testing/testApp';

const dana = buildContact();
const contactId = dana.id;

async function openHistory(records: RecordChanges = {}) {
  const app = await createTestApp();
  await app.seedRecords({ contacts: [dana], ...records });
  await renderApp(app, { link: `ringnote://contacts/${contactId}` });
  await screen.findByRole('heading', { name: 'Calls' });
  return app;
}

test("lists only the contact's calls, newest first", async () => {
  await openHistory({
    calls: [
      buildCall({ contactId, summary: 'Older call.', startedAt: getInstant(-4, '15:30') }),
      buildCall({ contactId, summary: 'Newer call.' }),
      buildCall({ summary: 'Unrelated call.' }),
    ],
  });

  const summaries = await screen.findAllByText(/ call\.$/);

  expect(summaries.map((text) => text.props.children)).toEqual(['Newer call.', 'Older call.']);
});

test('lists upcoming events but not past ones', async () => {
  const pastEvent = buildEvent({ contactId, title: 'Valuation', startAt: getInstant(-1, '14:00') });

  await openHistory({ events: [buildEvent({ contactId }), pastEvent] });

  expect(await screen.findByText('Viewing')).toBeOnTheScreen();
  expect(screen.queryByText('Valuation')).not.toBeOnTheScreen();
});

test('shows five open tasks, and the rest on request', async () => {
  await openHistory({ tasks: Array.from({ length: 7 }, () => buildTask({ contactId })) });
  expect(await screen.findAllByRole('checkbox')).toHaveLength(5);

  await pressButton('Show more');

  await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(7));
});

test('says when there are no calls', async () => {
  await openHistory();

  expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
});

test("opens the dialer with the contact's number", async () => {
  const app = await openHistory();
  const openDialer = jest.spyOn(app.phone.prompts, 'openDialer');

  await pressButton('Call Dana Reyes');

  expect(openDialer).toHaveBeenCalledWith(dana.phoneE164);
});

test('names an unnamed number', async () => {
  await openHistory({ contacts: [{ ...dana, displayName: null }] });

  await pressButton('Add a name');
  await fillField('Name', 'Dana');
  await pressButton('Save name');

  expect(await screen.findByRole('heading', { name: 'Dana' })).toBeOnTheScreen();
});

test('excludes the number', async () => {
  const app = await openHistory();

  await pressButton('Exclude from analysis');

  await screen.findByText('Excluded from analysis');
  expect((await app.services.settings.getSettings()).excludedNumbers).toEqual([dana.phoneE164]);
});

test('includes an excluded number again', async () => {
  const app = await openHistory();
  await app.services.settings.excludeNumber(dana.phoneE164);

  await pressButton('Include in analysis');

  await screen.findByText('New calls will be analyzed');
  expect((await app.services.settings.getSettings()).excludedNumbers).toEqual([]);
});
