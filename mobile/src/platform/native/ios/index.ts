import { getCountry } from 'react-native-localize';
import type { OperatingSystem } from '../operatingSystem';
import { DateTimePicker } from './DateTimePicker';
import { permissions } from './permissions';

export const ios: OperatingSystem = {
  permissions,
  DateTimePicker,
  telephony: null,
  getPhoneRegion: getCountry,
};
