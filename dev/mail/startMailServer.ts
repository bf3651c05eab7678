import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { loopbackHost } from '../stack/httpServer';
import type { Inbox } from './inbox';

/** Starts an SMTP server on a free loopback port that delivers every message to `inbox`. */
export async function startMailServer(inbox: Inbox) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '' }) => {
        envelope.rcptTo.forEach(({ address }) => inbox.addMessage(address, subject));
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, loopbackHost);
  await once(listener, 'listening');

  return {
    url: `smtp://${loopbackHost}:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
