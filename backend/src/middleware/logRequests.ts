import { randomUUID } from 'node:crypto';

import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

import type { AppEnvironment } from './appEnvironment.js';

/** Assigns the request ID. Logs the route pattern, because a contact's ID derives from its number. */
export function logRequests(logger: Logger) {
  return createMiddleware<AppEnvironment>(async (context, next) => {
    const startedAtMs = performance.now();
    const requestId = randomUUID();
    context.set('requestId', requestId);
    context.header('X-Request-Id', requestId);
    await next();
    logger.info(
      {
        requestId,
        method: context.req.method,
        route: routePath(context, -1),
        status: context.res.status,
        durationMs: Math.round(performance.now() - startedAtMs),
      },
      'Request ended',
    );
  });
}
