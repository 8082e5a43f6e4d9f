/** Writes that may wait on the same lock queue here first, so that they hold only two connections. */
import { queuePerCaller } from '../queues';
import { LONGEST_WAIT_MS } from './connect';

/** By account, over HTTP and sockets alike, or by address for a caller who has none. */
export const amongOwnWrites = queuePerCaller({
  name: 'own-writes',
  atOnce: 2,
  longestWaitMs: LONGEST_WAIT_MS,
});

/** By the id of an event, a court or the like. Hundreds may ask at once, so the wait is longer. */
export const amongWritesTo = queuePerCaller({
  name: 'writes-to-one-thing',
  atOnce: 2,
  longestWaitMs: 15_000,
});
