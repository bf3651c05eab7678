import { execa } from 'execa';

export const SPHINXTRAIN_DIRECTORY = '/usr/lib/sphinxtrain';

/** Runs a CMU Sphinx tool with `-name value` options, and writes its output to `logPath`. */
export async function runTool(
  program: string,
  options: Record<string, string | number>,
  logPath: string,
): Promise<void> {
  const args = Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
  await execa(program, args, {
    stdout: { file: logPath },
    stderr: { file: logPath },
    buffer: false,
  });
}
