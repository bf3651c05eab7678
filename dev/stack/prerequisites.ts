import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { backendDirectory } from './paths';
import { SetupError } from './setupError';

const speechModelDirectory = '/usr/share/pocketsphinx/model/en-us';

export function findExecutable(name: string): string | undefined {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  return directories.map((directory) => join(directory, name)).find(existsSync);
}

export function checkBackendPrerequisites() {
  if (!existsSync(join(backendDirectory, 'node_modules'))) {
    throw new SetupError('The backend packages are missing. Run: npm ci --prefix backend');
  }
  if (!findExecutable('ffmpeg')) {
    throw new SetupError('ffmpeg is not on PATH. Install it (Debian package: ffmpeg).');
  }
  if (process.env.TRANSCRIPTION_URL) return;
  if (!findExecutable('pocketsphinx_batch')) {
    throw new SetupError(
      'pocketsphinx_batch is not on PATH. Install PocketSphinx (Debian package: pocketsphinx), or set TRANSCRIPTION_URL.',
    );
  }
  if (!existsSync(speechModelDirectory)) {
    throw new SetupError(
      `${speechModelDirectory} is missing. Install the English model (Debian package: pocketsphinx-en-us).`,
    );
  }
}
