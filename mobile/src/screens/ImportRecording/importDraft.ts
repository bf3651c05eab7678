import { subSeconds } from 'date-fns';
import type { FieldErrors } from '../../components/editor/useEditor';
import { isTooLong, TOO_LONG_MESSAGE } from '../../domain/recordingLimits';
import type { Instant } from '../../domain/records';
import type { RecordingImport } from '../../services/types';

export type PickedFile = RecordingImport['file'];

export interface ImportDraft extends Omit<RecordingImport, 'file'> {
  file: PickedFile | null;
}

export function createImportDraft(now: Date): ImportDraft {
  return { file: null, contactId: null, direction: 'incoming', startedAt: now.toISOString() };
}

/**
 * A dialer last writes a recording when its call ends. Returns null when the file's provider
 * reports no modification time, or one in the future.
 */
export function estimateCallStart(file: PickedFile, now: Date): Instant | null {
  if (file.modifiedAtMs <= 0 || file.modifiedAtMs > now.getTime()) return null;
  return subSeconds(file.modifiedAtMs, file.durationSec ?? 0).toISOString();
}

function validateFile(file: PickedFile | null): string | null {
  if (file === null) return 'Choose a recording.';
  return isTooLong(file) ? TOO_LONG_MESSAGE : null;
}

export function validateImportDraft(draft: ImportDraft, now: Date): FieldErrors<ImportDraft> {
  const errors: FieldErrors<ImportDraft> = {};
  const fileError = validateFile(draft.file);
  if (fileError) errors.file = fileError;
  if (new Date(draft.startedAt) > now) errors.startedAt = 'The call cannot be in the future.';
  return errors;
}
