import { createRoute } from '@hono/zod-openapi';

import { accountInputSchema, userSchema } from '../schemas/account.js';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJson,
  describeJsonBody,
  JSON_BODY_ERRORS,
  SESSION_ERRORS,
} from './common.js';

export const updateAccountRoute = createRoute({
  method: 'put',
  path: '/account',
  operationId: 'updateAccount',
  summary: 'Change settings or the push token',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(accountInputSchema) },
  responses: {
    200: describeJson(userSchema, 'The user, with the latest value of each setting.'),
    ...describeErrors(...SESSION_ERRORS, ...JSON_BODY_ERRORS),
  },
});

export const deleteAccountRoute = createRoute({
  method: 'delete',
  path: '/account',
  operationId: 'deleteAccount',
  summary: 'Delete the account with all of its data and sessions',
  security: BEARER_SECURITY,
  responses: { 204: { description: 'Deleted.' }, ...describeErrors(...SESSION_ERRORS) },
});
