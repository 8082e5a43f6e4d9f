import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** The driver's own error. Drizzle's wrapper quotes the query's values, which must not reach a log. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

const sqlState = (error: unknown): unknown =>
  (unwrapQueryError(error) as { code?: unknown } | undefined)?.code;

export const isDeadlock = (error: unknown): boolean => sqlState(error) === '40P01';

/** The connection broke, or the server is full, closed to connections, stopping or starting. */
export const isUnreachable = (error: unknown): boolean =>
  !(error instanceof DatabaseError) || /^(08|53300|55000|57P)/.test(error.code!);
