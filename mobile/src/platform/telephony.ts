import type { CallerSnapshot, OverlayPreferences, WidgetSnapshot } from '../domain/snapshots';

export interface CallLogEntry {
  /** The row's ID in the phone's call log. */
  rowId: string;
  /** As the log stores it: in any format, or empty for a withheld number. */
  number: string;
  cachedName: string | null;
  /** `missed` also covers rejected and blocked calls, and voicemail. */
  type: 'incoming' | 'outgoing' | 'missed';
  startedAtMs: number;
  /** Excludes the ringing time. */
  durationSec: number;
}

export interface CallLog {
  listEntriesSince(startedAtMs: number): Promise<CallLogEntry[]>;
  /** The recent instants at which the phone returned to idle. */
  listHangUpTimes(): Promise<number[]>;
  /** Whether a call is ringing or in progress. The log has no row for it yet. */
  isCallActive(): Promise<boolean>;
}

export interface RecordingFile {
  uri: string;
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface RecordingDirectory {
  uri: string;
  name: string;
}

export interface Recordings {
  /** Lists `directoryUri`, or the vendors' known directories when it is null. */
  listFiles(directoryUri: string | null, modifiedSinceMs: number): Promise<RecordingFile[]>;
  /** Resolves to null when the file no longer exists. */
  getFile(uri: string): Promise<RecordingFile | null>;
  /** The pickers resolve to null on cancellation. Access to their result outlasts a restart. */
  pickDirectory(): Promise<RecordingDirectory | null>;
  pickFile(): Promise<(RecordingFile & { durationSec: number | null }) | null>;
  /** Returns a multipart body with the file as its `audio` part, under a neutral name. */
  createUploadBody(uri: string): Promise<FormData>;
}

export interface CallerOverlay {
  saveSnapshots(snapshots: CallerSnapshot[]): Promise<void>;
  /** Turns the overlay on. Until then, an incoming call shows nothing. */
  savePreferences(preferences: OverlayPreferences): Promise<void>;
  /** Removes the snapshots and the preferences. */
  clear(): Promise<void>;
}

export interface Widget {
  saveSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  clear(): Promise<void>;
}

export interface BackgroundScheduler {
  /** Runs the background sync after each hang-up, at boot and periodically, until `stop`. */
  start(): Promise<void>;
  scheduleRun(dueAtMs: number, options: { requiresNetwork: boolean }): Promise<void>;
  /** Keeps the process alive during `task` if the user leaves the app. */
  keepAlive<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Cancels all queued work. */
  stop(): Promise<void>;
}

export interface DialerInfo {
  /** The default dialer keeps its recordings private, as Google's Phone app does. */
  hidesRecordings: boolean;
  /** `Build.MANUFACTURER`, in lower case. */
  manufacturer: string;
}

/** The call features, which only Android has. */
export interface Telephony {
  callLog: CallLog;
  recordings: Recordings;
  callerOverlay: CallerOverlay;
  widget: Widget;
  backgroundScheduler: BackgroundScheduler;
  getDialerInfo(): Promise<DialerInfo>;
  openBatterySettings(): Promise<void>;
}
