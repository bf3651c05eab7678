import type { IconName } from '../../components/ui';
import type { PermissionName } from '../../platform';

export const permissionDescriptions: Record<
  PermissionName,
  { icon: IconName; title: string; purpose: string }
> = {
  phone: { icon: 'phone-outline', title: 'Phone and call log', purpose: 'Notices your calls' },
  recordings: {
    icon: 'folder-music-outline',
    title: 'Recordings folder',
    purpose: 'Analysis is paused',
  },
  notifications: { icon: 'bell-outline', title: 'Notifications', purpose: 'Sends reminders' },
  overlay: {
    icon: 'layers-outline',
    title: 'Display over other apps',
    purpose: 'Shows caller notes',
  },
};
