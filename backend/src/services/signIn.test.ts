import { describe, expect } from 'vitest';

import { RATE_LIMITS } from '../limits.js';
import { EMAIL, test as baseTest } from '../testing/fixtures.js';
import { dumpRows } from '../testing/testDatabase.js';

const test = baseTest
  .extend('requestCode', ({ anonymous, mailServer }) => async () => {
    await anonymous.post('/auth/code', { email: EMAIL });
    return mailServer.getLatestCode(EMAIL);
  })
  .extend('verifyCode', ({ anonymous }) => (code, email = EMAIL) => {
    return anonymous.post('/auth/verify', { email, code });
  });

function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function repeatRequest(count, sendRequest) {
  const responses = [];
  for (let index = 0; index < count; index++) responses.push(await sendRequest(index));
  return responses;
}

describe('signing in', () => {
  test('mails a six-digit code', async ({ anonymous, mailServer }) => {
    const response = await anonymous.post('/auth/code', { email: EMAIL });

    expect(response.status).toBe(204);
    expect(mailServer.messages).toMatchObject([
      { recipients: [EMAIL], subject: expect.stringMatching(/^\d{6} is your Ringnote code$/) },
    ]);
  });

  test('creates the account on the first sign-in', async ({ requestCode, verifyCode }) => {
    const { body } = await verifyCode(await requestCode());

    expect(body).toMatchObject({ isNewUser: true, user: { email: EMAIL, textScale: 1 } });
  });

  test('returns the same account on a later sign-in', async ({ requestCode, verifyCode }) => {
    const first = await verifyCode(await requestCode());
    const second = await verifyCode(await requestCode());

    expect(second.body).toMatchObject({ isNewUser: false, user: first.body.user });
  });

  test.for([' Dana@Example.COM ', 'dana@example.com\u00a0\r\n', '\u200bdana＠example.com'])(
    'reads %j as the plain address',
    async (typedEmail, { requestCode, verifyCode }) => {
      const { body } = await verifyCode(await requestCode(), typedEmail);

      expect(body.user.email).toBe(EMAIL);
    },
  );

  test.for([' ', '-'])(
    'accepts a code split by %j',
    async (separator, { requestCode, verifyCode }) => {
      const code = await requestCode();

      const response = await verifyCode(code.slice(0, 3) + separator + code.slice(3));

      expect(response.status).toBe(200);
    },
  );

  test.for([
    'dana',
    'dana@example',
    'dana@example.com, sam@example.com',
    'dana@example.com\r\nBcc: sam@example.com',
    'dana\0@example.com',
  ])('mails nothing to %j', async (email, { anonymous, mailServer }) => {
    const { body } = await anonymous.post('/auth/code', { email });

    expect(body.error.message).toBe('The email must look like name@example.com.');
    expect(mailServer.messages).toEqual([]);
  });
});

describe('a code', () => {
  test('works once', async ({ requestCode, verifyCode }) => {
    const code = await requestCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('expires after 10 minutes', async ({ requestCode, verifyCode, clock }) => {
    const code = await requestCode();

    clock.advance({ minutes: 10 });

    expect((await verifyCode(code)).code).toBe('code_expired');
  });

  test('is replaced by the next one', async ({ requestCode, verifyCode }) => {
    const firstCode = await requestCode();
    await requestCode();

    expect((await verifyCode(firstCode)).code).toBe('wrong_code');
  });

  test('does not work for another address', async ({ anonymous, requestCode, verifyCode }) => {
    await anonymous.post('/auth/code', { email: 'sam@example.com' });

    const response = await verifyCode(await requestCode(), 'sam@example.com');

    expect(response.code).toBe('wrong_code');
  });

  test('is stored without its digits or address', async ({ requestCode, databaseUrl }) => {
    const code = await requestCode();

    expect((await dumpRows(databaseUrl)).join()).not.toMatch(new RegExp(`${code}|${EMAIL}`));
  });

  test('works on the fifth guess', async ({ requestCode, verifyCode }) => {
    const code = await requestCode();
    await repeatRequest(4, () => verifyCode(createWrongCode(code)));

    expect((await verifyCode(code)).status).toBe(200);
  });

  test('allows five guesses across instances', async ({
    requestCode,
    verifyCode,
    startInstance,
  }) => {
    const { anonymous: secondClient } = await startInstance();
    const code = await requestCode();
    const wrongGuess = { email: EMAIL, code: createWrongCode(code) };

    await Promise.all(
      Array.from({ length: 5 }, () => secondClient.post('/auth/verify', wrongGuess)),
    );

    expect((await verifyCode(code)).code).toBe('too_many_guesses');
  });
});

describe('limits per address', () => {
  const { codesPerEmail, hourlyGuessesPerEmail, dailyGuessesPerEmail } = RATE_LIMITS;

  test('count codes across instances', async ({ requestCode, startInstance }) => {
    const { anonymous: secondClient } = await startInstance();
    await repeatRequest(codesPerEmail.maxCount, requestCode);

    const response = await secondClient.post('/auth/code', { email: EMAIL.toUpperCase() });

    expect(response.status).toBe(429);
    expect(response.headers.get('Retry-After')).toBe('3600');
    expect(response.body.error.message).toBe('Too many requests. Please try again in 1 hour.');
  });

  test('end with their window', async ({ anonymous, requestCode, clock }) => {
    await repeatRequest(codesPerEmail.maxCount + 1, requestCode);

    clock.advance({ hours: 1 });

    expect((await anonymous.post('/auth/code', { email: EMAIL })).status).toBe(204);
  });

  test('are not reset by a new code', async ({ requestCode, verifyCode }) => {
    const wrongCode = createWrongCode(await requestCode());
    await repeatRequest(hourlyGuessesPerEmail.maxCount, () => verifyCode(wrongCode));

    expect((await verifyCode(await requestCode())).code).toBe('rate_limited');
  });

  test('stop guesses that are spread over a day', async ({ requestCode, verifyCode, clock }) => {
    await repeatRequest(dailyGuessesPerEmail.maxCount, () => {
      clock.advance({ minutes: 20 });
      return verifyCode('000000');
    });

    expect((await verifyCode(await requestCode())).code).toBe('rate_limited');
  });

  test('do not block a user who signs in often', async ({ requestCode, verifyCode }) => {
    const responses = await repeatRequest(codesPerEmail.maxCount + 1, async () =>
      verifyCode(await requestCode()),
    );

    expect(responses.at(-1).status).toBe(200);
  });
});

describe('when mail cannot be sent', () => {
  test('the response is 503 with Retry-After', async ({ anonymous, mailServer }) => {
    await mailServer.stop();

    const response = await anonymous.post('/auth/code', { email: EMAIL });

    expect(response).toMatchObject({ status: 503, code: 'mail_unavailable' });
    expect(response.headers.get('Retry-After')).toBe('30');
  });

  test('retries do not use up the limit', async ({ mailServer, requestCode, verifyCode }) => {
    mailServer.options.isRejecting = true;
    await repeatRequest(RATE_LIMITS.codesPerEmail.maxCount, requestCode);

    mailServer.options.isRejecting = false;

    expect((await verifyCode(await requestCode())).status).toBe(200);
  });
});
