import { z } from 'zod';
import type { KeyValueStore } from '../platform';
import type { DeviceSettings } from './types';

const STORAGE_KEY = 'deviceSettings';

const deviceSettingsSchema = z.object({
  theme: z.enum(['auto', 'light', 'dark']).catch('auto'),
  showsDetailsWhenLocked: z.boolean().catch(false),
  recordingDirectory: z.object({ uri: z.string(), name: z.string() }).nullable().catch(null),
});

export async function loadDeviceSettings(store: KeyValueStore): Promise<DeviceSettings> {
  return deviceSettingsSchema.parse(JSON.parse((await store.getItem(STORAGE_KEY)) ?? '{}'));
}

export async function saveDeviceSettings(store: KeyValueStore, changes: Partial<DeviceSettings>) {
  const settings = { ...(await loadDeviceSettings(store)), ...changes };
  await store.setItem(STORAGE_KEY, JSON.stringify(settings));
}

export function clearDeviceSettings(store: KeyValueStore): Promise<void> {
  return store.removeItem(STORAGE_KEY);
}
