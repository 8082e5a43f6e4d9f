import { Refusal } from '@core/api/errors';

/** The server has said no, so a saved copy must not be shown either. */
export function isWithdrawn(error: Error | null): boolean {
  return error instanceof Refusal && !error.isPassing && error.code !== 'too_many';
}
