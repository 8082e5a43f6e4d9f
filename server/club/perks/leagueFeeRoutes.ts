import { DONE } from '@core/api/fields';
import { leagueFeeApi } from '@core/api/club/leagueFee';
import { route, type Route } from '../../http/route';
import { recordAction } from '../../reports/recordAction';
import {
  listLeagueCharges,
  markLeagueFeePaid,
  readLeagueFee,
  setLeagueFee,
} from '../../tournaments/leagueFee';
import { describePeople } from '../../visibility/people';

export const leagueFeeRoutes: Route[] = [
  route(leagueFeeApi.get, async (ctx) => ({ price: await readLeagueFee(ctx) })),
  route(leagueFeeApi.set, async (ctx, { viewer, body: { price } }) => {
    await setLeagueFee(ctx, price);
    await recordAction(
      ctx,
      viewer,
      price?.amount ? { kind: 'leagueFeeSet', values: { price } } : { kind: 'leagueFeeDropped' },
    );
    return DONE;
  }),
  route(leagueFeeApi.charges, async (ctx, { viewer, query }) => {
    const { items, next } = await listLeagueCharges(ctx, query.cursor);
    const personOf = await describePeople(
      ctx,
      viewer,
      items.map(({ organiserId }) => organiserId),
    );
    return {
      next,
      items: items.map((charge) => ({
        ...charge,
        organiser: personOf(charge.organiserId),
        since: charge.since.toISOString(),
      })),
    };
  }),
  route(leagueFeeApi.markPaid, async (ctx, { viewer, params, body: { isPaid } }) => {
    await markLeagueFeePaid(ctx, params.id, isPaid);
    await recordAction(ctx, viewer, {
      kind: isPaid ? 'leagueFeeMarkedPaid' : 'leagueFeeMarkedUnpaid',
      subjectId: params.id,
    });
    return DONE;
  }),
];
