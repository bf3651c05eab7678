import axios from 'axios';
import type { components } from '../../mobile/src/api/schema';
import type { Clock } from '../../mobile/src/platform';
import { buildDemoRecords } from './demoRecords';
import { demoExcludedNumbers, type DemoVariant } from './demoTexts';

export interface SeedOptions {
  email: string;
  /** Without it, the account has no records. */
  variant?: DemoVariant;
  textScale?: number;
}

interface SeedDependencies {
  apiUrl: string;
  clock: Clock;
  readCode(email: string): Promise<string>;
}

/** Creates or refreshes an account through the public API, as another device would. */
export async function seedAccount(
  { email, variant, textScale }: SeedOptions,
  { apiUrl, clock, readCode }: SeedDependencies,
) {
  const api = axios.create({ baseURL: apiUrl });
  await api.post('/auth/code', { email });
  const { data } = await api.post<components['schemas']['SignIn']>('/auth/verify', {
    email,
    code: await readCode(email),
  });
  api.defaults.headers.Authorization = `Bearer ${data.token}`;

  await api.put('/account', { textScale, excludedNumbers: variant && demoExcludedNumbers });
  const collections = variant ? buildDemoRecords(clock.now(), clock.getTimeZone(), variant) : {};
  for (const [name, records] of Object.entries<{ id: string }[]>(collections)) {
    await Promise.all(records.map(({ id, ...record }) => api.put(`/${name}/${id}`, record)));
  }
  await api.post('/auth/sign-out');
}
