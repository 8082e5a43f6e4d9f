/** Every write carries an id. One that got no answer keeps it for the retry, so the server does it once. */
import type { RequestLine } from '@core/api/endpoint';
import { Refusal } from '@core/api/errors';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { randomUUID } from 'expo-crypto';

export interface Sender {
  /** Only the latest can be retried, since a later write may have undone an earlier one. */
  unanswered?: { request: RequestLine; id: string };
  isRetryOf: (earlier: RequestLine, request: RequestLine) => boolean;
}

/** Shared, so that after one press undoes another the first is new again. */
export const buttons: Sender = { isRetryOf: isEqual };

/** A form makes one thing, even if it was changed between tries. */
export function newFormSender(): Sender {
  return {
    isRetryOf: (earlier, request) =>
      request.method === 'POST' ? earlier.url === request.url : isEqual(earlier, request),
  };
}

let sending: Sender | undefined;

/** A write that the work starts before it first waits is this sender's. */
export async function sendAs<Result>(sender: Sender, work: () => Promise<Result>): Promise<Result> {
  sending = sender;
  const outcome = (async () => work())();
  sending = undefined;
  const isAnswered = await outcome.then(
    () => true,
    // Any other refusal may come before the server has looked for an earlier try.
    (error: unknown) => error instanceof Refusal && error.code === 'conflict',
  );
  if (isAnswered) sender.unanswered = undefined;
  return outcome;
}

export function requestIdFor(request: RequestLine): string {
  const id = randomUUID();
  if (!sending) return id;
  const { unanswered, isRetryOf } = sending;
  if (unanswered && isRetryOf(unanswered.request, request)) return unanswered.id;
  buttons.unanswered = undefined;
  sending.unanswered = { request, id };
  return id;
}
