import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { SetupError } from './setupError';

const startTimeoutMs = 120_000;
const pollIntervalMs = 200;
const exitGraceMs = 2000;

export interface NodeCommand {
  nodeArguments: string[];
  cwd: string;
  env?: NodeJS.ProcessEnv;
  isQuiet?: boolean;
}

/** Starts a Node process that ends with this one. It always shows its errors. */
export function spawnNode({ nodeArguments, cwd, env, isQuiet }: NodeCommand) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', isQuiet ? 'ignore' : 'inherit', 'inherit'],
  });
  process.once('exit', () => child.kill());
  return { child, exitCode: once(child, 'exit').then(() => child.exitCode) };
}

export function isHealthy(url: string) {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Resolves once `healthUrl` answers 200. */
export async function startChildServer(name: string, healthUrl: string, command: NodeCommand) {
  const { child, exitCode } = spawnNode(command);

  async function stop() {
    // Ctrl-C reaches the child directly, and tsx answers a second signal with SIGKILL.
    await Promise.race([exitCode, setTimeout(exitGraceMs)]);
    child.kill();
    await exitCode;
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
