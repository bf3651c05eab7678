import type { HttpBindings } from '@hono/node-server';
import type { OpenAPIHono } from '@hono/zod-openapi';

import type { Session } from '../services/sessions.js';

export interface AppEnvironment {
  Bindings: HttpBindings;
  Variables: {
    requestId: string;
    /** Set by `requireSession`. */
    session: Session;
  };
}

export type App = OpenAPIHono<AppEnvironment>;
