import { addPendingChanges, getCurrentUser, type PendingUserChanges } from '../domain/localAccount';
import { parseTypedPhoneNumber } from '../domain/phoneNumber';
import { UserFacingError } from '../domain/userFacingError';
import { MAX_EXCLUDED_NUMBER_COUNT, parseInput, userSettingsSchema } from '../domain/validation';
import type { ServiceContext, SessionContext } from './context';
import { loadDeviceSettings, saveDeviceSettings } from './deviceSettings';
import { logFailure } from './logFailure';
import type { Settings, SettingsService } from './types';

const SIGNED_OUT_SETTINGS = { textScale: 1, defaultReminderMin: 30, excludedNumbers: [] };

export async function loadSettings({
  platform,
  repositories,
}: Pick<ServiceContext, 'platform' | 'repositories'>): Promise<Settings> {
  const [deviceSettings, account] = await Promise.all([
    loadDeviceSettings(platform.keyValueStore),
    repositories.account.getAccount(),
  ]);
  const { textScale, defaultReminderMin, excludedNumbers } = account
    ? getCurrentUser(account)
    : SIGNED_OUT_SETTINGS;
  return { ...deviceSettings, textScale, defaultReminderMin, excludedNumbers };
}

/** `onChange` starts the work that depends on settings: sync, the recording scan and uploads. */
export function createSettingsService(
  context: SessionContext,
  onChange: () => void,
): SettingsService {
  const { platform, store, device, changes, getSettings } = context;

  async function saveSettings(
    userChanges: Partial<PendingUserChanges>,
    deviceChanges?: Partial<Settings>,
  ) {
    await store.runExclusive(async () => {
      await store.commit({ account: addPendingChanges(await store.requireAccount(), userChanges) });
      if (deviceChanges) await saveDeviceSettings(platform.keyValueStore, deviceChanges);
      changes.emit(['settings']);
      await logFailure('apply settings', () => device.applyChanges([]));
    });
    onChange();
  }

  return {
    getSettings,

    async updateSettings(settingChanges) {
      const { textScale, defaultReminderMin, ...deviceChanges } = settingChanges;
      await saveSettings({ values: parseInput(userSettingsSchema, settingChanges) }, deviceChanges);
    },

    async excludeNumber(typedNumber) {
      const phoneNumber = parseTypedPhoneNumber(typedNumber, platform.getLocale().phoneRegion);
      if ((await getSettings()).excludedNumbers.length >= MAX_EXCLUDED_NUMBER_COUNT) {
        throw new UserFacingError(`You can exclude up to ${MAX_EXCLUDED_NUMBER_COUNT} numbers.`);
      }
      await saveSettings({ exclusions: { [phoneNumber]: true } });
    },

    includeNumber: (phoneE164) => saveSettings({ exclusions: { [phoneE164]: false } }),
  };
}
