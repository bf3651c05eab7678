import { expect, test } from 'vitest';

import { parseEnvironment, serverEnvironmentSchema } from './environment.js';
import { buildEnvironment } from './testing/testEnvironment.js';

function parseWith(variables) {
  const validVariables = buildEnvironment('postgres://localhost/ringnote', 'smtp://localhost');
  return parseEnvironment(serverEnvironmentSchema, { ...validVariables, ...variables });
}

test('names every missing variable', () => {
  expect(() => parseEnvironment(serverEnvironmentSchema, {})).toThrow(
    /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*SECRET_KEY/,
  );
});

test.for([
  ['SECRET_KEY', 'short'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['PORT', 'http'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRANSCRIPTION_URL', 'speech:8000'],
])('refuses %s=%s', ([name, value]) => {
  expect(() => parseWith({ [name]: value })).toThrow(name);
});

test('treats an empty variable as unset', () => {
  expect(parseWith({ PORT: '', TRUSTED_PROXIES: '' })).toMatchObject({
    PORT: 3000,
    TRUSTED_PROXIES: [],
  });
});

test('reads a list of proxies', () => {
  const { TRUSTED_PROXIES } = parseWith({ TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  expect(TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});
