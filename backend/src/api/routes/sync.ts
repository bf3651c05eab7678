import { createRoute, z } from '@hono/zod-openapi';

import {
  callInputSchema,
  callSchema,
  contactInputSchema,
  contactSchema,
  eventInputSchema,
  eventSchema,
  taskInputSchema,
  taskSchema,
  tombstoneInputSchema,
} from '../schemas/records.js';
import { syncPageSchema, syncQuerySchema } from '../schemas/sync.js';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJson,
  describeJsonBody,
  idParams,
  JSON_BODY_ERRORS,
  SESSION_ERRORS,
} from './common.js';

export const getChangesRoute = createRoute({
  method: 'get',
  path: '/sync',
  operationId: 'getChanges',
  summary: 'Read the records that changed after a cursor',
  security: BEARER_SECURITY,
  request: { query: syncQuerySchema },
  responses: {
    200: describeJson(syncPageSchema, 'One page of changes, tombstones included.'),
    ...describeErrors(...SESSION_ERRORS, 'invalid_request'),
  },
});

function createPutRoute<Path extends string, Input extends z.ZodType, Output extends z.ZodType>(
  path: Path,
  operationId: string,
  inputSchema: Input,
  recordSchema: Output,
) {
  return createRoute({
    method: 'put',
    path,
    operationId,
    summary: 'Create, replace or delete a record; the last `updatedAt` wins',
    security: BEARER_SECURITY,
    request: {
      params: idParams,
      // The tombstone comes first, so that invalid content cannot block a deletion.
      body: describeJsonBody(z.union([tombstoneInputSchema, inputSchema])),
    },
    responses: {
      200: describeJson(recordSchema, 'The record that won.'),
      ...describeErrors(...SESSION_ERRORS, ...JSON_BODY_ERRORS),
    },
  });
}

export const putContactRoute = createPutRoute(
  '/contacts/{id}',
  'putContact',
  contactInputSchema,
  contactSchema,
);
export const putCallRoute = createPutRoute('/calls/{id}', 'putCall', callInputSchema, callSchema);
export const putEventRoute = createPutRoute(
  '/events/{id}',
  'putEvent',
  eventInputSchema,
  eventSchema,
);
export const putTaskRoute = createPutRoute('/tasks/{id}', 'putTask', taskInputSchema, taskSchema);
