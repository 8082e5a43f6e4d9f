/** Every write carries an id. One that got no answer keeps it for the retry, so the server does it once. */
import type { RequestLine } from '@core/api/endpoint';
import { Refusal } from '@core/api/errors';
import { isEqual } from 'es-toolkit/predicate';
import { randomUUID } from 'expo-crypto';

export interface Sender {
  unanswered: { request: RequestLine; id: string }[];
  isRetryOf: (earlier: RequestLine, request: RequestLine) => boolean;
}

/** Shared, so that after one press undoes another the first is new again. */
export const buttons: Sender = { unanswered: [], isRetryOf: isEqual };

/** A form makes one thing, even if it was changed between tries. */
export function newFormSender(): Sender {
  return {
    unanswered: [],
    isRetryOf: (earlier, request) =>
      request.method === 'POST' ? earlier.url === request.url : isEqual(earlier, request),
  };
}

let sending: Sender | undefined;

/** The writes that the work starts before it first waits are this sender's. */
export async function sendAs<Result>(sender: Sender, work: () => Promise<Result>): Promise<Result> {
  sending = sender;
  const outcome = (async () => work())();
  sending = undefined;
  const isAnswered = await outcome.then(
    () => true,
    (error: unknown) => !(error instanceof Refusal && error.isPassing),
  );
  if (isAnswered) sender.unanswered = [];
  return outcome;
}

export function requestIdFor(request: RequestLine): string {
  const earlier = sending?.unanswered.find((sent) => sending?.isRetryOf(sent.request, request));
  if (earlier) return earlier.id;
  const id = randomUUID();
  sending?.unanswered.push({ request, id });
  return id;
}
