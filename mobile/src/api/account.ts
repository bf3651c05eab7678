import type { AxiosInstance } from 'axios';
import type { components } from './schema';

type Schemas = components['schemas'];

export function createAccountApi(client: AxiosInstance) {
  return {
    async updateUser(changes: Schemas['AccountInput']): Promise<Schemas['User']> {
      return (await client.put<Schemas['User']>('/account', changes)).data;
    },

    async deleteAccount(): Promise<void> {
      await client.delete('/account');
    },
  };
}
