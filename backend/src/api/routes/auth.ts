import { createRoute } from '@hono/zod-openapi';

import { codeRequestSchema, signInSchema, verifyRequestSchema } from '../schemas/account.js';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJson,
  describeJsonBody,
  JSON_BODY_ERRORS,
  SESSION_ERRORS,
} from './common.js';

export const requestCodeRoute = createRoute({
  method: 'post',
  path: '/auth/code',
  operationId: 'requestCode',
  summary: 'Send a sign-in code by email',
  request: { body: describeJsonBody(codeRequestSchema) },
  responses: {
    204: { description: 'Sent. The response is the same for new and known addresses.' },
    ...describeErrors(...JSON_BODY_ERRORS, 'rate_limited', 'mail_unavailable'),
  },
});

export const verifyCodeRoute = createRoute({
  method: 'post',
  path: '/auth/verify',
  operationId: 'verifyCode',
  summary: 'Exchange a sign-in code for a session token',
  request: { body: describeJsonBody(verifyRequestSchema) },
  responses: {
    200: describeJson(signInSchema, 'Signed in. The first sign-in creates the account.'),
    ...describeErrors(
      ...JSON_BODY_ERRORS,
      'wrong_code',
      'code_expired',
      'too_many_guesses',
      'rate_limited',
    ),
  },
});

export const signOutRoute = createRoute({
  method: 'post',
  path: '/auth/sign-out',
  operationId: 'signOut',
  summary: 'Revoke this token',
  security: BEARER_SECURITY,
  responses: { 204: { description: 'Revoked.' }, ...describeErrors(...SESSION_ERRORS) },
});
