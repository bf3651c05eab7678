import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';

import * as accountRoutes from './routes/account.js';
import * as analysisRoutes from './routes/analysis.js';
import * as authRoutes from './routes/auth.js';
import * as syncRoutes from './routes/sync.js';
import * as systemRoutes from './routes/system.js';

type Route = RouteConfig & { getRoutingPath(): string };

export const ROUTES = [authRoutes, accountRoutes, syncRoutes, analysisRoutes, systemRoutes]
  .flatMap((routes) => Object.values<Route>(routes))
  // Module runners disagree on the order of exports, and the document is compared with a file.
  .sort((first, second) => (first.path + first.method < second.path + second.method ? -1 : 1));

/** Builds the document from the route definitions alone, so it needs no database. */
export function createOpenApiDocument() {
  const app = new OpenAPIHono();
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
  });
  ROUTES.forEach((route) => app.openAPIRegistry.registerPath(route));
  return app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Ringnote API', version: '0.1.0' },
  });
}
