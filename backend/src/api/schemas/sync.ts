import { z } from '@hono/zod-openapi';

import { userSchema } from './account.js';
import { callSchema, contactSchema, eventSchema, taskSchema } from './records.js';

export const syncQuerySchema = z.object({
  since: z.coerce
    .number('must be the cursor of an earlier page')
    .int()
    .min(0)
    .default(0)
    .openapi({ type: 'integer', minimum: 0, description: 'The `cursor` of the previous page.' }),
});

export const syncPageSchema = z
  .object({
    cursor: z.int(),
    hasMore: z.boolean(),
    user: userSchema,
    contacts: z.array(contactSchema),
    calls: z.array(callSchema),
    events: z.array(eventSchema),
    tasks: z.array(taskSchema),
  })
  .openapi('SyncPage');

export type SyncPage = z.infer<typeof syncPageSchema>;
