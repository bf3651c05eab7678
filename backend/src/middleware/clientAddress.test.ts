import { describe, expect } from 'vitest';

import { RATE_LIMITS } from '../limits.js';
import { consumeRateLimit } from '../services/rateLimits.js';
import { EMAIL, test } from '../testing/fixtures.js';
import { getClientAddress } from './clientAddress.js';

function buildRequest(remoteAddress, forwardedFor) {
  return { socket: { remoteAddress }, headers: { 'x-forwarded-for': forwardedFor } };
}

async function exhaustLimit(instance, name, clientAddress) {
  for (let count = 0; count < RATE_LIMITS[name].maxCount; count++) {
    await consumeRateLimit(instance.dependencies, name, clientAddress);
  }
}

describe('getClientAddress', () => {
  test('ignores the header of an untrusted peer', () => {
    const request = buildRequest('203.0.113.9', '198.51.100.1');

    expect(getClientAddress(request, ['10.0.0.0/8'])).toBe('203.0.113.9');
  });

  test('ignores addresses that the client put before the one its proxy added', () => {
    const request = buildRequest('10.0.0.1', '198.51.100.1, 203.0.113.9, 10.0.0.2');

    expect(getClientAddress(request, ['10.0.0.0/8'])).toBe('203.0.113.9');
  });

  test('reads an IPv4-mapped address as IPv4', () => {
    expect(getClientAddress(buildRequest('::ffff:203.0.113.9'), [])).toBe('203.0.113.9');
  });

  test('reduces an IPv6 address to its network', () => {
    expect(getClientAddress(buildRequest('2001:db8:1:2:3:4:5:6'), [])).toBe('2001:db8:1:2::');
  });

  test('puts malformed forwarded addresses under one name', () => {
    expect(getClientAddress(buildRequest('10.0.0.1', 'hidden'), ['10.0.0.1'])).toBe('unknown');
  });
});

describe('limits per client', () => {
  const FORWARDED_HEADERS = { 'X-Forwarded-For': '203.0.113.9' };

  test.for([
    { name: 'codesPerClient', path: '/auth/code' },
    { name: 'guessesPerClient', path: '/auth/verify' },
  ])('hold on $path across instances', async ({ name, path }, { instance, startInstance }) => {
    const { anonymous } = await startInstance();
    await exhaustLimit(instance, name, '127.0.0.1');

    const response = await anonymous.post(
      path,
      { email: EMAIL, code: '000000' },
      FORWARDED_HEADERS,
    );

    expect(response.code).toBe('rate_limited');
  });

  test('count each client of a trusted proxy separately', async ({ startInstance }) => {
    const instance = await startInstance({ variables: { TRUSTED_PROXIES: '127.0.0.1' } });
    await exhaustLimit(instance, 'codesPerClient', '203.0.113.9');

    const limited = await instance.anonymous.post(
      '/auth/code',
      { email: EMAIL },
      FORWARDED_HEADERS,
    );
    const other = await instance.anonymous.post('/auth/code', { email: EMAIL });

    expect([limited.status, other.status]).toEqual([429, 204]);
  });
});
