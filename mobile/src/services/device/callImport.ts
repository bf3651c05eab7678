import {
  decideAfterScan,
  decideWithoutRecording,
  type IntakeDecision,
  PENDING_STATE,
} from '../../domain/callIntake';
import { deriveContactId } from '../../domain/ids';
import type { Call, Contact } from '../../domain/records';
import type { Telephony } from '../../platform';
import type { ServiceContext } from '../context';
import { type IntakeProgress, loadIntakeProgress, saveIntakeProgress } from './intakeProgress';
import { canReadRecordings, type LoggedCall, type RecordingScanner } from './recordingScan';
import { REPEATED_SKIP_COUNT } from './setupService';

interface DecidedCall {
  call: LoggedCall;
  decision: IntakeDecision;
  /** Set when a scan ended the wait for the call's file. */
  hasRecording?: boolean;
}

function isUndecided(stored: Call | undefined): boolean {
  return !stored || (stored.status === 'pending' && !stored.deleted);
}

function isAfterSignIn({ startedAtMs, rowId }: LoggedCall, progress: IntakeProgress): boolean {
  return startedAtMs >= progress.signedInAtMs && !progress.earlierRowIds.includes(rowId);
}

function advanceProgress(
  progress: IntakeProgress,
  decidedCalls: DecidedCall[],
  scannedAtMs: number,
): IntakeProgress {
  const oldestPending = decidedCalls.find(({ decision }) => decision.status === 'pending');
  const finishedScans = decidedCalls.flatMap(({ call, hasRecording }) =>
    hasRecording === undefined
      ? []
      : { startedAtMs: call.startedAtMs, endedAtMs: call.latestEndMs, hasRecording },
  );
  return {
    ...progress,
    importedUntilMs: oldestPending?.call.startedAtMs ?? scannedAtMs,
    recentScans: [...progress.recentScans, ...finishedScans]
      .sort((first, second) => first.startedAtMs - second.startedAtMs)
      .slice(-REPEATED_SKIP_COUNT),
  };
}

export function createCallImporter(
  context: ServiceContext,
  telephony: Telephony,
  scanner: RecordingScanner,
) {
  const { platform, repositories, write } = context;

  function createCall(call: LoggedCall): Call {
    const now = platform.clock.now().toISOString();
    return {
      id: call.id,
      contactId: call.phoneE164 === null ? null : deriveContactId(call.phoneE164),
      direction: call.type === 'incoming' ? 'incoming' : 'outgoing',
      startedAt: new Date(call.startedAtMs).toISOString(),
      durationSec: call.durationSec,
      timeZone: platform.clock.getTimeZone(),
      ...PENDING_STATE,
      summary: null,
      summaryEdited: false,
      attempts: 0,
      items: [],
      createdAt: now,
      updatedAt: now,
      deleted: false,
    };
  }

  /** `calls` are in time order. A name that a contact already has may be the user's, and stays. */
  async function buildContacts(calls: LoggedCall[]): Promise<Contact[]> {
    const contacts = new Map<string, Contact>();
    for (const { phoneE164, cachedName, startedAtMs } of calls) {
      if (phoneE164 === null) continue;
      const id = deriveContactId(phoneE164);
      const known = contacts.get(id) ?? (await repositories.contacts.getById(id));
      const startedAt = new Date(startedAtMs).toISOString();
      const previousCallAt = known?.lastCallAt ?? startedAt;
      contacts.set(id, {
        id,
        phoneE164,
        displayName: known?.displayName ?? (cachedName?.trim() || null),
        lastCallAt: previousCallAt > startedAt ? previousCallAt : startedAt,
        updatedAt: known?.updatedAt ?? startedAt,
        deleted: false,
      });
    }
    return [...contacts.values()];
  }

  function saveDecisions(decidedCalls: DecidedCall[]): Promise<void> {
    return write(
      async () => {
        // The user may have deleted a call during the scan.
        const current = await repositories.calls.listByIds(decidedCalls.map(({ call }) => call.id));
        const changes = decidedCalls
          .map((decided) => ({
            ...decided,
            stored: current.find(({ id }) => id === decided.call.id),
          }))
          .filter(({ stored }) => isUndecided(stored))
          .filter(({ stored, decision }) => stored?.status !== decision.status);
        return {
          contacts: await buildContacts(changes.map(({ call }) => call)),
          calls: changes.map(({ call, stored, decision: { rescanAtMs, ...state } }) => ({
            ...(stored ?? createCall(call)),
            ...state,
          })),
        };
      },
      { isBookkeeping: true },
    );
  }

  /** A sign-in time in the future means that the clock was set back, and would hide new calls. */
  async function correctSignInTime(
    progress: IntakeProgress,
    nowMs: number,
  ): Promise<IntakeProgress> {
    if (progress.signedInAtMs <= nowMs) return progress;
    const earlierRowIds = (await telephony.callLog.listEntriesSince(nowMs))
      .filter(({ startedAtMs }) => startedAtMs < progress.signedInAtMs)
      .map(({ rowId }) => rowId);
    return {
      ...progress,
      signedInAtMs: nowMs,
      earlierRowIds: [...progress.earlierRowIds, ...earlierRowIds],
      importedUntilMs: nowMs,
    };
  }

  async function decideCalls(progress: IntakeProgress, scannedAtMs: number) {
    // An active call has no log row yet, so another call could take its growing file. The hang-up
    // starts the next import.
    const canScan = (await canReadRecordings(context)) && !(await telephony.callLog.isCallActive());
    const loggedCalls = await scanner.listLoggedCalls(progress.importedUntilMs);
    const undecidedCalls = loggedCalls.filter(
      (call) => isAfterSignIn(call, progress) && call.durationSec > 0 && isUndecided(call.stored),
    );
    const needsScan = undecidedCalls.some((call) => decideWithoutRecording(call) === null);
    const matches = canScan && needsScan ? await scanner.matchFiles(loggedCalls) : null;

    return undecidedCalls.map((call): DecidedCall => {
      const earlyDecision = decideWithoutRecording(call);
      if (earlyDecision || !matches) return { call, decision: earlyDecision ?? PENDING_STATE };
      const match = matches.get(call.id);
      const decision = decideAfterScan(call, match, scannedAtMs);
      if (decision.status === 'pending') return { call, decision };
      return { call, decision, hasRecording: (match?.file.sizeBytes ?? 0) > 0 };
    });
  }

  /** Stores the answered calls in the log, and queues each one whose recording is complete. */
  return async function importCalls(): Promise<void> {
    const storedProgress = await loadIntakeProgress(platform.keyValueStore);
    if (!storedProgress || !(await platform.permissions.isGranted('phone'))) return;

    const scannedAtMs = platform.clock.now().getTime();
    const progress = await correctSignInTime(storedProgress, scannedAtMs);
    const decidedCalls = await decideCalls(progress, scannedAtMs);
    if (decidedCalls.length > 0) await saveDecisions(decidedCalls);
    await saveIntakeProgress(
      platform.keyValueStore,
      advanceProgress(progress, decidedCalls, scannedAtMs),
    );
    for (const { decision } of decidedCalls) {
      if (decision.rescanAtMs === undefined) continue;
      await telephony.backgroundScheduler.scheduleRun(decision.rescanAtMs, {
        requiresNetwork: false,
      });
    }
  };
}
