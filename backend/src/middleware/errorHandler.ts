import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import type { core, ZodError } from 'zod';

import { convertDatabaseError } from '../database/connection.js';
import { ApiError } from '../errors.js';
import type { AppEnvironment } from './appEnvironment.js';

export function createErrorHandler(logger: Logger): ErrorHandler<AppEnvironment> {
  return (error, context) => {
    const { code, message, status, retryAfterSec } = convertError(error);
    const requestId = context.get('requestId');
    if (status >= 500) logger.error({ requestId, error }, 'Request failed');
    if (status === 401) context.header('WWW-Authenticate', 'Bearer');
    if (retryAfterSec !== undefined) context.header('Retry-After', String(retryAfterSec));
    return context.json({ error: { code, message, requestId } }, status);
  };
}

/** Returns an error that names the first invalid field. */
export function convertValidationError(error: ZodError): ApiError {
  const issue = findFirstIssue(error.issues);
  const fieldName = issue?.path.join('.') || 'request body';
  const problem = issue?.message.startsWith('must') ? issue.message : 'is missing or not valid';
  return new ApiError('invalid_request', { message: `The ${fieldName} ${problem}.` });
}

function findFirstIssue([issue]: core.$ZodIssue[]): core.$ZodIssue | undefined {
  // The only union is "tombstone or record", and the record's issues are the useful ones.
  return issue?.code === 'invalid_union' ? findFirstIssue(issue.errors.at(-1) ?? []) : issue;
}

function convertError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // Hono throws these for malformed JSON and for other content types.
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('invalid_request', { message: 'The request body must be valid JSON.' });
  }
  return convertDatabaseError(error) ?? new ApiError('internal_error');
}
