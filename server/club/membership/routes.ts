import { clubApi } from '@core/api/club/membership';
import { requestFor } from '@core/api/endpoint';
import { notFound } from '@core/api/errors';
import { DONE } from '@core/api/fields';
import { t } from '@core/language';
import { readAddress } from '../../accounts/address';
import { spendAllowance, type Allowance } from '../../accounts/throttle';
import { route, type Route } from '../../http/route';
import { recordAction } from '../../reports/recordAction';
import { findHealthLink } from '../health/link';
import { renderCardCheck } from './cardPage';
import { grantMembership, listGrants, withdrawGrant } from './grants';
import { redeemProof } from './purchases';
import { findMembership, toMembership } from './settle';

const PURCHASE_CHECKS: Allowance = {
  name: 'purchase-checks',
  uses: 60,
  minutes: 60,
  reason: () => t('We’ve asked the store many times. Try again in an hour.'),
};

export const membershipRoutes: Route[] = [
  route(clubApi.standing, async (ctx, { viewer }) => {
    const [row, healthLink] = await Promise.all([
      findMembership(ctx, viewer.id),
      findHealthLink(ctx, viewer.id),
    ]);
    return {
      membership: toMembership(row, ctx.now),
      checksPurchases: ctx.parts.checkPurchase !== undefined,
      keepsHealthData: healthLink !== null,
    };
  }),
  route(
    clubApi.redeem,
    async (ctx, { viewer, body }) => {
      await spendAllowance(ctx, PURCHASE_CHECKS, viewer.id);
      return redeemProof(ctx, viewer.id, body.proof);
    },
    // No transaction waits on the store, and a refused proof still counts.
    { transaction: false },
  ),
  route(clubApi.card, async (ctx, { viewer }) => {
    const row = await findMembership(ctx, viewer.id);
    const membership = toMembership(row, ctx.now);
    if (!row || !membership) throw notFound('card');
    const { url } = requestFor(clubApi.checkCard, { params: { code: row.cardCode } });
    return { ...membership, checkUrl: ctx.settings.PUBLIC_URL + url };
  }),
  route(clubApi.checkCard, (ctx, { params, reply }) => {
    reply.header('x-robots-tag', 'noindex');
    return renderCardCheck(ctx, params.code);
  }),
  route(clubApi.grants, (ctx, { query }) => listGrants(ctx, query.cursor)),
  route(clubApi.grant, async (ctx, { viewer, body }) => {
    const grant = await grantMembership(
      ctx,
      readAddress(body.address, viewer.city.country),
      body.months,
    );
    await recordAction(ctx, viewer, {
      kind: 'membershipGiven',
      values: { months: body.months },
      userId: grant.userId,
    });
    return grant;
  }),
  route(clubApi.withdrawGrant, async (ctx, { viewer, params }) => {
    await withdrawGrant(ctx, params.id);
    await recordAction(ctx, viewer, {
      kind: 'membershipTakenBack',
      userId: params.id,
    });
    return DONE;
  }),
];
