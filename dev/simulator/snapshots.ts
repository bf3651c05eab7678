import type { CallerOverlay, Widget } from '../../mobile/src/platform';
import type { PhoneStore } from './phoneState';

export function createCallerOverlay(store: PhoneStore): CallerOverlay {
  return {
    async saveSnapshots(snapshots) {
      const callerSnapshots = { ...store.getState().callerSnapshots };
      for (const snapshot of snapshots) callerSnapshots[snapshot.phoneE164] = snapshot;
      store.setState({ callerSnapshots });
    },
    savePreferences: async (overlayPreferences) => store.setState({ overlayPreferences }),
    clear: async () => store.setState({ callerSnapshots: {}, overlayPreferences: null }),
  };
}

export function createWidget(store: PhoneStore): Widget {
  return {
    saveSnapshot: async (widgetSnapshot) => store.setState({ widgetSnapshot }),
    clear: async () => store.setState({ widgetSnapshot: null }),
  };
}
