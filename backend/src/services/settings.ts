import type { Settings } from '../api/schemas/account.js';

/** Each setting has its own timestamp, so that devices which change different settings both win. */
export interface StoredSettings {
  values: Settings;
  updatedAtMs: Record<string, number>;
}

export const DEFAULT_SETTINGS: StoredSettings = {
  values: {
    displayName: '',
    textScale: 1,
    defaultReminderMin: 30,
    excludedNumbers: [],
    pushToken: null,
  },
  updatedAtMs: {},
};

/** For each setting the later write wins, then the greater JSON text. */
export function mergeSettings(
  stored: StoredSettings,
  changes: Partial<Settings>,
  changedAtMs: number,
): StoredSettings {
  const merged = structuredClone(stored);
  for (const name of Object.keys(changes) as (keyof Settings)[]) {
    const storedAtMs = stored.updatedAtMs[name] ?? -Infinity;
    const winsTie = JSON.stringify(changes[name]) > JSON.stringify(stored.values[name]);
    if (changedAtMs > storedAtMs || (changedAtMs === storedAtMs && winsTie)) {
      merged.values = { ...merged.values, [name]: changes[name] };
      merged.updatedAtMs[name] = changedAtMs;
    }
  }
  return merged;
}
