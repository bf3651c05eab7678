import type { RecordInput, RecordKind, RecordsByKind } from '../api/schemas/records.js';
import type { Cipher } from './cipher.js';

export interface RecordKey<Kind extends RecordKind = RecordKind> {
  userId: string;
  kind: Kind;
  id: string;
}

interface EncryptedRecord {
  updatedAtMs: number;
  encryptedContent: Buffer | null;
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

/** Returns the columns of `records`, except `version`. */
export function encryptRecord<Kind extends RecordKind>(
  cipher: Cipher,
  key: RecordKey<Kind>,
  input: RecordInput<Kind>,
) {
  const { updatedAt, deleted, ...fields }: RecordInput<RecordKind> = input;
  const content: { contactId?: string | null } | null = deleted ? null : fields;
  return {
    ...key,
    updatedAtMs: Date.parse(updatedAt),
    deleted,
    encryptedContent: content && cipher.encryptJson(content, formatRowKey(key)),
    contentHash: cipher.hashText('content', JSON.stringify(content)),
    contactId: content?.contactId ?? null,
  };
}

export function decryptRecord<Kind extends RecordKind>(
  cipher: Cipher,
  key: RecordKey<Kind>,
  { updatedAtMs, encryptedContent }: EncryptedRecord,
): RecordsByKind[Kind] {
  const content = encryptedContent
    ? cipher.decryptJson<Content<Kind>>(encryptedContent, formatRowKey(key))
    : BLANK_CONTENT[key.kind];
  return {
    id: key.id,
    updatedAt: new Date(updatedAtMs).toISOString(),
    deleted: encryptedContent === null,
    ...content,
  } as RecordsByKind[Kind];
}

function formatRowKey({ userId, kind, id }: RecordKey): string {
  return `${userId}/${kind}/${id}`;
}
