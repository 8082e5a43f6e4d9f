import type { Endpoint, ParsedInputOf, ReplyOf } from '@core/api/endpoint';
import { errorSchema } from '@core/api/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Viewer } from '../accounts/viewer';
import { contextOf, inTransaction, type Context, type Runtime } from '../context';

export interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

type Call<E extends Endpoint> = ParsedInputOf<E> &
  Exchange & { viewer: E['access'] extends 'public' ? Viewer | null : Viewer };

type Answer<E extends Endpoint> = E extends { produces: string } ? string | Buffer : ReplyOf<E>;

interface RouteOptions {
  /** Writes run in one transaction unless the handler opens its own; reads run in none. */
  transaction?: boolean;
}

export interface Route extends Required<RouteOptions> {
  contract: Endpoint;
  handle: (ctx: Context, call: never) => Promise<unknown>;
}

/** Pairs a contract with the code that answers it. */
export function route<E extends Endpoint>(
  contract: E,
  handle: (ctx: Context, call: Call<E>) => Promise<NoInfer<Answer<E>>>,
  { transaction = contract.method !== 'GET' }: RouteOptions = {},
): Route {
  return { contract, handle, transaction };
}

export function mountRoute(
  app: FastifyInstance,
  runtime: Runtime,
  { contract, handle, transaction }: Route,
): void {
  app.route({
    method: contract.method,
    url: contract.path,
    bodyLimit: contract.bodyLimit,
    config: { access: contract.access },
    schema: {
      summary: contract.summary,
      description: `Access: ${contract.access}`,
      security: contract.access === 'public' ? [] : [{ bearer: [] }],
      ...(contract.params && { params: contract.params }),
      ...(contract.query && { querystring: contract.query }),
      ...(contract.body && { body: contract.body }),
      response: { ...(contract.reply && { 200: contract.reply }), '4xx': errorSchema },
    },
    async handler(request, reply) {
      const { params, query, body, viewer } = request;
      const answer = (ctx: Context): Promise<unknown> =>
        handle(ctx, { params, query, body, viewer, request, reply } as never);
      const ctx = contextOf(runtime);
      const result = await (transaction ? inTransaction(ctx, answer) : answer(ctx));
      if (contract.produces) {
        reply.type(
          typeof result === 'string' ? `${contract.produces}; charset=utf-8` : contract.produces,
        );
      }
      return result;
    },
  });
}
