import { readdir } from 'node:fs/promises';
import { finished } from 'node:stream/promises';

import fc from 'fast-check';
import { expect } from 'vitest';

import { MAX_AUDIO_BYTES } from '../../limits.js';
import { AUDIO_PART_START, MULTIPART_END, MULTIPART_HEADERS } from '../../testing/apiClient.js';
import { test as baseTest } from '../../testing/fixtures.js';

const AUDIO_PART = `${AUDIO_PART_START}audio`;
const TEXT_PART = '--boundary\r\nContent-Disposition: form-data; name="audio"\r\n\r\ntext';

const test = baseTest
  .extend('callId', ({ user }) => user.createCall())
  .extend('postBody', ({ user, callId }) => (body, headers = MULTIPART_HEADERS) => {
    return user.send(`/calls/${callId}/audio`, { method: 'POST', headers, body });
  });

test.for([
  ['no body', ''],
  ['no boundary', 'audio'],
  ['no parts', MULTIPART_END],
  ['only a text field', TEXT_PART + MULTIPART_END],
  ['another field name', AUDIO_PART.replace('"audio"', '"file"') + MULTIPART_END],
  ['two files', `${AUDIO_PART}\r\n${AUDIO_PART}${MULTIPART_END}`],
  ['truncated content', AUDIO_PART],
  ['truncated part headers', AUDIO_PART_START.slice(0, 40)],
  ['unterminated part headers', AUDIO_PART_START.trimEnd() + MULTIPART_END],
])(
  'an upload with %s gets 400 and leaves no file',
  async ([, body], { postBody, temporaryDirectory }) => {
    expect(await postBody(body)).toMatchObject({ status: 400, code: 'invalid_upload' });
    expect(await readdir(temporaryDirectory)).toEqual([]);
  },
);

test.for(['audio/mp4', 'multipart/form-data', 'application/x-www-form-urlencoded'])(
  'an upload of type %s gets 400',
  async (contentType, { postBody }) => {
    const response = await postBody(AUDIO_PART + MULTIPART_END, { 'Content-Type': contentType });

    expect(response.code).toBe('invalid_upload');
  },
);

test('any sequence of multipart fragments gets a 200 or a 400', async ({ postBody }) => {
  const fragments = [AUDIO_PART_START, TEXT_PART, MULTIPART_END, '--boundary', '\r\n', '--', 'x'];

  const property = fc.asyncProperty(fc.array(fc.constantFrom(...fragments)), async (parts) => {
    expect([200, 400]).toContain((await postBody(parts.join(''))).status);
  });

  await fc.assert(property, { seed: 1, numRuns: 200, timeout: 20_000, endOnFailure: true });
});

test('a text field beside the file is ignored', async ({ postBody }) => {
  expect((await postBody(`${TEXT_PART}\r\n${AUDIO_PART}${MULTIPART_END}`)).status).toBe(200);
});

test('the file name does not become a path', async ({ postBody, transcriber }) => {
  await postBody(AUDIO_PART.replace('call.m4a', '../call.m3u8') + MULTIPART_END);

  const [{ audioPath, workingDirectory }] = transcriber.requests;
  expect(audioPath).toBe(`${workingDirectory}/upload`);
});

test('a file of exactly 50 MB reaches the transcriber', async ({ user, callId, transcriber }) => {
  transcriber.error = new Error('The content is not a transcript');

  await user.upload(callId, new Uint8Array(MAX_AUDIO_BYTES));

  expect(transcriber.requests).toHaveLength(1);
});

test('one byte more is too long', async ({ user, callId, temporaryDirectory }) => {
  const response = await user.upload(callId, new Uint8Array(MAX_AUDIO_BYTES + 1));

  expect(response).toMatchObject({ status: 413, code: 'too_long' });
  expect(await readdir(temporaryDirectory)).toEqual([]);
});

test('a declared length over the limit is refused before the body', async ({ user, callId }) => {
  const upload = user.startUpload(callId, { 'Content-Length': 2 * MAX_AUDIO_BYTES });

  expect(await upload.status).toBe(413);
  upload.request.destroy();
});

test('a client can finish sending a refused body', async ({ user, callId }) => {
  const upload = user.startUpload(callId);

  await finished(upload.request.end(new Uint8Array(MAX_AUDIO_BYTES * 1.5)));

  expect(await upload.status).toBe(413);
});

test('a disconnect during the upload leaves no file', async ({
  user,
  callId,
  temporaryDirectory,
}) => {
  const upload = user.startUpload(callId);
  await expect.poll(() => readdir(temporaryDirectory)).toHaveLength(1);

  upload.request.destroy();

  await expect.poll(() => readdir(temporaryDirectory)).toEqual([]);
});
