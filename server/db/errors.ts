import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** The driver's own error. Drizzle's wrapper quotes the query's values, which must not reach a log. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function sqlState(error: unknown): string {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError ? cause.code! : '';
}

export const isDeadlock = (error: unknown): boolean => sqlState(error) === '40P01';

/** A statement, or its wait for a lock, took longer than the session allows. */
export const isTimeout = (error: unknown): boolean => ['55P03', '57014'].includes(sqlState(error));

/** A query's connection broke, or the server is full, closed to connections, stopping or starting. */
export function isUnreachable(error: unknown): boolean {
  // The driver throws a TypeError for a value that it can't send.
  if (!(error instanceof DrizzleQueryError) || error.cause instanceof TypeError) return false;
  return /^($|08|53300|55000|57P)/.test(sqlState(error));
}
