import type { FastifyInstance, FastifyRequest } from 'fastify';
import { acceptedLanguage, inLanguage } from './inLanguage';

export function answerInAcceptedLanguage(app: FastifyInstance): void {
  const carryOn = (request: FastifyRequest, _: unknown, done: () => void): void =>
    inLanguage(acceptedLanguage(request), done);
  app.addHook('onRequest', (request, reply, done) => {
    // The web app's files are the same in every language.
    if (request.routeOptions.url !== '/*') reply.header('vary', 'Accept-Language');
    carryOn(request, reply, done);
  });
  // Reading a body leaves the first hook's context.
  app.addHook('preValidation', carryOn);
}
