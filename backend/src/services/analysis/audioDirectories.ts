import { lstat, mkdtemp, readdir, rm } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';

import { ANALYSIS_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from '../../limits.js';

// A directory's name holds its owner's host name and process ID, so that an instance can delete
// the audio of a crashed one without touching that of the running ones.
const DIRECTORY_NAME = /^ringnote-audio-(?<host>.*)-(?<processId>\d+)-\w{6}$/;
const MAX_DIRECTORY_AGE_MS = UPLOAD_TIMEOUT_MS + ANALYSIS_TIMEOUT_MS;

/** Only the current operating system user can read the directory. */
export function createAudioDirectory(temporaryDirectory: string): Promise<string> {
  return mkdtemp(join(temporaryDirectory, `ringnote-audio-${hostname()}-${process.pid}-`));
}

export function deleteAudioDirectory(audioDirectory: string): Promise<void> {
  return rm(audioDirectory, { recursive: true, force: true, maxRetries: 3 });
}

export async function deleteOrphanedAudio(temporaryDirectory: string): Promise<void> {
  for (const name of await readdir(temporaryDirectory)) {
    const owner = DIRECTORY_NAME.exec(name)?.groups;
    if (!owner) continue;
    const path = join(temporaryDirectory, name);
    // The owner can delete the directory at any moment.
    const stats = await lstat(path).catch(() => undefined);
    if (!stats || stats.uid !== (process.getuid?.() ?? stats.uid)) continue;

    const ageMs = Date.now() - stats.mtimeMs;
    const hasOwnerExited = owner.host === hostname() && hasExited(Number(owner.processId), ageMs);
    if (hasOwnerExited || ageMs > MAX_DIRECTORY_AGE_MS) await deleteAudioDirectory(path);
  }
}

function hasExited(processId: number, directoryAgeMs: number): boolean {
  // A restarted container gives the new process the ID of the one that crashed.
  if (processId === process.pid) return directoryAgeMs > process.uptime() * 1000;
  try {
    process.kill(processId, 0);
    return false;
  } catch {
    return true;
  }
}
