import { expect } from 'vitest';

import { EMAIL, test } from '../testing/fixtures.js';
import { createMailer } from './mailer.js';

// This address reaches the local test server, but is not one of the mailer's loopback names.
const REMOTE_HOST = '[::ffff:127.0.0.1]';

test.for(['', '?requireTLS=false', '?ignoreTLS=true'])(
  'sends nothing to a remote server without TLS (URL query %j)',
  async (query, { mailServer }) => {
    const mailer = createMailer(`smtp://${REMOTE_HOST}:${mailServer.port}${query}`, EMAIL);

    await expect(mailer.sendSignInCode(EMAIL, '123456')).rejects.toMatchObject({ code: 'ETLS' });
    expect(mailServer.messages).toEqual([]);
  },
);
