import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking } from 'react-native';
import type { Permissions } from '../..';

async function getNotificationStatus(): Promise<AuthorizationStatus> {
  return (await notifee.getNotificationSettings()).authorizationStatus;
}

/** Notifications are the only permission that the app uses on iOS. */
export const permissions: Permissions = {
  async isGranted(name) {
    return (
      name === 'notifications' && (await getNotificationStatus()) >= AuthorizationStatus.AUTHORIZED
    );
  },
  async request(name) {
    if (name !== 'notifications') return;
    if ((await getNotificationStatus()) === AuthorizationStatus.DENIED)
      await Linking.openSettings();
    else await notifee.requestPermission();
  },
  openSettings: () => Linking.openSettings(),
};
