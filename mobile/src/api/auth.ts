import type { AxiosInstance } from 'axios';
import type { components } from './schema';

type Schemas = components['schemas'];

export type SignIn = Schemas['SignIn'];

export function createAuthApi(client: AxiosInstance) {
  return {
    async requestCode(request: Schemas['CodeRequest']): Promise<void> {
      await client.post('/auth/code', request);
    },

    async verifyCode(request: Schemas['VerifyRequest']): Promise<SignIn> {
      return (await client.post<SignIn>('/auth/verify', request)).data;
    },

    async revokeToken(): Promise<void> {
      await client.post('/auth/sign-out');
    },
  };
}
