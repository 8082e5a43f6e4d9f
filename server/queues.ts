/** Queues that keep one kind of work, or one caller, from taking the whole process. */
import { Semaphore, withTimeout } from 'async-mutex';
import { availableParallelism } from 'node:os';

/** For hashing and for photos, each: half the cores, and at most half of Node's four threads. */
export const THREADS_PER_KIND = availableParallelism() < 4 ? 1 : 2;

/** Something that the work needs is busy or away, so the same work may succeed later. */
export class Unavailable extends Error {}

export type RunQueued = <Result>(work: () => Promise<Result>) => Promise<Result>;

interface Queue {
  /** What is waited for, as the log names it. */
  name: string;
  atOnce: number;
  longestWaitMs: number;
}

export function sharedQueue({ name, atOnce, longestWaitMs }: Queue): RunQueued {
  const tooLong = new Unavailable(`Waited ${longestWaitMs} ms for ${name}`);
  const places = withTimeout(new Semaphore(atOnce), longestWaitMs, tooLong);
  return (work) => places.runExclusive(work);
}

/** A queue for each caller, kept only while they have work in it. */
export function queuePerCaller(
  queue: Queue,
): <Result>(caller: string, work: () => Promise<Result>) => Promise<Result> {
  const callers = new Map<string, { runQueued: RunQueued; unfinished: number }>();
  return (caller, work) => {
    const own = callers.get(caller) ?? { runQueued: sharedQueue(queue), unfinished: 0 };
    callers.set(caller, own);
    own.unfinished++;
    return own.runQueued(work).finally(() => {
      if (--own.unfinished === 0) callers.delete(caller);
    });
  };
}
