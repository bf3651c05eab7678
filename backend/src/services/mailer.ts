import { millisecondsToMinutes } from 'date-fns';
import { createTransport } from 'nodemailer';

import { CODE_LIFETIME_MS } from '../limits.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const isLoopback = LOOPBACK_HOSTNAMES.includes(new URL(smtpUrl).hostname);
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLoopback,
    // A local relay usually offers STARTTLS with a self-signed certificate.
    ignoreTLS: isLoopback,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: `${code} is your Ringnote code`,
        text: [
          `Your Ringnote sign-in code is ${code}.`,
          `It works once, within ${millisecondsToMinutes(CODE_LIFETIME_MS)} minutes.`,
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      });
    },
  };
}
