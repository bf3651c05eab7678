import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand';
import type { Platform, Unsubscribe } from '../platform';
import { logFailure } from '../services/logFailure';
import type { ChangeTopic, Services } from '../services/types';
import { createQueryStore } from './queryStore';

export type Stores = Awaited<ReturnType<typeof createStores>>;

function readAccount({ account, settings }: Services) {
  return Promise.all([account.getSession(), settings.getSettings()]);
}

/** Reads the first values, so that no screen renders without a session and settings. */
export async function createStores(services: Services, platform: Platform) {
  const [session, settings] = await readAccount(services);
  return {
    session: createStore(() => session),
    settings: createStore(() => settings),
    syncStatus: createStore(() => services.sync.getSyncStatus()),
    clock: createStore(() => ({ now: platform.clock.now() })),
    locale: createStore(() => platform.getLocale()),
    queries: createQueryStore(),
  };
}

/** Keeps `stores` current until the returned function is called. */
export function connectStores(stores: Stores, services: Services, platform: Platform): Unsubscribe {
  let clockTimer: ReturnType<typeof setTimeout> | undefined;
  let accountReadCount = 0;

  async function refreshAccount() {
    const readNumber = ++accountReadCount;
    const [session, settings] = await readAccount(services);
    // Reads can finish out of order, and an earlier one must not replace a later one.
    if (readNumber !== accountReadCount) return;
    stores.settings.setState(settings, true);
    stores.session.setState(session, true);
    if (session.status !== 'signedIn') stores.queries.getState().clear();
  }

  function handleChanges(topics: ChangeTopic[]) {
    if (topics.includes('session') || topics.includes('settings')) {
      void logFailure('read the session and settings', refreshAccount);
    }
    if (topics.includes('sync')) stores.syncStatus.setState(services.sync.getSyncStatus(), true);
    stores.queries.getState().reloadTopics(topics);
  }

  function updateClock() {
    const now = platform.clock.now();
    stores.clock.setState({ now });
    clearTimeout(clockTimer);
    const untilNextMinuteMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    clockTimer = setTimeout(updateClock, untilNextMinuteMs);
  }

  // Timers are suspended in the background, where the user may also change the clock format.
  function handleForeground() {
    updateClock();
    stores.locale.setState(platform.getLocale(), true);
  }

  const subscriptions = [
    services.changes.subscribe(handleChanges),
    platform.lifecycle.onForeground(handleForeground),
  ];
  // A background sync may have committed between `createStores` and the subscription.
  handleChanges(['session', 'sync']);
  updateClock();

  return () => {
    clearTimeout(clockTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
