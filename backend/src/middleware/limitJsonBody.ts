import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';

import { ApiError } from '../errors.js';
import { MAX_JSON_BYTES } from '../limits.js';

function rejectBody(): never {
  throw new ApiError('body_too_large');
}

const limitChunkedBody = bodyLimit({ maxSize: MAX_JSON_BYTES, onError: rejectBody });

/** Uses `bodyLimit` only without a Content-Length, because it wraps the body in a slow web stream. */
export const limitJsonBody = createMiddleware((context, next) => {
  const contentLength = context.req.header('Content-Length');
  if (contentLength === undefined) return limitChunkedBody(context, next);
  return Number(contentLength) > MAX_JSON_BYTES ? rejectBody() : next();
});
