import { StackActions, type NavigationAction } from '@react-navigation/native';
import type { RootStackParamList } from './routes';

const recordRoutes = new Map<string, { name: keyof RootStackParamList; idParameter: string }>([
  ['events', { name: 'EventEditor', idParameter: 'eventId' }],
  ['tasks', { name: 'TaskEditor', idParameter: 'taskId' }],
  ['calls', { name: 'CallDetail', idParameter: 'callId' }],
  ['contacts', { name: 'ContactHistory', idParameter: 'contactId' }],
]);

/** Returns the action that opens a `ringnote://` link, or null for a link that names no screen. */
export function getLinkAction(link: string): NavigationAction | null {
  const [, resource = '', id] = /^ringnote:\/\/(\w+)(?:\/([\w-]+))?\/?$/.exec(link) ?? [];
  if (resource === 'today') return StackActions.popTo('Tabs', { screen: 'Today' });

  const route = recordRoutes.get(resource);
  // `navigate` would replace the parameters of an open editor, and with them its unsaved edits.
  return route && id ? StackActions.push(route.name, { [route.idParameter]: id }) : null;
}
