/** A stored answer may name people who then delete their accounts, so it is kept encrypted. */
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-ctr';
const IV_BYTES = 16;

export function seal(key: Buffer, value: unknown): Buffer {
  const iv = randomBytes(IV_BYTES);
  return Buffer.concat([iv, createCipheriv(CIPHER, key, iv).update(JSON.stringify(value))]);
}

export function unseal(key: Buffer, sealed: Buffer): unknown {
  const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, IV_BYTES));
  return JSON.parse(decipher.update(sealed.subarray(IV_BYTES)).toString());
}
