import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import type { Inbox, InboxMessage } from '../mail/inbox';
import { stubModes, type StubMode } from '../stub-server/modes';
import type { StubServer } from '../stub-server/startStubServer';
import { startHttpServer } from './httpServer';

export interface StackStatus {
  /** Null when the real backend serves the API. */
  stubMode: StubMode | null;
  messages: InboxMessage[];
}

const listedMessageCount = 3;

/** Gives the device panel and the tests access to the inbox and the stub server's mode. */
export function startControlServer(inbox: Inbox, stubServer: StubServer | null) {
  let stubMode: StubMode = 'normal';

  const app = new Hono()
    .get('/status', (context) =>
      context.json({
        stubMode: stubServer && stubMode,
        messages: inbox.listMessages(context.req.query('to')).slice(0, listedMessageCount),
      } satisfies StackStatus),
    )
    .put('/stub-mode', async (context) => {
      stubMode = (await context.req.json<{ mode: StubMode }>()).mode;
      stubServer?.clearFaults();
      stubServer?.addFault(stubModes[stubMode].fault);
      return context.body(null, 204);
    });

  return startHttpServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }), 0);
}
