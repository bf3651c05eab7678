import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '..';

/** An unknown state counts as online, so that a request finds out. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createConnectivity(): Connectivity {
  // The library's reachability test would poll a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: async () => isConnected(await NetInfo.fetch()),

    onChange(listener) {
      // The library reports the current state at once, and then every change in signal strength.
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener((state) => {
        const isOnline = isConnected(state);
        if (wasOnline !== undefined && isOnline !== wasOnline) listener(isOnline);
        wasOnline = isOnline;
      });
    },
  };
}
