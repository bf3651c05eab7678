import type { Dependencies } from '../../dependencies.js';
import type { App } from '../../middleware/appEnvironment.js';
import { getClientAddress } from '../../middleware/clientAddress.js';
import { revokeSession } from '../../services/sessions.js';
import { sendSignInCode, signInWithCode } from '../../services/signIn.js';
import { requestCodeRoute, signOutRoute, verifyCodeRoute } from '../routes/auth.js';

export function registerAuthHandlers(app: App, dependencies: Dependencies): void {
  app.openapi(requestCodeRoute, async (context) => {
    const clientAddress = getClientAddress(context.env.incoming, dependencies.trustedProxies);
    await sendSignInCode(dependencies, context.req.valid('json').email, clientAddress);
    return context.body(null, 204);
  });

  app.openapi(verifyCodeRoute, async (context) => {
    const clientAddress = getClientAddress(context.env.incoming, dependencies.trustedProxies);
    const signIn = await signInWithCode(dependencies, context.req.valid('json'), clientAddress);
    return context.json(signIn, 200);
  });

  app.openapi(signOutRoute, async (context) => {
    await revokeSession(dependencies, context.var.session);
    return context.body(null, 204);
  });
}
