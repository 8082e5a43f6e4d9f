import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit';
import { createHash, randomBytes } from 'node:crypto';
import { sharedQueue, THREADS_PER_KIND } from '../queues';

const inTurn = sharedQueue({ name: 'hashing', atOnce: THREADS_PER_KIND, longestWaitMs: 15_000 });

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For looking up a value without storing it. */
export function digest(value: string): string {
  return createHash('sha256').update(value).digest('base64url');
}

/** Argon2id, for what people can guess: passwords and codes. */
export function hashSecret(secret: string): Promise<string> {
  return inTurn(() => hash(secret.normalize('NFKC')));
}

const decoyHash = once(() => hash(randomToken()));

/** Takes as long without a stored hash as with one, so that timing reveals no account. */
export async function secretMatches(
  secret: string,
  storedHash: string | null | undefined,
): Promise<boolean> {
  const expected = storedHash ?? (await decoyHash());
  return inTurn(() => verify(expected, secret.normalize('NFKC')));
}

export async function secretMatchesAny(
  secret: string,
  storedHashes: (string | null)[],
): Promise<boolean> {
  const matches = await Promise.all(storedHashes.map((stored) => secretMatches(secret, stored)));
  return matches.includes(true);
}
