import { z } from '@hono/zod-openapi';

import { API_ERRORS, type ErrorCode } from '../../errors.js';
import { idField } from '../schemas/fields.js';

const errorCodeSchema = z.enum(Object.keys(API_ERRORS)).openapi('ErrorCode');

const errorResponseSchema = z
  .object({
    error: z.object({ code: errorCodeSchema, message: z.string(), requestId: z.string() }),
  })
  .openapi('ErrorResponse');

export const idParams = z.object({ id: idField });

export const BEARER_SECURITY = [{ bearerAuth: [] }];

export function describeJson<Schema extends z.ZodType>(schema: Schema, description: string) {
  return { description, content: { 'application/json': { schema } } };
}

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { 'application/json': { schema } } };
}

/** Returns one OpenAPI response per HTTP status of `codes` and of the errors common to all routes. */
export function describeErrors(...codes: ErrorCode[]): object {
  const descriptions = new Map<number, string[]>();
  for (const code of [...codes, 'internal_error', 'service_unavailable'] as const) {
    const { status } = API_ERRORS[code];
    descriptions.set(status, [...(descriptions.get(status) ?? []), code]);
  }
  return Object.fromEntries(
    [...descriptions].map(([status, statusCodes]) => [
      status,
      describeJson(errorResponseSchema, statusCodes.join(', ')),
    ]),
  );
}

export const SESSION_ERRORS = ['session_expired', 'account_deleted'] as const;
export const JSON_BODY_ERRORS = ['invalid_request', 'body_too_large'] as const;
