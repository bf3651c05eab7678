import { EventEmitter, once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { RecordsByKind } from '../../api/schemas/records.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { MAX_CALL_DURATION_SEC } from '../../limits.js';
import { consumeRateLimit } from '../rateLimits.js';
import { findRecord } from '../records.js';
import { assertUserExists } from '../sessions.js';
import type { AnalysisJob } from './analysisQueue.js';
import { acquireLease, type AnalysisState, findAnalysisState } from './analysisStore.js';
import { createAudioDirectory, deleteAudioDirectory } from './audioDirectories.js';
import { loadCallContext } from './callContext.js';
import { receiveAudio } from './receiveAudio.js';
import { runAnalysis } from './runAnalysis.js';

type Call = RecordsByKind['call'];

/**
 * Receives a recording and waits for its analysis until the response timeout. Once the upload is
 * complete, the analysis continues after that timeout and after a client disconnect.
 */
export async function analyzeUpload(
  dependencies: Dependencies,
  userId: string,
  callId: string,
  request: IncomingMessage,
): Promise<AnalysisState> {
  const { analysisQueue, database, timings } = dependencies;
  const responseTimeout = sleep(timings.analysisResponseTimeoutMs, undefined, { ref: false });
  const call = await getCall(dependencies, userId, callId);
  if (call.durationSec > MAX_CALL_DURATION_SEC) throw new ApiError('too_long');

  const progress = new EventEmitter();
  // A 202 must wait for the lease, or the client's first poll would get 404.
  const leaseAcquired = once(progress, 'lease');
  const completion = analysisQueue.run(userId, callId, (job) =>
    runJob(dependencies, job, call, request, () => progress.emit('lease')),
  );
  await Promise.race([completion, Promise.all([leaseAcquired, responseTimeout])]);

  const state = await findAnalysisState(dependencies, userId, callId);
  if (state) return state;
  // The job left no row: the account or the call was deleted, or the failure was transient.
  await assertUserExists(database, userId);
  await getCall(dependencies, userId, callId);
  throw new ApiError('analysis_unavailable');
}

async function runJob(
  dependencies: Dependencies,
  job: AnalysisJob,
  call: Call,
  request: IncomingMessage,
  onLeaseAcquired: () => void,
): Promise<void> {
  await consumeRateLimit(dependencies, 'uploadsPerUser', job.userId);
  const workingDirectory = await createAudioDirectory(dependencies.temporaryDirectory);
  try {
    const audioPath = join(workingDirectory, 'upload');
    await receiveAudio(request, audioPath, job.controller.signal);
    const context = await loadCallContext(dependencies, job.userId, call);
    await acquireLease(dependencies, job);
    onLeaseAcquired();
    await runAnalysis(dependencies, job, context, { audioPath, workingDirectory });
  } finally {
    await deleteAudioDirectory(workingDirectory);
  }
}

async function getCall(dependencies: Dependencies, userId: string, id: string): Promise<Call> {
  const call = await findRecord(dependencies, { userId, kind: 'call', id });
  if (!call || call.deleted) throw new ApiError('call_not_found');
  return call;
}
