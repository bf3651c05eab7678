import { addMilliseconds } from 'date-fns';
import { and, eq, gt, isNull } from 'drizzle-orm';

import type { Analysis } from '../../analysis/types.js';
import { runTransaction } from '../../database/connection.js';
import { analyses, records } from '../../database/schema.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, type ErrorCode } from '../../errors.js';
import { ANALYSIS_RETENTION_MS } from '../../limits.js';
import { getUserRow, selectUser } from '../accounts.js';
import { matchRecord } from '../records.js';
import type { AnalysisJob } from './analysisQueue.js';

/** A job whose instance crashes stops renewing its lease, and its row expires after this time. */
const LEASE_DURATION_MS = 30_000;

/** Only permanent failures are stored. After a transient one the phone must upload again. */
export type AnalysisOutcome =
  { status: 'done'; analysis: Analysis } | { status: 'failed'; errorCode: ErrorCode };

export type AnalysisState = AnalysisOutcome | { status: 'running' };

/** Replaces the call's earlier analysis, which also takes the lease from an earlier job. */
export function acquireLease({ database, cipher, getCurrentTime }: Dependencies, job: AnalysisJob) {
  const { userId, callId } = job;
  const row = {
    userId,
    callId,
    jobId: job.id,
    encryptedOutcome: null,
    expiresAt: addMilliseconds(getCurrentTime(), LEASE_DURATION_MS),
  };
  return runTransaction(database, async (transaction) => {
    // The lock keeps the account and the call from being deleted between the check and the insert.
    getUserRow(await selectUser(transaction, userId).for('share'));
    const callCount = await transaction.$count(
      records,
      and(matchRecord(cipher, { userId, kind: 'call', id: callId }), eq(records.deleted, false)),
    );
    if (callCount === 0) throw new ApiError('call_not_found');
    await transaction
      .insert(analyses)
      .values(row)
      .onConflictDoUpdate({ target: [analyses.userId, analyses.callId], set: row });
  });
}

/** Returns false if the account or the call was deleted, or a later upload took the lease. */
export async function renewLease({ database, getCurrentTime }: Dependencies, job: AnalysisJob) {
  const { rowCount } = await database
    .update(analyses)
    .set({ expiresAt: addMilliseconds(getCurrentTime(), LEASE_DURATION_MS) })
    .where(matchLease(job));
  return rowCount === 1;
}

export async function releaseLease({ database }: Dependencies, job: AnalysisJob): Promise<void> {
  await database.delete(analyses).where(matchLease(job));
}

/** Does nothing if `job` has lost its lease. */
export async function saveOutcome(
  { database, cipher, getCurrentTime }: Dependencies,
  job: AnalysisJob,
  outcome: AnalysisOutcome,
): Promise<void> {
  await database
    .update(analyses)
    .set({
      encryptedOutcome: cipher.encryptJson(outcome, formatRowKey(job.userId, job.callId)),
      expiresAt: addMilliseconds(getCurrentTime(), ANALYSIS_RETENTION_MS),
    })
    .where(matchLease(job));
}

export async function findAnalysisState(
  { database, cipher, getCurrentTime }: Dependencies,
  userId: string,
  callId: string,
): Promise<AnalysisState | undefined> {
  const [row] = await database
    .select()
    .from(analyses)
    .where(and(matchCall(userId, callId), gt(analyses.expiresAt, getCurrentTime())));
  if (!row) return undefined;
  if (!row.encryptedOutcome) return { status: 'running' };
  return cipher.decryptJson<AnalysisOutcome>(row.encryptedOutcome, formatRowKey(userId, callId));
}

function matchCall(userId: string, callId: string) {
  return and(eq(analyses.userId, userId), eq(analyses.callId, callId));
}

function matchLease({ id, userId, callId }: AnalysisJob) {
  return and(matchCall(userId, callId), eq(analyses.jobId, id), isNull(analyses.encryptedOutcome));
}

function formatRowKey(userId: string, callId: string): string {
  return `${userId}/analysis/${callId}`;
}
