import type { Platform } from '..';

/** The adapters that differ between Android and iOS. */
export interface OperatingSystem extends Pick<
  Platform,
  'permissions' | 'DateTimePicker' | 'telephony'
> {
  getPhoneRegion(): string;
}
