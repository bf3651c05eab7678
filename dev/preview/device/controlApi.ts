import axios from 'axios';
import type { StackStatus } from '../../stack/controlServer';
import type { StubMode } from '../../stub-server/modes';

const client = axios.create({ baseURL: '/control' });

export async function fetchStackStatus(recipient?: string) {
  return (await client.get<StackStatus>('/status', { params: { to: recipient } })).data;
}

/** The API answers a request for a code only after the mail is delivered. */
export async function readCode(email: string) {
  const code = (await fetchStackStatus(email)).messages[0]?.code;
  if (!code) throw new Error(`The inbox has no code for ${email}`);
  return code;
}

export async function setStubMode(mode: StubMode) {
  await client.put('/stub-mode', { mode });
}
