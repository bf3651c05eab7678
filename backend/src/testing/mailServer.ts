import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnLoopback } from './listenOnLoopback.js';

export type MailServer = Awaited<ReturnType<typeof startMailServer>>;

/** An SMTP server without TLS that keeps what it receives. */
export async function startMailServer() {
  const messages: { recipients: string[]; subject: string; text: string }[] = [];
  const options = { isRejecting: false };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(options.isRejecting ? new Error(`Cannot deliver to ${address}`) : undefined);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), subject, text });
        callback();
      }, callback);
    },
  });
  const port = await listenOnLoopback(server.server);

  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    messages,
    options,
    getLatestCode(email: string) {
      const message = messages.findLast(({ recipients }) => recipients.includes(email));
      return message?.text.match(/\d{6}/)?.[0];
    },
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
