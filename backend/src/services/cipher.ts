import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export interface Cipher {
  /** `rowKey` is authenticated, so a ciphertext that is copied to another row fails to decrypt. */
  encryptJson(value: unknown, rowKey: string): Buffer;
  decryptJson<Value>(encrypted: Buffer, rowKey: string): Value;
  /** HMAC-SHA256. `purpose` keeps the hashes of different kinds of value apart. */
  hashText(purpose: string, text: string): Buffer;
}

export function createCipher(secretKeyHex: string): Cipher {
  const encryptionKey = deriveKey(secretKeyHex, 'encryption');
  const hashKey = deriveKey(secretKeyHex, 'hash');

  return {
    encryptJson(value, rowKey) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(ALGORITHM, encryptionKey, nonce).setAAD(Buffer.from(rowKey));
      const ciphertext = cipher.update(JSON.stringify(value), 'utf8');
      return Buffer.concat([nonce, ciphertext, cipher.final(), cipher.getAuthTag()]);
    },

    decryptJson(encrypted, rowKey) {
      const decipher = createDecipheriv(
        ALGORITHM,
        encryptionKey,
        encrypted.subarray(0, NONCE_BYTES),
      )
        .setAAD(Buffer.from(rowKey))
        .setAuthTag(encrypted.subarray(-TAG_BYTES));
      const plaintext = decipher.update(encrypted.subarray(NONCE_BYTES, -TAG_BYTES));
      decipher.final();
      return JSON.parse(plaintext.toString());
    },

    hashText(purpose, text) {
      return createHmac('sha256', hashKey).update(`${purpose}:${text}`).digest();
    },
  };
}

function deriveKey(secretKeyHex: string, purpose: string) {
  const key = hkdfSync('sha256', Buffer.from(secretKeyHex, 'hex'), '', purpose, KEY_BYTES);
  return createSecretKey(Buffer.from(key));
}
