import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

/** Writes `dist/`. The type check is skipped, because `npm run typecheck` does it. */
export async function buildBackend(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build', '--', '--noCheck']);
}

/** Runs `node` with `nodeArguments`, and waits for the JSON log line that holds its port. */
export async function startServerProcess(nodeArguments: string[], variables: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { PATH: process.env.PATH, ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  for await (const line of createInterface(child.stdout)) {
    const { port } = JSON.parse(line) as { port?: number };
    if (port === undefined) continue;
    // The process would block on a full pipe.
    setImmediate(() => child.stdout.resume());
    return {
      url: `http://127.0.0.1:${port}`,
      processId: child.pid,
      /** Resolves to the exit code. */
      async kill(signal: NodeJS.Signals) {
        child.kill(signal);
        await exit;
        return child.exitCode;
      },
    };
  }
  throw new Error(`node ${nodeArguments.join(' ')} exited before it logged its port`);
}
