import { deriveContactId } from '../domain/ids';
import { parseTypedPhoneNumber } from '../domain/phoneNumber';
import type { Contact } from '../domain/records';
import { UserFacingError } from '../domain/userFacingError';
import { displayNameSchema, parseInput } from '../domain/validation';
import type { ServiceContext } from './context';
import { searchContacts } from './search';
import type { ContactService } from './types';

export function createContactService(context: ServiceContext): ContactService {
  const { platform, write } = context;
  const { contacts } = context.repositories;

  async function requireContact(id: string): Promise<Contact> {
    const contact = await contacts.getById(id);
    if (!contact) throw new UserFacingError('This contact no longer exists.');
    return contact;
  }

  return {
    getContact: (id) => contacts.getById(id),
    searchContacts: (filter) => searchContacts(context, filter),

    async findOrCreateContact(typedNumber, typedName = '') {
      const phoneE164 = parseTypedPhoneNumber(typedNumber, platform.getLocale().phoneRegion);
      const displayName = parseInput(displayNameSchema, typedName);
      const id = deriveContactId(phoneE164);
      await write(async () => {
        const updatedAt = platform.clock.now().toISOString();
        const newContact = {
          id,
          updatedAt,
          deleted: false,
          phoneE164,
          displayName,
          lastCallAt: null,
        };
        const contact = (await contacts.getById(id)) ?? newContact;
        return { contacts: [{ ...contact, displayName: contact.displayName ?? displayName }] };
      });
      return requireContact(id);
    },

    async renameContact(id, typedName) {
      const displayName = parseInput(displayNameSchema, typedName);
      await write(async () => ({ contacts: [{ ...(await requireContact(id)), displayName }] }));
    },
  };
}
