import type { RecordInput, RecordKind, RecordsByKind } from '../api/schemas/records.js';
import type { Cipher } from './cipher.js';

export interface RecordKey<Kind extends RecordKind = RecordKind> {
  userId: string;
  kind: Kind;
  id: string;
}

interface EncryptedRecord {
  userId: string;
  keyHash: Buffer;
  updatedAtMs: number;
  deleted: boolean;
  encryptedContent: Buffer;
}

type Content<Kind extends RecordKind> = Omit<RecordsByKind[Kind], 'id' | 'updatedAt' | 'deleted'>;

const EPOCH = new Date(0).toISOString();

const BLANK_EVENT_AND_TASK_FIELDS = {
  contactId: null,
  sourceCallId: null,
  title: '',
  allDay: false,
  note: null,
  origin: 'manual',
} as const;

/** A tombstone stores no content. It is sent with these values, so that it has the record's shape. */
const BLANK_CONTENT: { [Kind in RecordKind]: Content<Kind> } = {
  contact: { phoneE164: '', displayName: null, lastCallAt: null },
  call: {
    contactId: null,
    direction: 'incoming',
    startedAt: EPOCH,
    durationSec: 0,
    timeZone: 'UTC',
    status: 'skipped',
    failReason: null,
    summary: null,
    summaryEdited: false,
    attempts: 0,
    items: [],
    createdAt: EPOCH,
  },
  event: {
    ...BLANK_EVENT_AND_TASK_FIELDS,
    startAt: EPOCH,
    endAt: null,
    location: null,
    reminderMin: null,
    status: 'cancelled',
    decidedAt: null,
  },
  task: { ...BLANK_EVENT_AND_TASK_FIELDS, dueAt: null, done: false, doneAt: null },
};

export function hashRecordKey(cipher: Cipher, { userId, kind, id }: RecordKey): Buffer {
  return cipher.hashText('record-key', `${userId}/${kind}/${id}`);
}

/** Returns the columns of `records`, except `version`. */
export function encryptRecord(cipher: Cipher, key: RecordKey, input: RecordInput<RecordKind>) {
  const { userId, kind, id } = key;
  const { updatedAt, deleted, ...fields } = input;
  const content: object & { contactId?: string | null } = deleted ? {} : fields;
  const contactId = kind === 'event' ? content.contactId : null;
  const keyHash = hashRecordKey(cipher, key);
  return {
    userId,
    kind,
    keyHash,
    updatedAtMs: Date.parse(updatedAt),
    deleted,
    encryptedContent: cipher.encryptJson({ id, ...content }, formatRowKey(userId, keyHash)),
    contentHash: cipher.hashText('content', JSON.stringify(content)),
    contactKeyHash: contactId
      ? hashRecordKey(cipher, { userId, kind: 'contact', id: contactId })
      : null,
  };
}

export function decryptRecord<Kind extends RecordKind>(
  cipher: Cipher,
  kind: Kind,
  { userId, keyHash, updatedAtMs, deleted, encryptedContent }: EncryptedRecord,
): RecordsByKind[Kind] {
  return {
    ...(deleted ? BLANK_CONTENT[kind] : {}),
    ...cipher.decryptJson<RecordsByKind[Kind]>(encryptedContent, formatRowKey(userId, keyHash)),
    updatedAt: new Date(updatedAtMs).toISOString(),
    deleted,
  };
}

function formatRowKey(userId: string, keyHash: Buffer): string {
  return `${userId}/record/${keyHash.toString('hex')}`;
}
