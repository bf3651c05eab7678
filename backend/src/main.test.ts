import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { promisify } from 'node:util';

import { beforeAll, describe, expect } from 'vitest';

import { signInByMail } from './testing/apiClient.js';
import { generateAudio, synthesizeSpeech } from './testing/audioFiles.js';
import { EMAIL, test as baseTest } from './testing/fixtures.js';
import { listenOnLoopback } from './testing/listenOnLoopback.js';
import { buildBackend, startServerProcess } from './testing/serverProcess.js';
import { createTestDatabase, listTables } from './testing/testDatabase.js';
import { buildEnvironment } from './testing/testEnvironment.js';

const runCommand = promisify(execFile);

const test = baseTest
  .extend('audio', async () => readFile(await generateAudio('sine=duration=2')))
  .extend('speechServer', async ({ onTestFinished }) => {
    // It answers no request, so an analysis stays in progress.
    const server = createServer();
    const url = `http://127.0.0.1:${await listenOnLoopback(server)}/v1/audio/transcriptions`;
    onTestFinished(() => server.close().closeAllConnections());
    return { server, url };
  })
  .extend('startProcess', ({ databaseUrl, mailServer, temporaryDirectory, onTestFinished }) => {
    return async (variables = {}) => {
      const serverProcess = await startServerProcess(['dist/main.js'], {
        ...buildEnvironment(databaseUrl, mailServer.url),
        TMPDIR: temporaryDirectory,
        ...variables,
      });
      onTestFinished(() => serverProcess.kill('SIGKILL'));
      const client = await signInByMail(serverProcess.url, mailServer, EMAIL);
      return { ...serverProcess, client };
    };
  })
  .extend('runningAnalysis', async ({ startProcess, speechServer, audio }) => {
    const owner = await startProcess({ TRANSCRIPTION_URL: speechServer.url });
    const callId = await owner.client.createCall();
    const upload = owner.client.upload(callId, audio).catch((error) => error);
    await once(speechServer.server, 'request');
    return { owner, callId, upload };
  });

beforeAll(buildBackend, 180_000);

describe('the production build', () => {
  test('migrates an empty database', async ({ onTestFinished }) => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);

    await runCommand(process.execPath, ['dist/commands/migrate.js'], {
      env: { DATABASE_URL: database.url },
    });

    expect(await listTables(database.url)).toContain('users');
  });

  test('holds no test code', async () => {
    const paths = await readdir('dist', { recursive: true });

    expect(paths.filter((path) => /testing|\.test\./.test(path))).toEqual([]);
  });

  test('does not start without its secrets', async () => {
    const start = runCommand(process.execPath, ['dist/main.js'], { env: {} });

    await expect(start).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('SECRET_KEY'),
    });
  });

  test('analyzes a recording with the built-in recognizer', async ({ startProcess }) => {
    const { client } = await startProcess();
    const audioPath = await synthesizeSpeech([
      'Your appointment is confirmed for Friday at two pm.',
    ]);

    const { body } = await client.upload(await client.createCall(), await readFile(audioPath));

    expect(body.items).toMatchObject([{ startAt: expect.stringContaining('2026-03-06T14:00') }]);
  });

  test.for([
    ['an empty file', ''],
    ['a truncated file', 'RIFF\0\0\0\0WAVEfmt '],
    ['a text file', 'This is not audio.'],
  ])('reports %s as undecodable', async ([, content], { startProcess }) => {
    const { client } = await startProcess();

    expect((await client.upload(await client.createCall(), content)).code).toBe(
      'undecodable_audio',
    );
  });

  test('answers 503 while the speech server is down', async ({
    startProcess,
    speechServer,
    audio,
  }) => {
    speechServer.server.on('connection', (socket) => socket.destroy());
    const { client } = await startProcess({ TRANSCRIPTION_URL: speechServer.url });

    const response = await client.upload(await client.createCall(), audio);

    expect(response).toMatchObject({ status: 503, code: 'analysis_unavailable' });
  });
});

describe('during an analysis', () => {
  test('SIGTERM ends the process cleanly', async ({ runningAnalysis, temporaryDirectory }) => {
    const exitCode = await runningAnalysis.owner.kill('SIGTERM');

    expect(exitCode).toBe(0);
    expect((await runningAnalysis.upload).status).toBe(503);
    expect(await readdir(temporaryDirectory)).toEqual([]);
  });

  test('a restart after a crash deletes the audio', async ({
    runningAnalysis,
    startProcess,
    temporaryDirectory,
  }) => {
    await runningAnalysis.owner.kill('SIGKILL');
    expect(await readdir(temporaryDirectory)).toHaveLength(1);

    await startProcess();

    expect(await readdir(temporaryDirectory)).toEqual([]);
  });

  test('a second instance on the host keeps the audio', async ({
    runningAnalysis,
    startProcess,
    temporaryDirectory,
  }) => {
    const { client } = await startProcess();

    expect(await readdir(temporaryDirectory)).toHaveLength(1);
    expect((await client.get(`/calls/${runningAnalysis.callId}/analysis`)).status).toBe(202);
  });

  test('a crash does not leave the call pending', async ({ runningAnalysis, instance, clock }) => {
    const { owner, callId } = runningAnalysis;
    await owner.kill('SIGKILL');

    clock.time = new Date();
    clock.advance({ seconds: 30 });

    const response = await owner.client.connectTo(instance).get(`/calls/${callId}/analysis`);
    expect(response.code).toBe('analysis_not_found');
  });
});
