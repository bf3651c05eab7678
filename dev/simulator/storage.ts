import type { KeyValueStore, TokenStore } from '../../mobile/src/platform';
import type { PhoneStore } from './phoneState';

export function createKeyValueStore(store: PhoneStore): KeyValueStore {
  return {
    getItem: async (key) => store.getState().keyValues[key] ?? null,
    async setItem(key, value) {
      store.setState({ keyValues: { ...store.getState().keyValues, [key]: value } });
    },
    async removeItem(key) {
      const { [key]: removedValue, ...keyValues } = store.getState().keyValues;
      store.setState({ keyValues });
    },
  };
}

export function createTokenStore(store: PhoneStore): TokenStore {
  return {
    getToken: async () => store.getState().token,
    setToken: async (token) => store.setState({ token }),
    clearToken: async () => store.setState({ token: null }),
  };
}
