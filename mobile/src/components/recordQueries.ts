import { useQuery } from '../hooks/useQuery';

export function useCallQuery(callId: string) {
  return useQuery({
    key: ['call', callId],
    topics: ['calls', 'contacts'],
    load: ({ calls }) => calls.getCall(callId),
  });
}

export function useContactQuery(contactId: string | null) {
  return useQuery({
    key: ['contact', contactId],
    topics: ['contacts'],
    load: async ({ contacts }) => (contactId ? contacts.getContact(contactId) : null),
  });
}
