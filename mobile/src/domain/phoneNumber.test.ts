import { formatPhoneNumber, normalizePhoneNumber, parseTypedPhoneNumber } from './phoneNumber';

describe('parseTypedPhoneNumber', () => {
  it.each([
    '(202) 555-0101',
    '202.555.0101',
    ' 2025550101\n',
    '1-202-555-0101',
    '+1 (202) 555–0101',
    '(+1) 202 555 0101',
    '001 202 555 0101',
    '202\u00a0555\u202f0101',
    '202‑555‑0101',
    '\u202a+1 202-555-0101\u202c',
    '２０２５５５０１０１',
    '٢٠٢٥٥٥٠١٠١',
    'tel:+12025550101',
    'Mobile: 202 555 0101.',
    '202-555-0101 ext. 12',
    '202-555-0101,,12',
    '*67 202 555 0101',
    "'+12025550101",
  ])('reads %j in the US', (text) => {
    expect(parseTypedPhoneNumber(text, 'US')).toBe('+12025550101');
  });

  it.each([
    ['020 7946 0958', 'GB'],
    ['+44 (0)20 7946 0958', 'GB'],
    ['0044 20 7946 0958', 'GB'],
    ['44 20 7946 0958', 'GB'],
    ['#31#020 7946 0958', 'GB'],
    ['011 44 20 7946 0958', 'US'],
    ['0044 20 7946 0958', 'US'],
    ['442079460958', 'US'],
    ['0011 44 20 7946 0958', 'AU'],
    ['+44 20 7946 0958', ''],
  ])('reads %j in region %j', (text, region) => {
    expect(parseTypedPhoneNumber(text, region)).toBe('+442079460958');
  });

  it('keeps a short code as digits', () => {
    expect(parseTypedPhoneNumber('611', 'US')).toBe('611');
  });

  it.each([
    '555-0101',
    '+1 202 555',
    '202 555 010',
    '1-800-FLOWERS',
    '2025550101 2025550102',
    '2.02555E+09',
  ])('refuses %j, which no call could match', (text) => {
    expect(() => parseTypedPhoneNumber(text, 'US')).toThrow('Enter one full number');
  });

  it.each(['', ' ', 'Dana'])('asks for a number instead of %j', (text) => {
    expect(() => parseTypedPhoneNumber(text, 'US')).toThrow('Enter a phone number.');
  });
});

describe('normalizePhoneNumber', () => {
  it.each(['', '-1', '-2', 'unknown', 'Private'])('reads %j as withheld', (text) => {
    expect(normalizePhoneNumber(text, 'US')).toBeNull();
  });

  it('keeps the digits of an incomplete number', () => {
    expect(normalizePhoneNumber('555-0101', 'US')).toBe('5550101');
  });
});

describe('formatPhoneNumber', () => {
  it.each([
    ['+12025550101', 'US', '(202) 555-0101'],
    ['+12025550101', 'GB', '+1 202 555 0101'],
    ['611', 'US', '611'],
  ])('formats %s in %s as %s', (phoneNumber, region, expected) => {
    expect(formatPhoneNumber(phoneNumber, region)).toBe(expected);
  });
});
