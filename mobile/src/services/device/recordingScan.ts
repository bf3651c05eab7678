import { deriveCallId } from '../../domain/ids';
import { normalizePhoneNumber } from '../../domain/phoneNumber';
import type { Call } from '../../domain/records';
import {
  estimateCallEnd,
  type FinishedCall,
  matchRecordings,
  type RecordingMatch,
} from '../../domain/recordingMatch';
import type { RecordingFile, Telephony } from '../../platform';
import type { ServiceContext } from '../context';

/** A call's row carries its start time but appears at its end, so the log is read with overlap. */
const CALL_LOG_OVERLAP_MS = 12 * 60 * 60_000;

export interface LoggedCall extends FinishedCall {
  /** Null for a withheld number. */
  phoneE164: string | null;
  /** The call's record, which may be a tombstone, or undefined before its import. */
  stored: Call | undefined;
}

/** A directory that the user picked is readable without the storage permission. */
export async function canReadRecordings({ platform, getSettings }: ServiceContext) {
  const { recordingDirectory } = await getSettings();
  return recordingDirectory !== null || platform.permissions.isGranted('recordings');
}

export function createRecordingScanner(context: ServiceContext, telephony: Telephony) {
  const { platform, repositories, getSettings } = context;

  /** Lists the calls that could own a file from `sinceMs` on, oldest first. */
  async function listLoggedCalls(sinceMs: number): Promise<LoggedCall[]> {
    const [entries, hangUpTimesMs, { excludedNumbers }] = await Promise.all([
      telephony.callLog.listEntriesSince(sinceMs - CALL_LOG_OVERLAP_MS),
      telephony.callLog.listHangUpTimes(),
      getSettings(),
    ]);
    const connectedEntries = entries
      .filter((entry) => entry.type !== 'missed')
      .map((entry) => ({ ...entry, id: deriveCallId(entry) }))
      .sort((first, second) => first.startedAtMs - second.startedAtMs);
    const storedCalls = await repositories.calls.listByIds(connectedEntries.map(({ id }) => id));
    const storedCallsById = new Map(storedCalls.map((call) => [call.id, call]));
    const { phoneRegion } = platform.getLocale();

    return connectedEntries.map((entry) => {
      const phoneE164 = normalizePhoneNumber(entry.number, phoneRegion);
      return {
        ...entry,
        ...estimateCallEnd(entry, hangUpTimesMs),
        phoneE164,
        isExcluded: phoneE164 !== null && excludedNumbers.includes(phoneE164),
        stored: storedCallsById.get(entry.id),
      };
    });
  }

  async function listFiles(modifiedSinceMs: number): Promise<RecordingFile[]> {
    const { recordingDirectory } = await getSettings();
    return telephony.recordings.listFiles(recordingDirectory?.uri ?? null, modifiedSinceMs);
  }

  /** Matches the calls that have no file yet to the files that have no call yet. */
  async function matchFiles(calls: LoggedCall[]): Promise<Map<string, RecordingMatch>> {
    const [oldestCall] = calls;
    if (!oldestCall) return new Map();
    const assignedUris = new Set(calls.map(({ stored }) => stored?.localFileUri));
    const files = await listFiles(oldestCall.startedAtMs);
    return matchRecordings(
      calls.filter(({ stored }) => !stored?.localFileUri),
      files.filter(({ uri }) => !assignedUris.has(uri)),
    );
  }

  /** Scans once more for the file of a call that was skipped. */
  async function findRecording(call: Call): Promise<RecordingFile | null> {
    if (!(await platform.permissions.isGranted('phone'))) return null;
    if (!(await canReadRecordings(context))) return null;
    const matches = await matchFiles(await listLoggedCalls(Date.parse(call.startedAt)));
    const match = matches.get(call.id);
    return match && !match.mayBeExcluded && match.file.sizeBytes > 0 ? match.file : null;
  }

  return { listLoggedCalls, listFiles, matchFiles, findRecording };
}

export type RecordingScanner = ReturnType<typeof createRecordingScanner>;
