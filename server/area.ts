import type { FastifyInstance } from 'fastify';
import type { Context, Runtime } from './context';
import type { Route } from './http/route';
import type { Job } from './jobs/queue';
import type { FanOut } from './live/fanOut';

/** Work that falls due with the clock. It runs every minute, in a transaction, on one process. */
export type Sweep = (ctx: Context) => Promise<unknown>;

/** What one part of the product adds to the server. */
export interface Area {
  routes: Route[];
  jobs?: Job<never>[];
  sweeps?: Sweep[];
  /** For what a contract can't describe, such as a socket. */
  extend?: (app: FastifyInstance, runtime: Runtime, fanOut: FanOut) => Promise<void>;
}
