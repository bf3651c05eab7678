import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { KeyValueStore, SqlDatabase, TokenStore } from './storage';
import type {
  AppLifecycle,
  Clock,
  ColorSchemePreference,
  Connectivity,
  DateTimePickerProps,
  Links,
  LocaleSettings,
  Notifications,
  Permissions,
  PushGateway,
} from './system';
import type { Telephony } from './telephony';

export type * from './storage';
export type * from './system';
export type * from './telephony';

/** Everything that the app needs from the phone. The entry point passes it in. */
export interface Platform {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  database: SqlDatabase;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  permissions: Permissions;
  notifications: Notifications;
  links: Links;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  clock: Clock;
  pushGateway: PushGateway;
  getLocale(): LocaleSettings;
  /** Applies to what the system draws for the app: pickers, dialogs and system bars. */
  setColorScheme(preference: ColorSchemePreference): void;
  /** Shows the system's picker for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null on iOS, where the app shows the calendar and tasks only. */
  telephony: Telephony | null;
}
