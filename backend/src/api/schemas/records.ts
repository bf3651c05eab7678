import { z } from '@hono/zod-openapi';

import { MAX_CALL_ITEM_COUNT, MAX_LENGTH } from '../../limits.js';
import {
  createRequiredTextField,
  createTextField,
  defaultToNull,
  idField,
  instantField,
  reminderField,
  timeZoneField,
} from './fields.js';

// In a request, a field with a default is optional. A response has every field.

const syncFields = { updatedAt: instantField, deleted: z.boolean().default(false) };
const allDayField = z.boolean().default(false);
const locationField = defaultToNull(createTextField(MAX_LENGTH.location));
const noteField = defaultToNull(createTextField(MAX_LENGTH.note));

export const tombstoneInputSchema = z
  .object({ updatedAt: instantField, deleted: z.literal(true) })
  .openapi('TombstoneInput', { description: 'Deletes a record. Any other field is ignored.' });

export const contactInputSchema = z
  .object({
    ...syncFields,
    phoneE164: createRequiredTextField(MAX_LENGTH.phoneNumber),
    displayName: defaultToNull(createTextField(MAX_LENGTH.name)),
    lastCallAt: defaultToNull(instantField),
  })
  .openapi('ContactInput');

export const itemKindField = z.enum(['event', 'task', 'event_update', 'event_cancel']);

const callItemSchema = z
  .object({
    id: createRequiredTextField(MAX_LENGTH.name),
    callId: idField,
    kind: itemKindField,
    rawText: createTextField(MAX_LENGTH.quote),
    outcome: z.enum(['added', 'updated', 'duplicate', 'rejected', 'suggested']),
    rejectReason: defaultToNull(
      z.enum(['past', 'outdated', 'no_target', 'deleted', 'dismissed', 'undone']),
    ),
    targetId: defaultToNull(idField),
    title: createTextField(MAX_LENGTH.title).default(''),
    startAt: defaultToNull(instantField),
    endAt: defaultToNull(instantField),
    dueAt: defaultToNull(instantField),
    allDay: allDayField,
    location: locationField,
    previous: defaultToNull(
      z.object({
        startAt: instantField,
        endAt: defaultToNull(instantField),
        allDay: allDayField,
        location: locationField,
        note: noteField,
      }),
    ),
  })
  .openapi('CallItem');

export const callInputSchema = z
  .object({
    ...syncFields,
    contactId: defaultToNull(idField),
    direction: z.enum(['incoming', 'outgoing']),
    startedAt: instantField,
    durationSec: z.int().min(0),
    timeZone: timeZoneField,
    status: z.enum(['pending', 'uploading', 'analyzing', 'done', 'failed', 'skipped']),
    failReason: defaultToNull(createTextField(MAX_LENGTH.failReason)),
    summary: defaultToNull(createTextField(MAX_LENGTH.summary)),
    summaryEdited: z.boolean().default(false),
    attempts: z.int().min(0).default(0),
    items: z.array(callItemSchema).max(MAX_CALL_ITEM_COUNT).default([]),
    createdAt: instantField,
  })
  .openapi('CallInput');

const eventAndTaskFields = {
  ...syncFields,
  contactId: defaultToNull(idField),
  sourceCallId: defaultToNull(idField),
  title: createRequiredTextField(MAX_LENGTH.title),
  allDay: allDayField,
  note: noteField,
  origin: z.enum(['extracted', 'manual']),
};

export const eventInputSchema = z
  .object({
    ...eventAndTaskFields,
    startAt: instantField,
    endAt: defaultToNull(instantField),
    location: locationField,
    reminderMin: defaultToNull(reminderField),
    status: z.enum(['scheduled', 'cancelled', 'past']),
    decidedAt: defaultToNull(instantField),
  })
  .refine((event) => event.endAt === null || event.endAt >= event.startAt, {
    path: ['endAt'],
    error: 'must not be before the start',
  })
  .openapi('EventInput');

export const taskInputSchema = z
  .object({
    ...eventAndTaskFields,
    dueAt: defaultToNull(instantField),
    done: z.boolean(),
    doneAt: defaultToNull(instantField),
  })
  .openapi('TaskInput');

export const contactSchema = z
  .object({ id: idField, ...contactInputSchema.shape, phoneE164: z.string() })
  .openapi('Contact');
export const callSchema = z.object({ id: idField, ...callInputSchema.shape }).openapi('Call');
export const eventSchema = z
  .object({ id: idField, ...eventInputSchema.shape, title: z.string() })
  .openapi('Event');
export const taskSchema = z
  .object({ id: idField, ...taskInputSchema.shape, title: z.string() })
  .openapi('Task');

export interface RecordsByKind {
  contact: z.infer<typeof contactSchema>;
  call: z.infer<typeof callSchema>;
  event: z.infer<typeof eventSchema>;
  task: z.infer<typeof taskSchema>;
}

export type RecordKind = keyof RecordsByKind;
export type RecordInput<Kind extends RecordKind> =
  z.infer<typeof tombstoneInputSchema> | Omit<RecordsByKind[Kind], 'id'>;
