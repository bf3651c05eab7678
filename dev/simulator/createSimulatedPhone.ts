import initSqlJs, { type Database } from 'sql.js';
import { createStore } from 'zustand/vanilla';
import type { Clock, PermissionName, Platform, Telephony } from '../../mobile/src/platform';
import { createFakePushGateway } from '../push/fakePushGateway';
import { createCalls } from './calls';
import { createEmitter } from './emitter';
import { createNetwork } from './network';
import { createNotificationCenter } from './notifications';
import { defaultPhoneState, type PhoneState } from './phoneState';
import { createRecordingStorage } from './recordings';
import { createCallerOverlay, createWidget } from './snapshots';
import { createSqlDatabase } from './sqlDatabase';
import { createKeyValueStore, createTokenStore } from './storage';
import { createDateTimePicker, defaultPrompts, type SystemPrompts } from './systemPrompts';
import { createWorkManager } from './workManager';

export interface SimulatedPhoneOptions extends Partial<PhoneState> {
  apiUrl: string;
  /** Stops the clock at this instant, so that only `advanceClock` and calls move it. */
  now?: Date;
  /** Defaults to an empty in-memory database. */
  sqlite?: Database;
  prompts?: Partial<SystemPrompts>;
}

export type SimulatedPhone = Awaited<ReturnType<typeof createSimulatedPhone>>;

/** Creates a phone for tests and the preview: the app's `platform`, and the user's controls. */
export async function createSimulatedPhone(options: SimulatedPhoneOptions) {
  const {
    apiUrl,
    now,
    sqlite = new (await initSqlJs()).Database(),
    prompts: promptOverrides,
    ...initialState
  } = options;
  const store = createStore<PhoneState>(() => ({ ...defaultPhoneState, ...initialState }));
  const prompts = { ...defaultPrompts, ...promptOverrides };
  const commits = createEmitter();
  const links = createEmitter<string>();
  const foregroundEvents = createEmitter();

  const getNowMs = () => (now?.getTime() ?? Date.now()) + store.getState().clockOffsetMs;
  const clock: Clock = {
    now: () => new Date(getNowMs()),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };

  const { connectivity, httpAdapter, requestLog } = createNetwork(store);
  const { pushGateway, sendPushMessage } = createFakePushGateway(store);
  const { DateTimePicker, openPicker } = createDateTimePicker();
  const notificationCenter = createNotificationCenter(store, clock);
  const workManager = createWorkManager(store, clock);
  const { recordings, ...recordingControls } = createRecordingStorage(store, clock, prompts);
  const { callLog, ...callControls } = createCalls({
    store,
    clock,
    advanceClock,
    addRecording: recordingControls.addRecording,
    runAfterHangUp: workManager.runAfterHangUp,
  });

  /** Shows the notifications and runs the background work that are due. */
  async function runDueWork() {
    notificationCenter.fireDueNotifications();
    await workManager.runDueWork();
  }

  /** Sets the clock without running anything, as a wrong system time does. */
  function setClock(time: Date | number) {
    const differenceMs = Number(time) - getNowMs();
    store.setState((state) => ({ clockOffsetMs: state.clockOffsetMs + differenceMs }));
  }

  /** Stops at each scheduled run on the way, so that a chain of retries completes in order. */
  async function advanceClock(durationMs: number) {
    const endMs = getNowMs() + durationMs;
    do {
      const dueTimes = workManager.listRunnableRuns().map((run) => run.dueAtMs);
      setClock(Math.max(getNowMs(), Math.min(endMs, ...dueTimes)));
      await runDueWork();
    } while (getNowMs() < endMs);
  }

  function setPermission(name: PermissionName, isGranted: boolean) {
    store.setState((state) => ({ permissions: { ...state.permissions, [name]: isGranted } }));
  }

  /** The system's screen covers the app, which returns to the foreground afterwards. */
  async function promptForPermission(name: PermissionName) {
    setPermission(name, await prompts.requestPermission(name));
    foregroundEvents.emit();
  }

  const telephony: Telephony = {
    callLog,
    recordings,
    callerOverlay: createCallerOverlay(store),
    widget: createWidget(store),
    backgroundScheduler: workManager.backgroundScheduler,
    getDialerInfo: async () => store.getState().dialer,
    openBatterySettings: () => prompts.openBatterySettings(),
  };

  const platform: Platform = {
    apiUrl,
    httpAdapter,
    database: createSqlDatabase(sqlite, commits.emit),
    keyValueStore: createKeyValueStore(store),
    tokenStore: createTokenStore(store),
    permissions: {
      isGranted: async (name) => store.getState().permissions[name],
      request: promptForPermission,
      openSettings: promptForPermission,
    },
    notifications: notificationCenter.notifications,
    links: {
      getInitialLink: async () => store.getState().initialLink,
      onLink: links.subscribe,
      openDialer: (phoneNumber) => prompts.openDialer(phoneNumber),
    },
    connectivity,
    lifecycle: { onForeground: foregroundEvents.subscribe },
    clock,
    pushGateway,
    getLocale: () => store.getState().locale,
    setColorScheme: (appColorScheme) => store.setState({ appColorScheme }),
    DateTimePicker,
    telephony: store.getState().os === 'android' ? telephony : null,
  };

  return {
    platform,
    store,
    getState: store.getState,
    sqlite,
    onCommit: commits.subscribe,
    prompts,
    openPicker,
    /** Each request that left the phone, such as `PUT /tasks/:id`. */
    requestLog,
    ...callControls,
    ...recordingControls,
    setClock,
    advanceClock,
    runDueWork,
    /** Registers the headless task, as the phone's entry point does. */
    setBackgroundTask: workManager.setBackgroundTask,
    setPermission,
    setAirplaneMode: (isAirplaneMode: boolean) => store.setState({ isAirplaneMode }),
    setLocked: (isLocked: boolean) => store.setState({ isLocked }),
    sendPushMessage,
    dismissNotification: notificationCenter.dismissNotification,
    openLink: links.emit,
    bringToForeground: () => foregroundEvents.emit(),
  };
}
