import { analyzeTranscript } from '../../analysis/analyzeTranscript.js';
import {
  InvalidAudioError,
  type TranscriptionRequest,
} from '../../analysis/transcription/transcriber.js';
import type { Analysis, CallContext } from '../../analysis/types.js';
import type { Dependencies } from '../../dependencies.js';
import { ANALYSIS_TIMEOUT_MS, MAX_CALL_ITEM_COUNT, MAX_LENGTH } from '../../limits.js';
import type { AnalysisJob } from './analysisQueue.js';
import { type AnalysisOutcome, releaseLease, renewLease, saveOutcome } from './analysisStore.js';
import { deleteAudioDirectory } from './audioDirectories.js';

type AudioFiles = Pick<TranscriptionRequest, 'audioPath' | 'workingDirectory'>;

/**
 * Runs a job that holds its lease, and stores the outcome. It logs a transient failure instead of
 * rejecting, because the request may already have been answered with 202.
 */
export async function runAnalysis(
  dependencies: Dependencies,
  job: AnalysisJob,
  context: CallContext,
  audioFiles: AudioFiles,
): Promise<void> {
  const logger = dependencies.logger.child({ jobId: job.id });
  const logLeaseError = (error: unknown) => logger.warn({ error }, 'Lease update failed');
  const timeoutTimer = setTimeout(() => job.controller.abort(), ANALYSIS_TIMEOUT_MS);
  const renewalTimer = setInterval(() => {
    renewLease(dependencies, job).then((isHeld) => isHeld || job.controller.abort(), logLeaseError);
  }, dependencies.timings.leaseRenewalIntervalMs);

  try {
    const outcome = await analyzeAudio(dependencies, context, audioFiles, job.controller.signal);
    await saveOutcome(dependencies, job, outcome);
    logger.info({ status: outcome.status }, 'Analysis ended');
  } catch (error) {
    if (job.controller.signal.aborted) logger.warn('Analysis aborted');
    else logger.error({ error }, 'Analysis failed');
    await releaseLease(dependencies, job).catch(logLeaseError);
  } finally {
    clearTimeout(timeoutTimer);
    clearInterval(renewalTimer);
  }
}

async function analyzeAudio(
  { transcriber }: Dependencies,
  context: CallContext,
  audioFiles: AudioFiles,
  signal: AbortSignal,
): Promise<AnalysisOutcome> {
  try {
    const segments = await transcriber
      .transcribe({ ...audioFiles, contactName: context.contactName, signal })
      .finally(() => deleteAudioDirectory(audioFiles.workingDirectory));
    return { status: 'done', analysis: truncateAnalysis(analyzeTranscript(segments, context)) };
  } catch (error) {
    if (!(error instanceof InvalidAudioError)) throw error;
    const errorCode = error.reason === 'too_long' ? 'too_long' : 'undecodable_audio';
    return { status: 'failed', errorCode };
  }
}

/** The app copies these values into records, which could not sync if they exceeded the limits. */
function truncateAnalysis({ callId, summary, items }: Analysis): Analysis {
  return {
    callId,
    summary: summary.slice(0, MAX_LENGTH.summary),
    items: items.slice(0, MAX_CALL_ITEM_COUNT).map((item) => ({
      ...item,
      title: item.title.slice(0, MAX_LENGTH.title),
      location: item.location?.slice(0, MAX_LENGTH.location),
      quote: item.quote.slice(0, MAX_LENGTH.quote),
    })),
  };
}
