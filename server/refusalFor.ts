import { Refusal, serverError } from '@core/api/errors';
import { t } from '@core/language';
import type { FastifyBaseLogger } from 'fastify';
import { isTimeout, isUnreachable, unwrapQueryError } from './db/errors';
import { Unavailable } from './queues';

/** What a caller is told of a failure. Its cause goes to the log alone. */
export function refusalFor(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  const err = unwrapQueryError(error);
  if (error instanceof Unavailable || isUnreachable(error) || isTimeout(error)) {
    log.warn({ err }, 'A call was turned away for now');
    return new Refusal('unavailable', t('Letcord can’t do this just now. Try again in a moment.'));
  }
  log.error({ err }, 'A call failed');
  return serverError();
}
