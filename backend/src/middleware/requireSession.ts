import { createMiddleware } from 'hono/factory';

import type { Dependencies } from '../dependencies.js';
import { authenticateToken } from '../services/sessions.js';
import type { AppEnvironment } from './appEnvironment.js';

export function requireSession(dependencies: Dependencies) {
  return createMiddleware<AppEnvironment>(async (context, next) => {
    const token = /^Bearer +(\S+)$/i.exec(context.req.header('Authorization') ?? '')?.[1] ?? '';
    context.set('session', await authenticateToken(dependencies, token));
    await next();
  });
}
