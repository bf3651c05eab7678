import type { Platform } from '../src/platform';
import { createServices } from '../src/services/createServices';
import type { Services } from '../src/services/types';

/**
 * Runs `task` in a process that is killed after `effectCount` writes and requests: every later one
 * never happens. Resolves to whether the process was killed before `task` ended.
 */
export async function runUntilKilled(
  platform: Platform,
  effectCount: number,
  task: (services: Services) => Promise<unknown>,
): Promise<boolean> {
  const startedEffects: Promise<unknown>[] = [];
  let onKilled = (_wasKilled: boolean) => {};
  const killed = new Promise<boolean>((resolve) => (onKilled = resolve));

  function guard<Arguments extends unknown[], Result>(
    effect: (...args: Arguments) => Promise<Result>,
  ) {
    return (...args: Arguments): Promise<Result> => {
      if (startedEffects.length === effectCount) {
        onKilled(true);
        return new Promise(() => {});
      }
      const result = effect(...args);
      startedEffects.push(result);
      return result;
    };
  }

  const { database, keyValueStore, tokenStore, notifications, telephony } = platform;
  const killablePlatform: Platform = {
    ...platform,
    httpAdapter: guard(platform.httpAdapter),
    database: { ...database, executeBatch: guard(database.executeBatch) },
    keyValueStore: {
      ...keyValueStore,
      setItem: guard(keyValueStore.setItem),
      removeItem: guard(keyValueStore.removeItem),
    },
    tokenStore: { ...tokenStore, clearToken: guard(tokenStore.clearToken) },
    notifications: {
      ...notifications,
      schedule: guard(notifications.schedule),
      cancelAll: guard(notifications.cancelAll),
    },
    telephony: telephony && {
      ...telephony,
      callerOverlay: {
        ...telephony.callerOverlay,
        saveSnapshots: guard(telephony.callerOverlay.saveSnapshots),
        clear: guard(telephony.callerOverlay.clear),
      },
    },
  };

  const finished = createServices(killablePlatform)
    .then(task)
    .then(() => false);
  const wasKilled = await Promise.race([killed, finished]);
  await Promise.allSettled(startedEffects);
  return wasKilled;
}
