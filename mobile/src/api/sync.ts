import type { AxiosInstance } from 'axios';
import type { TableName } from '../domain/records';
import type { components } from './schema';

type Schemas = components['schemas'];

export type SyncPage = Schemas['SyncPage'];
export type ServerRecord<Name extends TableName> = SyncPage[Name][number];

/** The timeout covers the transfer, and a page of a restore holds up to 2 MB. */
const PAGE_TIMEOUT_MS = 120_000;

export function createSyncApi(client: AxiosInstance) {
  return {
    /** `serverTimeMs` is null when the response has no `Date` header. */
    async getPage(since: number | null): Promise<{ page: SyncPage; serverTimeMs: number | null }> {
      const { data, headers } = await client.get<SyncPage>('/sync', {
        params: { since },
        timeout: PAGE_TIMEOUT_MS,
      });
      return { page: data, serverTimeMs: Date.parse(String(headers.date)) || null };
    },

    /** Resolves to the record that won: `record`, or a later one. */
    async putRecord<Name extends TableName>(name: Name, record: ServerRecord<Name>) {
      // A file URI can hold a contact's name, and means nothing on another device.
      const body = { ...record, id: undefined, localFileUri: undefined };
      return (await client.put<ServerRecord<Name>>(`/${name}/${record.id}`, body)).data;
    },
  };
}
