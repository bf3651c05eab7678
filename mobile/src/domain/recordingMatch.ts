import type { CallLogEntry, RecordingFile } from '../platform';
import { isPhoneCallRecording, parseRecordingFileName } from './recordingFileName';

/** A file's modified time must be within this distance of its call's end. */
export const MATCH_WINDOW_MS = 2 * 60_000;
const MAX_RINGING_MS = 90_000;
/** The log rounds a call's duration to seconds. */
const DURATION_ROUNDING_MS = 1000;

export interface FinishedCall extends CallLogEntry {
  id: string;
  /** The bounds of the call's end, which are equal when the hang-up time is known. */
  earliestEndMs: number;
  latestEndMs: number;
  isExcluded: boolean;
}

export interface RecordingMatch {
  file: RecordingFile;
  /** The file could belong to a call with an excluded number, so it must not be uploaded. */
  mayBeExcluded: boolean;
}

interface Candidate {
  call: FinishedCall;
  file: RecordingFile;
  hasNumber: boolean;
  hasName: boolean;
  distanceMs: number;
}

/** The log's start plus duration omits the ringing time, so it precedes the real end. */
export function estimateCallEnd(
  entry: CallLogEntry,
  hangUpTimesMs: number[],
): Pick<FinishedCall, 'earliestEndMs' | 'latestEndMs'> {
  const earliestEndMs = entry.startedAtMs + entry.durationSec * 1000;
  const latestEndMs = earliestEndMs + MAX_RINGING_MS;
  const hangUpMs = Math.min(
    ...hangUpTimesMs.filter((timeMs) => timeMs >= earliestEndMs - DURATION_ROUNDING_MS),
  );
  return hangUpMs <= latestEndMs
    ? { earliestEndMs: hangUpMs, latestEndMs: hangUpMs }
    : { earliestEndMs, latestEndMs };
}

/** Dialers and the call log differ in their international and trunk prefixes. */
function isSameNumber(first: string, second: string): boolean {
  const [shorter = '', longer = ''] = [first, second]
    .map((number) => number.replace(/\D/g, '').replace(/^0+/, ''))
    .sort((a, b) => a.length - b.length);
  return shorter.length >= 6 ? longer.endsWith(shorter) : shorter === longer;
}

/** Drops the ASCII punctuation that dialers replace in file names. Words stay space-delimited. */
function normalizeName(name: string): string {
  const words = name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^a-z0-9\u0080-\uffff]+/g, ' ');
  return ` ${words.trim()} `;
}

function createCandidate(call: FinishedCall, file: RecordingFile): Candidate | null {
  const { modifiedAtMs } = file;
  const distanceMs = Math.max(
    call.earliestEndMs - modifiedAtMs,
    modifiedAtMs - call.latestEndMs,
    0,
  );
  if (distanceMs > MATCH_WINDOW_MS || modifiedAtMs < call.startedAtMs) return null;

  const name = call.cachedName ?? '';
  const hasName = name !== '' && normalizeName(file.name).includes(normalizeName(name));
  // A name such as "Order 5512345" holds digits that are not the caller's number.
  const { phoneNumber } = parseRecordingFileName(hasName ? file.name.replace(name, '') : file.name);
  if (phoneNumber !== null && !isSameNumber(phoneNumber, call.number)) return null;

  return { call, file, hasNumber: phoneNumber !== null, hasName, distanceMs };
}

function compareByEvidence(first: Candidate, second: Candidate): number {
  return (
    Number(second.hasNumber) - Number(first.hasNumber) ||
    Number(second.hasName) - Number(first.hasName) ||
    first.distanceMs - second.distanceMs ||
    second.call.startedAtMs - first.call.startedAtMs ||
    second.file.sizeBytes - first.file.sizeBytes
  );
}

/** Only the name of another caller rules out an excluded call: time alone never does. */
function isRuledOutBy(excluded: Candidate, chosen: Candidate): boolean {
  return Boolean(excluded.call.cachedName) && !excluded.hasName && chosen.hasName;
}

/**
 * Assigns files to calls one-to-one, and returns the matches by call ID. `calls` must include
 * short, withheld and excluded calls, so that no other call takes their files.
 */
export function matchRecordings(
  calls: FinishedCall[],
  files: RecordingFile[],
): Map<string, RecordingMatch> {
  const candidates = files
    .filter((file) => isPhoneCallRecording(file.name))
    .flatMap((file) => calls.flatMap((call) => createCandidate(call, file) ?? []))
    .sort(compareByEvidence);
  const excludedCandidates = candidates.filter(({ call }) => call.isExcluded);

  const matches = new Map<string, RecordingMatch>();
  const assignedFiles = new Set<RecordingFile>();
  for (const candidate of candidates) {
    const { call, file } = candidate;
    if (matches.has(call.id) || assignedFiles.has(file)) continue;
    const mayBeExcluded = excludedCandidates.some(
      (excluded) => excluded.file === file && !isRuledOutBy(excluded, candidate),
    );
    matches.set(call.id, { file, mayBeExcluded });
    assignedFiles.add(file);
  }
  return matches;
}
