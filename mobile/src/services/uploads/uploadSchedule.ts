import { z } from 'zod';
import type { KeyValueStore } from '../../platform';

const STORAGE_KEY = 'uploadSchedule';

const entrySchema = z.object({
  dueAtMs: z.number(),
  /**
   * `unsent`: the server does not have the audio. `unknown`: an upload got no answer, so it may.
   * `received`: the server answered 202.
   */
  audioState: z.enum(['unsent', 'unknown', 'received']),
});

const scheduleSchema = z.record(z.string(), entrySchema).catch({});

export type ScheduleEntry = z.infer<typeof entrySchema>;

/** The entry of a queued call that has none. Losing the schedule therefore loses no call. */
const INITIAL_ENTRY: ScheduleEntry = { dueAtMs: 0, audioState: 'unsent' };

async function loadSchedule(store: KeyValueStore) {
  return scheduleSchema.parse(JSON.parse((await store.getItem(STORAGE_KEY)) ?? '{}'));
}

export async function loadScheduleEntry(
  store: KeyValueStore,
  callId: string,
): Promise<ScheduleEntry> {
  return (await loadSchedule(store))[callId] ?? INITIAL_ENTRY;
}

/** A null `entry` removes it. The caller holds the write lock. */
export async function saveScheduleEntry(
  store: KeyValueStore,
  callId: string,
  entry: ScheduleEntry | null,
) {
  const schedule = { ...(await loadSchedule(store)), [callId]: entry ?? undefined };
  await store.setItem(STORAGE_KEY, JSON.stringify(schedule));
}

export function clearUploadSchedule(store: KeyValueStore): Promise<void> {
  return store.removeItem(STORAGE_KEY);
}
