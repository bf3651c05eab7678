import { z } from 'zod';
import type { KeyValueStore } from '../../platform';

const STORAGE_KEY = 'callIntakeProgress';

const intakeProgressSchema = z.object({
  /** Calls that started before this sign-in are never imported. */
  signedInAtMs: z.number(),
  /** The log rows from before sign-in that a fast clock dated after `signedInAtMs`. */
  earlierRowIds: z.array(z.string()),
  /** No call that was in the log at the last import, and started earlier, is still pending. */
  importedUntilMs: z.number(),
  /** The latest calls on this phone whose scan is finished, oldest first. */
  recentScans: z.array(
    z.object({ startedAtMs: z.number(), endedAtMs: z.number(), hasRecording: z.boolean() }),
  ),
});

export type IntakeProgress = z.infer<typeof intakeProgressSchema>;

/** Resolves to null while nobody is signed in. */
export async function loadIntakeProgress(store: KeyValueStore): Promise<IntakeProgress | null> {
  const json = await store.getItem(STORAGE_KEY);
  return json === null ? null : intakeProgressSchema.parse(JSON.parse(json));
}

export function saveIntakeProgress(store: KeyValueStore, progress: IntakeProgress): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify(progress));
}

export function clearIntakeProgress(store: KeyValueStore): Promise<void> {
  return store.removeItem(STORAGE_KEY);
}
