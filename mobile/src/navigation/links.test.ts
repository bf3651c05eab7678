import { StackActions } from '@react-navigation/native';
import { getLinkAction } from './links';

test.each([
  ['ringnote://events/a-1', 'EventEditor', { eventId: 'a-1' }],
  ['ringnote://tasks/a-1', 'TaskEditor', { taskId: 'a-1' }],
  ['ringnote://calls/a-1', 'CallDetail', { callId: 'a-1' }],
  ['ringnote://contacts/a-1/', 'ContactHistory', { contactId: 'a-1' }],
])('%s pushes %s', (link, routeName, params) => {
  expect(getLinkAction(link)).toEqual(StackActions.push(routeName, params));
});

test.each(['ringnote://events', 'ringnote://settings/1', 'https://example.com/events/1', ''])(
  '"%s" opens nothing',
  (link) => {
    expect(getLinkAction(link)).toBeNull();
  },
);
