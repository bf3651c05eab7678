import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { Appearance, AppState } from 'react-native';
import Config from 'react-native-config';
import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { AppLifecycle, LocaleSettings, Platform, PushGateway } from '..';
import { parseApiUrl } from './apiUrl';
import { createConnectivity } from './connectivity';
import { currentSystem } from './currentSystem';
import { createDatabase } from './database';
import { createLinks } from './links';
import { notifications } from './notifications';
import { createTokenStore } from './tokenStore';

const lifecycle: AppLifecycle = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};

/** The app uses no push vendor. Other devices' changes arrive on foregrounding and periodically. */
const pushGateway: PushGateway = {
  register: async () => null,
  onMessage: () => () => {},
  unregister: async () => {},
};

function readLocale(): LocaleSettings {
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en',
    phoneRegion: currentSystem.getPhoneRegion(),
    uses24HourClock: uses24HourClock(),
  };
}

export function createNativePlatform(): Platform {
  const keyValueStore = createAsyncStorage('ringnote');
  // Each read blocks on native calls, and the settings change only while the app is hidden.
  let locale = readLocale();
  lifecycle.onForeground(() => {
    locale = readLocale();
  });

  return {
    apiUrl: parseApiUrl(Config.API_URL, { isDebugBuild: __DEV__ }),
    httpAdapter: axios.getAdapter('xhr'),
    database: createDatabase(),
    keyValueStore,
    tokenStore: createTokenStore(keyValueStore),
    permissions: currentSystem.permissions,
    notifications,
    links: createLinks(),
    connectivity: createConnectivity(),
    lifecycle,
    clock: { now: () => new Date(), getTimeZone },
    pushGateway,
    getLocale: () => locale,
    setColorScheme: (preference) =>
      Appearance.setColorScheme(preference === 'auto' ? 'unspecified' : preference),
    DateTimePicker: currentSystem.DateTimePicker,
    telephony: currentSystem.telephony,
  };
}
