import { getInstant } from '../../testing/recordBuilders';
import { createTestApp } from '../../testing/testApp';

const viewing = { kind: 'event', title: 'Viewing', startAt: getInstant(3, '14:00') } as const;
const quote = { kind: 'task', title: 'Send the quote', dueAt: getInstant(2, '09:00') } as const;

it('turns a recorded call into an event and a task', async () => {
  const app = await createTestApp();

  const callId = await app.completeCall({ items: [viewing, quote], summary: 'Agreed to meet.' });

  expect(await app.services.calls.getCall(callId)).toMatchObject({
    status: 'done',
    summary: 'Agreed to meet.',
    items: [{ outcome: 'added' }, { outcome: 'added' }],
  });
  expect(app.server.listRecords(app.email, 'events')).toMatchObject([{ title: 'Viewing' }]);
  expect(app.server.listRecords(app.email, 'tasks')).toMatchObject([{ title: 'Send the quote' }]);
});
