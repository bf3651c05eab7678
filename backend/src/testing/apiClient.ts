import { randomUUID } from 'node:crypto';
import { request as createHttpRequest } from 'node:http';

import type { SignIn } from '../api/schemas/account.js';
import type { MailServer } from './mailServer.js';
import { buildCall } from './recordBuilders.js';

export const MULTIPART_HEADERS = { 'Content-Type': 'multipart/form-data; boundary=boundary' };
export const AUDIO_PART_START =
  '--boundary\r\nContent-Disposition: form-data; name="audio"; filename="call.m4a"\r\n\r\n';
export const MULTIPART_END = '\r\n--boundary--\r\n';

/** Calls a running server over HTTP, as one device. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token = '',
  ) {}

  /** Returns the same session on another instance. */
  connectTo(instance: { url: string }): ApiClient {
    return new ApiClient(instance.url, this.token);
  }

  async send<Body>(path: string, init: RequestInit & { headers?: Record<string, string> } = {}) {
    const headers = { Authorization: `Bearer ${this.token}`, ...init.headers };
    const response = await fetch(this.baseUrl + path, { ...init, headers });
    const text = await response.text();
    const body = (text && JSON.parse(text)) as Body & { error?: { code: string } };
    return { status: response.status, headers: response.headers, body, code: body.error?.code };
  }

  get<Body>(path: string) {
    return this.send<Body>(path);
  }

  put(path: string, body: unknown) {
    return this.#sendJson('PUT', path, body);
  }

  post<Body>(path: string, body?: unknown, headers?: Record<string, string>) {
    return this.#sendJson<Body>('POST', path, body, headers);
  }

  delete(path: string) {
    return this.send(path, { method: 'DELETE' });
  }

  /** Stores a call and returns its ID. */
  async createCall(fields = {}): Promise<string> {
    const id = randomUUID();
    await this.put(`/calls/${id}`, buildCall(fields));
    return id;
  }

  upload(callId: string, audio: string | Uint8Array = 'audio', signal?: AbortSignal) {
    const body = new FormData();
    body.append('audio', new Blob([audio]), 'call.m4a');
    return this.send(`/calls/${callId}/audio`, { method: 'POST', body, signal });
  }

  /** Sends the start of a multipart body. The caller ends or destroys `request`. */
  startUpload(callId: string, headers = {}) {
    const upload = this.openUpload(callId, headers);
    upload.request.write(`${AUDIO_PART_START}audio`);
    return upload;
  }

  /** The caller writes the whole body to `request`. */
  openUpload(callId: string, headers = {}) {
    const request = createHttpRequest(`${this.baseUrl}/calls/${callId}/audio`, {
      method: 'POST',
      headers: { ...MULTIPART_HEADERS, Authorization: `Bearer ${this.token}`, ...headers },
    });
    const status = new Promise<number | undefined>((resolve) => {
      request.on('response', (response) => resolve(response.resume().statusCode));
      request.on('error', () => resolve(undefined));
    });
    return { request, status };
  }

  #sendJson<Body>(method: string, path: string, body: unknown, headers = {}) {
    return this.send<Body>(path, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  }
}

export async function signInByMail(baseUrl: string, mailServer: MailServer, email: string) {
  const client = new ApiClient(baseUrl);
  await client.post('/auth/code', { email });
  const code = mailServer.getLatestCode(email);
  const { status, body } = await client.post<SignIn>('/auth/verify', { email, code });
  if (status !== 200) throw new Error(`POST /auth/verify returned status ${status}`);
  return new ApiClient(baseUrl, body.token);
}
