import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';

import { expect } from 'vitest';

import { MAX_JSON_BYTES } from './limits.js';
import { test } from './testing/fixtures.js';

const JSON_HEADERS = { 'Content-Type': 'application/json' };

test('serves the committed OpenAPI document', async ({ anonymous }) => {
  const committed = await readFile(new URL('../openapi.json', import.meta.url), 'utf8');

  expect((await anonymous.get('/openapi.json')).body).toEqual(JSON.parse(committed));
});

test('an error holds a code, a message and the request ID', async ({ anonymous }) => {
  const { status, body, headers } = await anonymous.get('/unknown');

  expect(status).toBe(404);
  expect(body).toEqual({
    error: {
      code: 'not_found',
      message: expect.any(String),
      requestId: headers.get('X-Request-Id'),
    },
  });
});

test.for([
  ['GET', '/health'],
  ['GET', '/sync'],
  ['GET', '/unknown'],
  ['PUT', '/account'],
  ['POST', '/auth/sign-out'],
])('the response to %s %s is not cached', async ([method, path], { user }) => {
  expect((await user.send(path, { method })).headers.get('Cache-Control')).toBe('no-store');
});

test.for(['', '{', 'null', '[]', '"text"', '['.repeat(100_000)])(
  'malformed JSON body %# gets 400',
  async (body, { user }) => {
    const response = await user.send('/account', { method: 'PUT', headers: JSON_HEADERS, body });

    expect(response).toMatchObject({ status: 400, code: 'invalid_request' });
  },
);

test('a body of another type is not read as an empty change', async ({ user }) => {
  const response = await user.send('/account', { method: 'PUT', body: 'textScale=1.5' });

  expect(response.body.error.message).toBe('The request body must be valid JSON.');
});

test('a JSON body over the limit gets 413', async ({ anonymous }) => {
  const response = await anonymous.post('/auth/code', { email: 'x'.repeat(MAX_JSON_BYTES) });

  expect(response).toMatchObject({ status: 413, code: 'body_too_large' });
});

test('a chunked JSON body over the limit gets 413', async ({ anonymous }) => {
  const body = Readable.from([Buffer.alloc(MAX_JSON_BYTES + 1, ' ')]);

  const response = await anonymous.send('/auth/code', {
    method: 'POST',
    headers: JSON_HEADERS,
    body,
    duplex: 'half',
  });

  expect(response.code).toBe('body_too_large');
});
