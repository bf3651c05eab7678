import { OpenAPIHono } from '@hono/zod-openapi';

import { registerAccountHandlers } from './api/handlers/account.js';
import { registerAnalysisHandlers } from './api/handlers/analysis.js';
import { registerAuthHandlers } from './api/handlers/auth.js';
import { registerSyncHandlers } from './api/handlers/sync.js';
import { registerSystemHandlers } from './api/handlers/system.js';
import { ROUTES } from './api/openApi.js';
import type { Dependencies } from './dependencies.js';
import { ApiError } from './errors.js';
import type { App, AppEnvironment } from './middleware/appEnvironment.js';
import { convertValidationError, createErrorHandler } from './middleware/errorHandler.js';
import { limitJsonBody } from './middleware/limitJsonBody.js';
import { logRequests } from './middleware/logRequests.js';
import { requireSession } from './middleware/requireSession.js';

export function createApp(dependencies: Dependencies): App {
  const app = new OpenAPIHono<AppEnvironment>({
    defaultHook: (result) => {
      if (!result.success) throw convertValidationError(result.error);
    },
  });
  const handleError = createErrorHandler(dependencies.logger);
  app.onError(handleError);
  app.notFound((context) => handleError(new ApiError('not_found'), context));

  app.use(logRequests(dependencies.logger));
  app.use((context, next) => {
    context.header('Cache-Control', 'no-store');
    context.header('X-Content-Type-Options', 'nosniff');
    return next();
  });

  // The route definitions select the middleware, so it cannot disagree with the OpenAPI document.
  for (const route of ROUTES) {
    const path = route.getRoutingPath();
    if (route.security) app.on(route.method, path, requireSession(dependencies));
    if (route.request?.body?.content['application/json']) app.on(route.method, path, limitJsonBody);
  }

  registerAuthHandlers(app, dependencies);
  registerAccountHandlers(app, dependencies);
  registerSyncHandlers(app, dependencies);
  registerAnalysisHandlers(app, dependencies);
  registerSystemHandlers(app, dependencies);
  return app;
}
