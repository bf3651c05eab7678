import { randomUUID } from 'node:crypto';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { ApiError } from '../../backend/src/errors';
import { startHttpServer } from '../stack/httpServer';
import { createAccounts } from './accounts';
import { createAnalyses } from './analyses';
import { listRecords, type Collection, type Schemas, type StubEnv } from './context';
import { createFaults } from './faults';
import { createRecordRoutes } from './records';

export interface StubServerOptions {
  /** Defaults to a free port. */
  port?: number;
  /** The server's clock, to which a future `updatedAt` is clamped. */
  getNow?(): Date;
  syncPageSize?: number;
  onCode?(email: string, code: string): void;
}

export type StubServer = Awaited<ReturnType<typeof startStubServer>>;

/** Starts an in-memory implementation of backend/openapi.json on the loopback interface. */
export async function startStubServer(options: StubServerOptions = {}) {
  const { port = 0, getNow = () => new Date(), syncPageSize = 2000, onCode } = options;
  const { applyFaults, ...faultControls } = createFaults();
  const { routes: analysisRoutes, ...analysisControls } = createAnalyses();
  const accounts = createAccounts({ getNow, onCode });

  const app = new Hono<StubEnv>()
    .use(async (context, next) => {
      context.header('Cache-Control', 'no-store');
      context.header('Date', getNow().toUTCString());
      await next();
    })
    .get('/health', (context) => context.json({ status: 'ok' }))
    .use(applyFaults)
    .route('/', accounts.routes)
    .use(accounts.authenticate)
    .route('/', createRecordRoutes({ getNow, syncPageSize }))
    .route('/', analysisRoutes)
    .all('*', () => {
      throw new ApiError('not_found');
    })
    .onError((cause, context) => {
      const { code, message, status, retryAfterSec } =
        cause instanceof ApiError
          ? cause
          : new ApiError('internal_error', { message: cause.message });
      if (retryAfterSec) context.header('Retry-After', String(retryAfterSec));
      const error = { code, message, requestId: randomUUID() };
      return context.json({ error } satisfies Schemas['ErrorResponse'], status);
    });

  const listener = getRequestListener(app.fetch, { overrideGlobalObjects: false });

  return {
    ...(await startHttpServer(listener, port)),
    ...faultControls,
    ...analysisControls,
    getCode: accounts.getCode,
    expireSessions: accounts.expireSessions,
    getUser: (email: string) => accounts.findAccount(email)?.user,
    listRecords<Name extends Collection>(email: string, collection: Name) {
      const account = accounts.findAccount(email);
      return account ? listRecords(account, collection) : [];
    },
  };
}
