import { Refusal } from '@core/api/errors';

/** What to tell the user about a failure. */
export function reasonFor(error: unknown): string {
  return error instanceof Refusal ? error.reason : 'Something went wrong. Try again.';
}
