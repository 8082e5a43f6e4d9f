import { Refusal } from '@core/api/errors';
import { t } from '@core/language';

/** What to tell the user about a failure. */
export function reasonFor(error: unknown): string {
  return error instanceof Refusal ? error.reason : t('Something went wrong. Try again.');
}
