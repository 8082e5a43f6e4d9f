import { DrizzleQueryError } from 'drizzle-orm';

/** The driver's own error. Drizzle's wrapper quotes the query's values, which must not reach a log. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

const sqlState = (error: unknown): unknown =>
  (unwrapQueryError(error) as { code?: unknown } | undefined)?.code;

export const isDeadlock = (error: unknown): boolean => sqlState(error) === '40P01';
