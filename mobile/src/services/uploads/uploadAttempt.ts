import { millisecondsInSecond } from 'date-fns/constants';
import type { AnalysisResult } from '../../api/analysis';
import { ApiError } from '../../api/apiError';
import { buildRecordLink } from '../../domain/deviceText';
import { formatContactName } from '../../domain/phoneNumber';
import { TOO_LONG_REASON } from '../../domain/recordingLimits';
import type { Call } from '../../domain/records';
import { getRetryDelayMs, MAX_UPLOAD_ATTEMPTS } from '../../domain/retrySchedule';
import { UserFacingError } from '../../domain/userFacingError';
import type { Recordings } from '../../platform';
import { logError } from '../../utils/logError';
import type { Connection } from '../account/connection';
import { isContactExcluded, isProcessing, MISSING_RECORDING_MESSAGE } from '../calls/callRules';
import type { SessionContext } from '../context';
import { logFailure } from '../logFailure';
import { OfflineError, type SyncEngine } from '../sync/syncEngine';
import { saveAnalysis } from './saveAnalysis';
import { loadScheduleEntry, saveScheduleEntry, type ScheduleEntry } from './uploadSchedule';

const UNEXPECTED_ERROR_MESSAGE = 'This call could not be analyzed.';

export interface UploadAttempt {
  context: SessionContext;
  connection: Connection;
  syncEngine: SyncEngine;
  recordings: Recordings;
  callId: string;
}

/** Changes the call only while it is queued: the user may have deleted it meanwhile. */
function updateQueuedCall(
  { context, connection, callId }: UploadAttempt,
  getValues: (call: Call) => Partial<Call>,
) {
  return context.write(
    async () => {
      connection.assertOpen();
      const call = await context.repositories.calls.getById(callId);
      return call && isProcessing(call) ? { calls: [{ ...call, ...getValues(call) }] } : {};
    },
    { isBookkeeping: true },
  );
}

function updateSchedule(
  { context, connection, callId }: UploadAttempt,
  values: Partial<ScheduleEntry>,
) {
  const { keyValueStore } = context.platform;
  return context.store.runExclusive(async () => {
    connection.assertOpen();
    const entry = await loadScheduleEntry(keyValueStore, callId);
    await saveScheduleEntry(keyValueStore, callId, { ...entry, ...values });
  });
}

/** Resolves to null when the call was deleted or its number excluded since it was queued. */
async function uploadRecording(attempt: UploadAttempt): Promise<AnalysisResult | null> {
  const { context, connection, recordings, callId } = attempt;
  const call = await context.repositories.calls.getById(callId);
  if (!call?.localFileUri || !isProcessing(call)) return null;
  const file = await recordings.getFile(call.localFileUri);
  if (!file) throw new UserFacingError(MISSING_RECORDING_MESSAGE);
  const body = await recordings.createUploadBody(file.uri);
  await updateSchedule(attempt, { audioState: 'unknown' });

  if (await isContactExcluded(context, call.contactId)) return null;
  const markAnalyzing = () => updateQueuedCall(attempt, () => ({ status: 'analyzing' }));
  return connection.api.analysis.uploadAudio(callId, {
    body,
    sizeBytes: file.sizeBytes,
    onTransferred: () => connection.isOpen() && void logFailure('mark analyzing', markAnalyzing),
  });
}

/** Asks for the analysis of an earlier upload before it sends the audio again. */
async function requestAnalysis(attempt: UploadAttempt): Promise<AnalysisResult | null> {
  const { context, connection, callId } = attempt;
  const { audioState } = await loadScheduleEntry(context.platform.keyValueStore, callId);
  if (audioState === 'unsent') return uploadRecording(attempt);
  try {
    return await connection.api.analysis.getAnalysis(callId);
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'analysis_not_found') throw error;
    if (audioState === 'unknown') return uploadRecording(attempt);
    // The server lost an analysis that it had started. That is a failed attempt.
    await updateSchedule(attempt, { audioState: 'unsent' });
    throw error;
  }
}

function isRetryable(error: unknown): boolean {
  if (error instanceof ApiError) return error.isRetryable || error.code === 'analysis_not_found';
  return !(error instanceof UserFacingError);
}

function getFailReason(error: unknown): string {
  if (error instanceof ApiError && error.status === 413) return TOO_LONG_REASON;
  return error instanceof UserFacingError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}

/** The user relies on the calendar filling itself, and may not open the app for days. */
function notifyFailure({ context, connection, callId }: UploadAttempt) {
  const { platform, repositories, store } = context;
  return store.runExclusive(async () => {
    const call = await repositories.contacts.attachContact(
      await repositories.calls.getById(callId),
    );
    if (call?.status !== 'failed' || !connection.isOpen()) return;
    const callerName = formatContactName(call.contact, platform.getLocale().phoneRegion);
    const notice = {
      id: `call-${callId}`,
      title: 'A call could not be analyzed',
      body: `${callerName}: tap to see why.`,
      link: buildRecordLink('calls', callId),
    };
    await logFailure('show notice', () => platform.notifications.show(notice));
  });
}

async function recordFailure(attempt: UploadAttempt, error: unknown) {
  const { platform, repositories } = attempt.context;
  const isOffline = error instanceof OfflineError || !(await platform.connectivity.isOnline());
  // Time offline is not an attempt.
  if (isOffline && isRetryable(error)) {
    return updateQueuedCall(attempt, () => ({ status: 'uploading' }));
  }
  if (!(error instanceof UserFacingError)) logError('Upload failed', error);

  const attempts = ((await repositories.calls.getById(attempt.callId))?.attempts ?? 0) + 1;
  if (!isRetryable(error) || attempts >= MAX_UPLOAD_ATTEMPTS) {
    const failReason = getFailReason(error);
    await updateQueuedCall(attempt, () => ({ status: 'failed', failReason, attempts }));
    return notifyFailure(attempt);
  }
  const delayMs = getRetryDelayMs(attempts, error instanceof ApiError ? error.retryAfterSec : null);
  await updateSchedule(attempt, { dueAtMs: platform.clock.now().getTime() + delayMs });
  await updateQueuedCall(attempt, () => ({ status: 'uploading', attempts }));
}

async function analyzeCall(attempt: UploadAttempt) {
  const { context, connection, syncEngine, callId } = attempt;
  // The server analyzes a call that it has stored. The pull brings other devices' exclusions.
  const callError = (await syncEngine.syncOrThrow()).get(callId);
  if (callError) throw callError;

  const result = await requestAnalysis(attempt);
  if (result?.status === 'running') {
    const delayMs = result.retryAfterSec * millisecondsInSecond;
    const dueAtMs = context.platform.clock.now().getTime() + delayMs;
    await updateSchedule(attempt, { audioState: 'received', dueAtMs });
    await updateQueuedCall(attempt, () => ({ status: 'analyzing' }));
  } else if (result) {
    // The analysis took a while, and is merged into what other devices changed meanwhile.
    await syncEngine.syncNow();
    await saveAnalysis(context, connection, result.analysis);
  }
}

/** Leaves the call `done`, `failed`, or queued with its next due time. */
export async function attemptUpload(attempt: UploadAttempt): Promise<void> {
  try {
    await analyzeCall(attempt);
  } catch (error) {
    if (attempt.connection.isOpen()) await recordFailure(attempt, error);
  }
}
