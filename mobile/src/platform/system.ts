export type Unsubscribe = () => void;

export type PermissionName = 'phone' | 'recordings' | 'notifications' | 'overlay';

export interface Permissions {
  isGranted(name: PermissionName): Promise<boolean>;
  /** Shows the system prompt, or the settings page when the prompt is no longer available. */
  request(name: PermissionName): Promise<void>;
  openSettings(name: PermissionName): Promise<void>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The `ringnote://` link that a tap opens. */
  link: string;
}

export interface ScheduledNotification extends LocalNotification {
  fireAtMs: number;
}

export interface Notifications {
  show(notification: LocalNotification): Promise<void>;
  /** Replaces a scheduled notification with the same ID. `fireAtMs` must be in the future. */
  schedule(notification: ScheduledNotification): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  cancel(ids: string[]): Promise<void>;
  /** Removes scheduled and displayed notifications. */
  cancelAll(): Promise<void>;
}

/**
 * Links from notifications, the caller overlay and the widget: `ringnote://today`,
 * `ringnote://events/:id`, `/tasks/:id`, `/calls/:id` and `/contacts/:id`.
 */
export interface Links {
  getInitialLink(): Promise<string | null>;
  onLink(listener: (link: string) => void): Unsubscribe;
  /** Opens the Phone app, with `phoneNumber` filled in when it is given. */
  openDialer(phoneNumber?: string): Promise<void>;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  onForeground(listener: () => void): Unsubscribe;
}

export interface Clock {
  now(): Date;
  getTimeZone(): string;
}

export interface LocaleSettings {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166 region in which national phone numbers are read. */
  phoneRegion: string;
  uses24HourClock: boolean;
}

/** `auto` follows the system's setting. */
export type ColorSchemePreference = 'auto' | 'light' | 'dark';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface PushGateway {
  /** Resolves to this device's push token, or null when it has no push transport. */
  register(): Promise<string | null>;
  onMessage(listener: () => void): Unsubscribe;
  unregister(): Promise<void>;
}
