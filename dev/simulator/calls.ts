import { format } from 'date-fns/format';
import type { CallLog, CallLogEntry, Clock } from '../../mobile/src/platform';
import type { Audio, Caller, PhoneStore } from './phoneState';
import { createPlaceholderAudio, type NewRecording } from './recordings';

export interface SimulatedCall extends Caller {
  /** Defaults to `outgoing`. */
  type?: CallLogEntry['type'];
  /** Defaults to 120. */
  durationSec?: number;
  /** Null leaves no recording. Defaults to placeholder audio. */
  audio?: Audio | null;
  /** Defaults to the name that a Samsung dialer writes. */
  recordingName?: string;
}

interface CallDependencies {
  store: PhoneStore;
  clock: Clock;
  advanceClock(durationMs: number): Promise<void>;
  addRecording(recording: NewRecording): unknown;
  runAfterHangUp(): Promise<void>;
}

const ringingDurationMs = 5000;
const workerStartDelayMs = 5000;

function formatRecordingName({ number, name }: Caller, startedAtMs: number) {
  const caller = name || number || 'Unknown';
  return `Call recording ${caller}_${format(startedAtMs, 'yyMMdd_HHmmss')}.m4a`;
}

export function createCalls(dependencies: CallDependencies) {
  const { store, clock, advanceClock, addRecording, runAfterHangUp } = dependencies;

  let isCallInProgress = false;

  const callLog: CallLog = {
    async listEntriesSince(startedAtMs) {
      const state = store.getState();
      if (!state.permissions.phone) throw new Error('READ_CALL_LOG is not granted');
      return state.callLog.filter((entry) => entry.startedAtMs >= startedAtMs);
    },
    isCallActive: async () => store.getState().ringingCaller !== null || isCallInProgress,
    listHangUpTimes: async () => store.getState().hangUpTimes,
  };

  function addCallLogEntry(values: Omit<CallLogEntry, 'rowId'>): CallLogEntry {
    const entry = { ...values, rowId: String(store.getState().callLog.length + 1) };
    store.setState((state) => ({ callLog: [...state.callLog, entry] }));
    return entry;
  }

  /**
   * Starts a call now, moves the clock to its end and hangs up. Resolves after the background
   * task that the hang-up starts.
   */
  async function completeCall(call: SimulatedCall): Promise<CallLogEntry> {
    const { number, name = null, type = 'outgoing', audio = createPlaceholderAudio() } = call;
    const durationSec = type === 'missed' ? 0 : (call.durationSec ?? 120);
    const startedAtMs = clock.now().getTime();

    store.setState({ ringingCaller: null });
    isCallInProgress = true;
    await advanceClock(ringingDurationMs + durationSec * 1000);
    isCallInProgress = false;

    if (audio && type !== 'missed') {
      addRecording({ name: call.recordingName ?? formatRecordingName(call, startedAtMs), audio });
    }
    const entry = addCallLogEntry({ number, cachedName: name, type, startedAtMs, durationSec });
    store.setState((state) => ({ hangUpTimes: [...state.hangUpTimes, clock.now().getTime()] }));
    await advanceClock(workerStartDelayMs);
    await runAfterHangUp();
    return entry;
  }

  return {
    callLog,
    addCallLogEntry,
    completeCall,
    startRinging: (ringingCaller: Caller) => store.setState({ ringingCaller }),
  };
}
