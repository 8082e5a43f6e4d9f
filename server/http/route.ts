import type { Endpoint, ParsedInputOf, ReplyOf } from '@core/api/endpoint';
import { errorSchema } from '@core/api/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import type { Viewer } from '../accounts/viewer';
import { contextOf, inTransaction, type Context, type Runtime } from '../context';
import { amongOwnWrites, amongWritesTo } from '../db/writeQueues';
import { answerOnce, requestIdHeader, takesRequestId } from '../repeats/answerOnce';
import { undeclaredTexts } from '../visibility/text/findTexts';
import { limitText, pageReader } from '../visibility/text/limitText';
import { withTopicsOf } from './withTopicsOf';

export interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

type Call<E extends Endpoint> = ParsedInputOf<E> &
  Exchange & { viewer: E['access'] extends 'public' ? Viewer | null : Viewer };

type Answer<E extends Endpoint> = E extends { produces: string }
  ? string | Buffer | Readable
  : ReplyOf<E>;

interface RouteOptions<E extends Endpoint, Prepared> {
  /** Writes run in one transaction unless the handler opens its own; reads run in none. */
  transaction?: boolean;
  /** False for a large answer that is mostly photos, which takes long to pack and shrinks little. */
  compress?: false;
  /** The handler needs its answer as the caller reads it, so it has passed `limitText` already. */
  isTextLimited?: true;
  /** Slow work that must hold no connection. It runs first, and the handler gets its result as `prepared`. */
  prepare?: (ctx: Context, call: NoInfer<Call<E>>) => Promise<Prepared>;
}

export interface Route {
  contract: Endpoint;
  transaction: boolean;
  compress?: false;
  isTextLimited?: true;
  prepare?: (ctx: Context, call: never) => Promise<unknown>;
  handle: (ctx: Context, call: never) => Promise<unknown>;
}

/** Pairs a contract with the code that answers it. */
export function route<E extends Endpoint, Prepared = undefined>(
  contract: E,
  handle: (
    ctx: Context,
    call: Call<E> & { prepared: NoInfer<Prepared> },
  ) => Promise<NoInfer<Answer<E>>>,
  { transaction = contract.method !== 'GET', ...options }: RouteOptions<E, Prepared> = {},
): Route {
  return { contract, handle, transaction, ...options };
}

const ANY_YOUTH = pageReader(null, 'youth', '');

function requireDeclaredText({ method, path, access, reply }: Endpoint): void {
  const undeclared = reply && access !== 'operator' ? undeclaredTexts(reply) : [];
  if (undeclared.length > 0)
    throw new Error(`${method} ${path} must say who may read ${undeclared.join(', ')}`);
}

export function mountRoute(
  app: FastifyInstance,
  processRuntime: Runtime,
  { contract, handle, transaction, prepare, compress, isTextLimited }: Route,
): void {
  requireDeclaredText(contract);
  app.route({
    method: contract.method,
    url: contract.path,
    bodyLimit: contract.bodyLimit,
    compress,
    config: { access: contract.access },
    schema: {
      summary: contract.summary,
      // eslint-disable-next-line letcord/translated-text -- for the OpenAPI document
      description: `Access: ${contract.access}`,
      security: contract.access === 'public' ? [] : [{ bearer: [] }],
      ...(takesRequestId(contract) && { headers: requestIdHeader }),
      ...(contract.params && { params: contract.params }),
      ...(contract.query && { querystring: contract.query }),
      ...(contract.body && { body: contract.body }),
      response: { ...(contract.reply && { 200: contract.reply }), '4xx': errorSchema },
    },
    async handler(request, reply) {
      const runtime = withTopicsOf(contract, request, processRuntime);
      const { params, query, body, viewer } = request;
      const call = { params, query, body, viewer, request, reply };
      const prepared = prepare && (await prepare(contextOf(runtime), call as never));
      const answer = (ctx: Context): Promise<unknown> =>
        answerOnce(ctx, contract, request, () => handle(ctx, { ...call, prepared } as never));
      const atomically = (): Promise<unknown> => inTransaction(contextOf(runtime), answer);
      const perform = (): Promise<unknown> => {
        if (!transaction) return answer(contextOf(runtime));
        const { id } = params as { id?: string };
        return id ? amongWritesTo(id, atomically) : atomically();
      };
      const result = await (contract.method === 'GET'
        ? perform()
        : amongOwnWrites(viewer?.id ?? request.ip, perform));
      if (contract.produces) {
        reply.type(
          typeof result === 'string' ? `${contract.produces}; charset=utf-8` : contract.produces,
        );
      }
      // What an operator is shown to judge, they are shown whole.
      if (!contract.reply || isTextLimited || contract.access === 'operator') return result;
      return limitText(contextOf(runtime), viewer ?? ANY_YOUTH, contract.reply, result);
    },
  });
}
