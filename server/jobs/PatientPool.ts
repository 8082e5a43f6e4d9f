import { noop, retry } from 'es-toolkit';
import { Pool, type PoolClient, type QueryConfig, type QueryResult } from 'pg';
import { isUnreachable } from '../db/errors';

const RETRY_MS = 250;

type OnConnected = Parameters<Pool['connect']>[0];

/**
 * The queue records a job's outcome without waiting for the answer. Were that to fail, the process
 * would end and the job be done twice, so here each statement is sent until a connection takes it.
 */
export class PatientPool extends Pool {
  private readonly underWay = new Set<Promise<unknown>>();

  /** The queue's listener, like `query`, asks with a callback and gets a connection of its own. */
  override connect(): Promise<PoolClient>;
  override connect(onConnected: OnConnected): void;
  override connect(onConnected?: OnConnected): Promise<PoolClient> | void {
    if (onConnected) return super.connect(onConnected);
    return Promise.resolve({
      query: this.persist.bind(this),
      release: noop,
    } as unknown as PoolClient);
  }

  override async end(): Promise<void> {
    await Promise.allSettled(this.underWay);
    await super.end();
  }

  private persist(statement: string | QueryConfig, values?: unknown[]): Promise<QueryResult> {
    const answer = retry(() => this.query(statement, values), {
      delay: RETRY_MS,
      shouldRetry: (error) => isUnreachable(error) && !this.ending,
    });
    this.underWay.add(answer);
    return answer.finally(() => this.underWay.delete(answer));
  }
}
