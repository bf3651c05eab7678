import type { Context } from 'hono';
import { compress } from 'hono/compress';

import type { Dependencies } from '../../dependencies.js';
import type { App, AppEnvironment } from '../../middleware/appEnvironment.js';
import { saveRecord } from '../../services/records.js';
import { getChanges } from '../../services/sync.js';
import {
  getChangesRoute,
  putCallRoute,
  putContactRoute,
  putEventRoute,
  putTaskRoute,
} from '../routes/sync.js';
import type { RecordInput, RecordKind } from '../schemas/records.js';

type PutContext<Kind extends RecordKind> = Context<
  AppEnvironment,
  string,
  { out: { param: { id: string }; json: RecordInput<Kind> } }
>;

export function registerSyncHandlers(app: App, dependencies: Dependencies): void {
  app.use(getChangesRoute.path, compress());
  app.openapi(getChangesRoute, async (context) => {
    const { since } = context.req.valid('query');
    return context.json(await getChanges(dependencies, context.var.session.userId, since), 200);
  });

  function createPutHandler<Kind extends RecordKind>(kind: Kind) {
    return async (context: PutContext<Kind>) => {
      const key = { userId: context.var.session.userId, kind, id: context.req.valid('param').id };
      return context.json(await saveRecord(dependencies, key, context.req.valid('json')), 200);
    };
  }

  app.openapi(putContactRoute, createPutHandler('contact'));
  app.openapi(putCallRoute, createPutHandler('call'));
  app.openapi(putEventRoute, createPutHandler('event'));
  app.openapi(putTaskRoute, createPutHandler('task'));
}
