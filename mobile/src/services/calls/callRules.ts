import type { Call } from '../../domain/records';
import { UserFacingError } from '../../domain/userFacingError';
import type { ServiceContext } from '../context';

export const MISSING_RECORDING_MESSAGE = 'The recording is no longer on this phone.';

export function isProcessing(call: Call): boolean {
  return call.status === 'uploading' || call.status === 'analyzing';
}

export async function isContactExcluded(
  { repositories, getSettings }: ServiceContext,
  contactId: string | null,
): Promise<boolean> {
  const contact = contactId === null ? null : await repositories.contacts.getById(contactId);
  return contact !== null && (await getSettings()).excludedNumbers.includes(contact.phoneE164);
}

export async function requireCall({ repositories }: ServiceContext, id: string): Promise<Call> {
  const call = await repositories.calls.getById(id);
  if (!call) throw new UserFacingError('This call has been deleted.');
  return call;
}
