/** Lets many tests share one costly setup: each calls the routes' handlers in a transaction that is then undone. */
import { accessRefusal } from '@core/api/access';
import { loadViewer } from '@server/accounts/viewer';
import { AREAS } from '@server/areas';
import { inTransaction, type Context } from '@server/context';
import type { TestServer } from '../../support/server';

const ROUTES = AREAS.flatMap(({ routes }) => routes);
const UNDO = new Error('Rolled back');

function within(outer: Context, { clock }: TestServer) {
  const act = (work) => inTransaction(outer, work) as Promise<any>;
  const as = (user: { id: string } | null) => ({
    ...user,
    call: (contract, { params, body }: any) =>
      act(async (ctx) => {
        const viewer = user && (await loadViewer(ctx, user.id));
        const refusal = accessRefusal(contract.access, viewer);
        if (refusal) throw refusal;
        const call = { viewer, params, body: contract.body?.parse(body), request: { headers: {} } };
        return ROUTES.find((route) => route.contract === contract)!.handle(ctx, call as never);
      }),
  });
  return { act, as, clock };
}

export async function rolledBack(
  server: TestServer,
  work: (trial: ReturnType<typeof within>) => Promise<void>,
) {
  await server
    .act(async (ctx) => {
      await work(within(ctx, server));
      throw UNDO;
    })
    .catch((error) => {
      if (error !== UNDO) throw error;
    });
}
