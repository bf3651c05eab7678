import { users } from '../../database/schema.js';
import type { Dependencies } from '../../dependencies.js';
import type { App } from '../../middleware/appEnvironment.js';
import { createOpenApiDocument } from '../openApi.js';
import { getHealthRoute, getOpenApiRoute } from '../routes/system.js';

export function registerSystemHandlers(app: App, { database }: Dependencies): void {
  app.openapi(getHealthRoute, async (context) => {
    // Names a table, so that an unmigrated database is not reported as healthy.
    await database.select({ id: users.id }).from(users).limit(0);
    return context.json({ status: 'ok' as const }, 200);
  });

  const document: { openapi: string } = createOpenApiDocument();
  app.openapi(getOpenApiRoute, (context) => context.json(document, 200));
}
