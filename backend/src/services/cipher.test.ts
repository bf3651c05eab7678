import { expect, test } from 'vitest';

import { createCipher } from './cipher.js';

const cipher = createCipher('a'.repeat(64));

test('equal values have different ciphertexts', () => {
  expect(cipher.encryptJson('summary', 'row')).not.toEqual(cipher.encryptJson('summary', 'row'));
});

test('a ciphertext does not decrypt in another row', () => {
  const encrypted = cipher.encryptJson('summary', 'row');

  expect(() => cipher.decryptJson(encrypted, 'other row')).toThrow('unable to authenticate');
});

test('a ciphertext does not decrypt with another key', () => {
  const encrypted = createCipher('b'.repeat(64)).encryptJson('summary', 'row');

  expect(() => cipher.decryptJson(encrypted, 'row')).toThrow('unable to authenticate');
});

test('a hash depends on the key', () => {
  const otherHash = createCipher('b'.repeat(64)).hashText('code', '123456');

  expect(cipher.hashText('code', '123456')).not.toEqual(otherHash);
});
