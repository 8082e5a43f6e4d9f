import { setOperator } from '@server/moderation/operators';
import type { TestServer } from './server';

/** A signed-in operator who doesn't play. */
export async function addOperator(server: TestServer, name = 'Odete Operator') {
  const user = await server.addUser({ name, sports: [] });
  await server.act((ctx) => setOperator(ctx, user.email, true));
  return { ...user, isOperator: true };
}
