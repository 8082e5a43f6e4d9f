import { perksApi, type Perk } from '@core/api/club/perks';
import { dayIn, type Day } from '@core/time';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { finished } from '../../http/finished';
import { route, type Route } from '../../http/route';
import type { PlainActionKind } from '../../reports/actionKinds';
import { recordAction } from '../../reports/recordAction';
import { readLeagueFee } from '../../tournaments/leagueFee';
import { partnerTournaments } from '../../tournaments/lookup';
import { editPerk, listPerks, publishPerk, removePerk, requirePerk } from './brandPerks';

const todayFor = ({ now }: Context, { city }: Viewer): Day => dayIn(city.timeZone, now);

async function logged(
  ctx: Context,
  operator: Viewer,
  kind: PlainActionKind,
  perk: Perk,
): Promise<Perk> {
  await recordAction(ctx, operator, {
    kind,
    subjectId: perk.id,
    note: `${perk.brand}: ${perk.offer}`,
  });
  return perk;
}

export const perkRoutes: Route[] = [
  route(perksApi.list, (ctx, { viewer, query }) =>
    listPerks(ctx, query.cursor, todayFor(ctx, viewer)),
  ),
  route(perksApi.tournaments, async (ctx, { viewer }) => {
    const [items, leagueFee] = await Promise.all([
      partnerTournaments(ctx, viewer.city.id),
      readLeagueFee(ctx),
    ]);
    return { items, leagueFee };
  }),
  route(perksApi.listAll, (ctx, { query }) => listPerks(ctx, query.cursor)),
  route(perksApi.inspect, (ctx, { params }) => requirePerk(ctx, params.id)),
  route(perksApi.publish, async (ctx, { viewer, body }) =>
    logged(ctx, viewer, 'perkPublished', await publishPerk(ctx, body, todayFor(ctx, viewer))),
  ),
  route(perksApi.edit, async (ctx, { viewer, params, body }) =>
    logged(ctx, viewer, 'perkChanged', await editPerk(ctx, params.id, body, todayFor(ctx, viewer))),
  ),
  route(perksApi.remove, async (ctx, { viewer, params }) =>
    finished(logged(ctx, viewer, 'perkRemoved', await removePerk(ctx, params.id))),
  ),
];
