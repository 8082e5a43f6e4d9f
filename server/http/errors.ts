import { Refusal, STATUS_BY_CODE } from '@core/api/errors';
import { t } from '@core/language';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { acceptedLanguage, inLanguage } from '../language/inLanguage';
import { refusalFor } from '../refusalFor';
import { renderPublicPage } from './publicPage';

const RETRY_AFTER_SECONDS = 5;

function unreadableRequest(error: FastifyError): Refusal | null {
  if (error.validation) {
    const [{ message = t('Check this value.'), instancePath }] = error.validation;
    return new Refusal('invalid', message, instancePath.slice(1).replaceAll('/', '.') || undefined);
  }
  if (error.statusCode === 413) return new Refusal('too_large', t('This is too large to send.'));
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('invalid', t('We couldn’t read this request.'));
  }
  return null;
}

function sendRefusal(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = unreadableRequest(error) ?? refusalFor(error, request.log);
  if (refusal.code === 'unavailable') reply.header('retry-after', RETRY_AFTER_SECONDS);
  reply.status(STATUS_BY_CODE[refusal.code]);
  if (request.url.startsWith('/api/')) {
    reply.send(refusal.toJSON());
  } else {
    reply.type('text/html; charset=utf-8');
    reply.send(
      renderPublicPage({
        title: refusal.reason,
        description: refusal.isPassing
          ? t('Reload this page to try again.')
          : t('The link may be wrong, or turned off.'),
      }),
    );
  }
}

/** Answers any failure in the API's error shape, or as a page where a page was asked for. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  // An unreadable address or body fails outside the hooks that set the language.
  inLanguage(acceptedLanguage(request), () => sendRefusal(error, request, reply));
}
