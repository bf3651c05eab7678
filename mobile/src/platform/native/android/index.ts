import { Linking, Platform, type PlatformAndroidStatic } from 'react-native';
import type { DialerInfo, Telephony } from '../..';
import type { OperatingSystem } from '../operatingSystem';
import { NativeCallLog } from '../specs/NativeCallLog';
import { NativePhoneSettings } from '../specs/NativePhoneSettings';
import { NativeSnapshots } from '../specs/NativeSnapshots';
import { backgroundScheduler } from './backgroundScheduler';
import { DateTimePicker } from './DateTimePicker';
import { permissions } from './permissions';
import { recordings } from './recordings';

const GOOGLE_DIALER_PACKAGE = 'com.google.android.dialer';

async function getDialerInfo(): Promise<DialerInfo> {
  const dialerPackage = await NativePhoneSettings.getDefaultDialerPackage();
  return {
    hidesRecordings: dialerPackage === GOOGLE_DIALER_PACKAGE,
    manufacturer: (Platform as PlatformAndroidStatic).constants.Manufacturer.toLowerCase(),
  };
}

const telephony: Telephony = {
  callLog: NativeCallLog,
  recordings,
  callerOverlay: {
    saveSnapshots: (snapshots) => NativeSnapshots.saveCallerSnapshots(JSON.stringify(snapshots)),
    savePreferences: (preferences) =>
      NativeSnapshots.saveOverlayPreferences(JSON.stringify(preferences)),
    clear: () => NativeSnapshots.clearCallerSnapshots(),
  },
  widget: {
    saveSnapshot: (snapshot) => NativeSnapshots.saveWidgetSnapshot(JSON.stringify(snapshot)),
    clear: () => NativeSnapshots.clearWidgetSnapshot(),
  },
  backgroundScheduler,
  getDialerInfo,
  // Vendors put their battery and autostart switches on the app's own settings page.
  openBatterySettings: () => Linking.openSettings(),
};

export const android: OperatingSystem = {
  permissions,
  DateTimePicker,
  telephony,
  getPhoneRegion: () => NativePhoneSettings.getPhoneRegion(),
};
