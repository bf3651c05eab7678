import { setTimeout } from 'node:timers/promises';
import { execa, type Options } from 'execa';
import { SetupError } from './setupError';

const startTimeoutMs = 120_000;
const pollIntervalMs = 200;

interface ChildServerOptions extends Pick<Options, 'cwd' | 'env' | 'stdout'> {
  name: string;
  command: [string, ...string[]];
  /** Answers 200 once the server is ready. */
  healthUrl: string;
}

function isHealthy(url: string) {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

export async function startChildServer(options: ChildServerOptions) {
  const { name, command, healthUrl, cwd, env, stdout = 'inherit' } = options;
  const [file, ...commandArguments] = command;
  const child = execa(file, commandArguments, {
    cwd,
    env,
    stdin: 'ignore',
    stdout,
    stderr: 'inherit',
    preferLocal: true,
    reject: false,
  });

  async function stop() {
    child.kill();
    await child;
  }

  const deadlineMs = Date.now() + startTimeoutMs;
  while (!(await isHealthy(healthUrl))) {
    if (child.exitCode !== null || child.signalCode !== null || Date.now() > deadlineMs) {
      await stop();
      throw new SetupError(`${name} did not start. Its output is above.`);
    }
    await setTimeout(pollIntervalMs);
  }
  return { stop };
}
