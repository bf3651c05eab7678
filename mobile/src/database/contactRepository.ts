import type { Contact, WithContact } from '../domain/records';
import { createSearchText } from '../domain/searchText';
import type { SqlDatabase } from '../platform';
import { createRecordTable, type SqlCondition } from './recordTable';

export function createContactRepository(database: SqlDatabase) {
  const table = createRecordTable<Contact>(database, {
    name: 'contacts',
    columns: { phoneE164: 'scalar', displayName: 'scalar', lastCallAt: 'scalar' },
    derivedColumns: { searchText: (contact) => createSearchText(contact.displayName) },
  });

  async function attachContacts<Owned extends { contactId: string | null }>(
    records: Owned[],
  ): Promise<WithContact<Owned>[]> {
    const contacts = await table.listByIds(records.flatMap(({ contactId }) => contactId ?? []));
    const contactsById = new Map<string | null, Contact>(
      contacts.filter((contact) => !contact.deleted).map((contact) => [contact.id, contact]),
    );
    return records.map((record) => ({
      ...record,
      contact: contactsById.get(record.contactId) ?? null,
    }));
  }

  return {
    ...table,
    attachContacts,

    async attachContact<Owned extends { contactId: string | null }>(record: Owned | null) {
      return record && ((await attachContacts([record]))[0] ?? null);
    },

    /** The most recently called first. */
    listMatching(condition: SqlCondition, limit: number) {
      return table.select(
        `WHERE deleted = 0 AND ${condition.sql} ORDER BY lastCallAt DESC LIMIT ?`,
        [...condition.parameters, limit],
      );
    },

    /** Lists the words of contacts' names that have the same initial as `word`. */
    async listNameWordsLike([initial = '']: string): Promise<string[]> {
      const [row] = await database.query<{ names: string | null }>(
        `SELECT group_concat(searchText, '') AS names FROM contacts WHERE instr(searchText, ?)`,
        [` ${initial}`],
      );
      return row?.names?.split(' ').filter((nameWord) => nameWord.startsWith(initial)) ?? [];
    },
  };
}
