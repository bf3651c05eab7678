import type { StoreApi } from 'zustand/vanilla';
import type {
  CallerSnapshot,
  OverlayPreferences,
  WidgetSnapshot,
} from '../../mobile/src/domain/snapshots';
import type {
  CallLogEntry,
  ColorSchemePreference,
  DialerInfo,
  LocaleSettings,
  LocalNotification,
  PermissionName,
  RecordingFile,
  ScheduledNotification,
} from '../../mobile/src/platform';

export interface Audio {
  /** The name under which it is uploaded. The stub server selects its analysis by this name. */
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface StoredRecording extends RecordingFile {
  directoryUri: string;
  audio: Audio;
}

export interface Caller {
  /** Empty for a withheld number. */
  number: string;
  name?: string | null;
}

export interface ScheduledRun {
  dueAtMs: number;
  requiresNetwork: boolean;
}

/** What the phone keeps when the app's process ends, apart from the SQLite file. */
export interface PhoneState {
  os: 'android' | 'ios';
  locale: LocaleSettings;
  /** The app's override of the system's scheme. */
  appColorScheme: ColorSchemePreference;
  dialer: DialerInfo;
  permissions: Record<PermissionName, boolean>;
  isAirplaneMode: boolean;
  isLocked: boolean;
  clockOffsetMs: number;
  /** The link that launched the app. */
  initialLink: string | null;
  keyValues: Record<string, string>;
  token: string | null;
  pushToken: string | null;
  ringingCaller: Caller | null;
  callLog: CallLogEntry[];
  hangUpTimes: number[];
  recordings: StoredRecording[];
  /** Oldest first. */
  shownNotifications: LocalNotification[];
  scheduledNotifications: ScheduledNotification[];
  /** By E.164 number. */
  callerSnapshots: Record<string, CallerSnapshot>;
  /** Null while the overlay is off. */
  overlayPreferences: OverlayPreferences | null;
  widgetSnapshot: WidgetSnapshot | null;
  /** Null while the background scheduler is stopped. */
  periodicRunDueAtMs: number | null;
  scheduledRuns: ScheduledRun[];
}

export type PhoneStore = StoreApi<PhoneState>;

export const allPermissionsGranted = {
  phone: true,
  recordings: true,
  notifications: true,
  overlay: true,
};

export const noPermissionsGranted = {
  phone: false,
  recordings: false,
  notifications: false,
  overlay: false,
};

export const defaultPhoneState: PhoneState = {
  os: 'android',
  locale: { languageTag: 'en-US', phoneRegion: 'US', uses24HourClock: false },
  appColorScheme: 'auto',
  dialer: { hidesRecordings: false, manufacturer: 'samsung' },
  permissions: allPermissionsGranted,
  isAirplaneMode: false,
  isLocked: false,
  clockOffsetMs: 0,
  initialLink: null,
  keyValues: {},
  token: null,
  pushToken: null,
  ringingCaller: null,
  callLog: [],
  hangUpTimes: [],
  recordings: [],
  shownNotifications: [],
  scheduledNotifications: [],
  callerSnapshots: {},
  overlayPreferences: null,
  widgetSnapshot: null,
  periodicRunDueAtMs: null,
  scheduledRuns: [],
};
