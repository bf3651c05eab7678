import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings as openSystemSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from '../..';
import { NativePhoneSettings } from '../specs/NativePhoneSettings';

const IS_ANDROID_13_OR_LATER = Number(Platform.Version) >= 33;
const { READ_CALL_LOG, READ_EXTERNAL_STORAGE, READ_MEDIA_AUDIO, READ_PHONE_STATE } =
  PERMISSIONS.ANDROID;

const RUNTIME_PERMISSIONS: Record<'phone' | 'recordings', Permission[]> = {
  phone: [READ_PHONE_STATE, READ_CALL_LOG],
  recordings: [IS_ANDROID_13_OR_LATER ? READ_MEDIA_AUDIO : READ_EXTERNAL_STORAGE],
};

/** Resolves to false when Android has no prompt for `name`, or no longer shows it. */
async function showPrompt(name: PermissionName): Promise<boolean> {
  if (name === 'overlay') return false;
  if (name === 'notifications') {
    return IS_ANDROID_13_OR_LATER && (await requestNotifications()).status !== RESULTS.BLOCKED;
  }
  const statuses = await requestMultiple(RUNTIME_PERMISSIONS[name]);
  return !Object.values(statuses).includes(RESULTS.BLOCKED);
}

function openSettings(name: PermissionName): Promise<void> {
  if (name === 'overlay') return NativePhoneSettings.openOverlaySettings();
  return openSystemSettings(name === 'notifications' ? 'notifications' : 'application');
}

export const permissions: Permissions = {
  async isGranted(name) {
    if (name === 'overlay') return NativePhoneSettings.canDrawOverlays();
    if (name === 'notifications') return (await checkNotifications()).status === RESULTS.GRANTED;
    const statuses = await checkMultiple(RUNTIME_PERMISSIONS[name]);
    return Object.values(statuses).every((status) => status === RESULTS.GRANTED);
  },
  async request(name) {
    if (!(await showPrompt(name))) await openSettings(name);
  },
  openSettings,
};
