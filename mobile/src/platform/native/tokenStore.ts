import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore, TokenStore } from '..';

const service = 'app.ringnote.session';
/** The iOS keychain survives a reinstall, and this marker does not. */
const INSTALL_MARKER_KEY = 'hasStoredToken';

export function createTokenStore(keyValueStore: KeyValueStore): TokenStore {
  async function clearToken() {
    await resetGenericPassword({ service });
  }

  return {
    clearToken,

    async getToken() {
      if ((await keyValueStore.getItem(INSTALL_MARKER_KEY)) === null) {
        await clearToken();
        return null;
      }
      // A read fails when the system has invalidated the key, which a new sign-in replaces.
      const credentials = await getGenericPassword({ service }).catch(() => null);
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      await keyValueStore.setItem(INSTALL_MARKER_KEY, 'true');
      // The background sync reads the token while the phone is locked.
      await setGenericPassword('session', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
  };
}
