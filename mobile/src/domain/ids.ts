import { v4 as createRandomUuid, v5 as createNameBasedUuid } from 'uuid';

/** Changing this value changes every derived ID, which duplicates contacts and calls. */
const ID_NAMESPACE = '6f1b7c0e-5a43-4d0b-9c55-3e8a2d7b41f6';

export function createId(): string {
  return createRandomUuid();
}

/** Returns the same UUID for the same `parts` on every device. */
export function deriveId(...parts: (string | number)[]): string {
  return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}

export function deriveContactId(phoneE164: string): string {
  return deriveId('contact', phoneE164);
}

/** `rowId` alone is not unique: every phone numbers its call log from 1. */
export function deriveCallId(entry: { rowId: string; startedAtMs: number }): string {
  return deriveId('call', entry.rowId, entry.startedAtMs);
}
