import { z } from '@hono/zod-openapi';

import { idField } from './fields.js';
import { itemKindField } from './records.js';

const localTimeField = z.iso.datetime({ offset: true }).optional();

const analysisItemSchema = z
  .object({
    kind: itemKindField,
    title: z.string(),
    startAt: localTimeField,
    endAt: localTimeField,
    location: z.string().optional(),
    dueAt: localTimeField,
    allDay: z.boolean().optional(),
    refersToExisting: z.boolean().optional(),
    existingEventId: z.string().optional(),
    needsConfirmation: z.boolean().optional(),
    quote: z.string(),
  })
  .openapi('AnalysisItem', { description: "Times have the UTC offset of the call's time zone." });

export const analysisSchema = z
  .object({ callId: idField, summary: z.string(), items: z.array(analysisItemSchema) })
  .openapi('Analysis');

export const pendingAnalysisSchema = z
  .object({ status: z.literal('analyzing') })
  .openapi('PendingAnalysis');
