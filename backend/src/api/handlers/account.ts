import type { Dependencies } from '../../dependencies.js';
import type { App } from '../../middleware/appEnvironment.js';
import { deleteAccount, updateAccount } from '../../services/accounts.js';
import { deleteAccountRoute, updateAccountRoute } from '../routes/account.js';

export function registerAccountHandlers(app: App, dependencies: Dependencies): void {
  app.openapi(updateAccountRoute, async (context) => {
    const { userId } = context.var.session;
    return context.json(await updateAccount(dependencies, userId, context.req.valid('json')), 200);
  });

  app.openapi(deleteAccountRoute, async (context) => {
    await deleteAccount(dependencies, context.var.session.userId);
    return context.body(null, 204);
  });
}
