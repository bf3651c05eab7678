import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { expect, test } from '@playwright/test';
import { isHealthy } from '../dev/stack/childServer';
import { createTemporaryDatabase } from '../dev/stack/database';
import { loopbackHost, probePort, startHttpServer } from '../dev/stack/httpServer';
import { rootDirectory } from '../dev/stack/paths';

const startTimeoutMs = 120_000;

/** Runs the script of `npm run dev` on free ports. */
async function startDevCommand(env: NodeJS.ProcessEnv) {
  const ports = { PORT: String(await probePort(0)), PREVIEW_PORT: String(await probePort(0)) };
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts', '--no-metro'], {
    cwd: rootDirectory,
    env: { ...process.env, ...ports, ...env },
  });
  const result = Promise.all([text(child.stderr), once(child, 'exit')]).then(
    ([errorOutput, [exitCode]]) => ({ exitCode, errorLines: errorOutput.trim().split('\n') }),
  );
  return {
    child,
    result,
    apiUrl: `http://${loopbackHost}:${ports.PORT}`,
    previewUrl: `http://${loopbackHost}:${ports.PREVIEW_PORT}`,
  };
}

test('creates a missing database, serves the API and stops on SIGINT', async () => {
  const database = await createTemporaryDatabase();
  await database.stop();
  const { child, result, apiUrl, previewUrl } = await startDevCommand({
    DATABASE_URL: database.url,
  });

  try {
    await expect
      .poll(() => isHealthy(`${previewUrl}/api/health`), { timeout: startTimeoutMs })
      .toBe(true);
  } finally {
    child.kill('SIGINT');
    await result;
    await database.stop();
  }

  expect(await result).toMatchObject({ exitCode: 0 });
  expect(await isHealthy(`${apiUrl}/health`)).toBe(false);
});

test('names a missing program in one line', async () => {
  const { result } = await startDevCommand({ PATH: '' });

  expect(await result).toEqual({
    exitCode: 1,
    errorLines: [expect.stringMatching(/^ffmpeg is not on PATH/)],
  });
});

test('names an unreachable PostgreSQL in one line', async () => {
  const DATABASE_URL = `postgres://user:secret@${loopbackHost}:${await probePort(0)}/ringnote`;

  const { result } = await startDevCommand({ DATABASE_URL });

  expect(await result).toEqual({
    exitCode: 1,
    errorLines: [expect.stringMatching(/^Cannot connect to PostgreSQL.*ECONNREFUSED/)],
  });
});

test('names a port that is in use in one line', async () => {
  const server = await startHttpServer(() => {}, 0);

  const { result } = await startDevCommand({ PORT: new URL(server.url).port });

  await expect(result.finally(server.stop)).resolves.toEqual({
    exitCode: 1,
    errorLines: [expect.stringMatching(/^Port \d+ is not available/)],
  });
});
