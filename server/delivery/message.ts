import { createHash, randomUUID } from 'node:crypto';

export interface Message {
  to: string;
  /** Plain text only, so that nothing a user wrote can become markup. */
  text: string;
  /** The same at each try, so that the other side can tell a repeat. By default, its job's. */
  key?: string;
}

/** The other side has refused this message for good. A job that throws it is not tried again. */
export class Undeliverable extends Error {}

/** Reveals nothing of the key, which may be an id that only its owner should know. */
export function idOf({ key = randomUUID(), to }: Message): string {
  return createHash('sha256').update(`${key} ${to}`).digest('hex').slice(0, 32);
}
