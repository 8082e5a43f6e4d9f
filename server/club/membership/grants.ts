import type { Grant } from '@core/api/club/membership';
import { notFound, Refusal } from '@core/api/errors';
import type { Page } from '@core/api/fields';
import { GRACE_HOURS } from '@core/club';
import { t } from '@core/language';
import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, sql } from 'drizzle-orm';
import { findUserAt } from '../../accounts/address';
import { users } from '../../accounts/tables';
import { isActiveAdult } from '../../accounts/viewer';
import type { Context } from '../../context';
import { instantAndId, PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { notify } from '../../notices/notify';
import { memberships } from '../tables';
import { findMembership, lockMembership, settleMembership } from './settle';

const MOST_YEARS_AHEAD = 10;

export async function grantMembership(
  ctx: Context,
  address: string,
  months: number,
): Promise<Grant> {
  const user = await findUserAt(ctx, address);
  if (!user || !isActiveAdult(user))
    throw new Refusal(
      'invalid',
      t('No adult’s account in good standing has this address.'),
      'address',
    );
  const membership = await lockMembership(ctx, user.id);
  const start = max([ctx.now, membership.expiresAt ?? ctx.now]);
  const hasGiftLeft = membership.grantedUntil !== null && membership.grantedUntil >= start;
  const grantedFrom = hasGiftLeft ? membership.grantedFrom! : start;
  const grantedUntil = addMonths(start, months);
  if (grantedUntil > addMonths(ctx.now, 12 * MOST_YEARS_AHEAD))
    throw new Refusal(
      'invalid',
      t('A membership runs {years} years ahead at most.', { years: MOST_YEARS_AHEAD }),
      'months',
    );
  await settleMembership(ctx, { ...membership, grantedFrom, grantedUntil });
  const isWaiting = grantedFrom > ctx.now;
  await notify(ctx, [user.id], {
    kind: isWaiting ? 'membershipGivenForLater' : 'membershipGiven',
    values: { months },
    link: isWaiting ? '/club/membership' : '/club',
  });
  return { userId: user.id, name: user.name, until: grantedUntil.toISOString(), isWaiting };
}

export async function withdrawGrant(ctx: Context, userId: string): Promise<void> {
  // eslint-disable-next-line letcord/translated-text -- the key of a sentence
  if (!(await findMembership(ctx, userId))?.grantedUntil) throw notFound('granted membership');
  await settleMembership(ctx, { ...(await lockMembership(ctx, userId)), grantedUntil: null });
  await notify(ctx, [userId], {
    kind: 'membershipTakenBack',
    link: '/club/membership',
  });
}

export async function listGrants({ db, now }: Context, cursor?: string): Promise<Page<Grant>> {
  const after = readCursor(cursor, instantAndId);
  const rows = await db
    .select({
      userId: users.id,
      name: users.name,
      until: memberships.grantedUntil,
      isWaiting: gt(memberships.grantedFrom, now).mapWith(Boolean),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        gt(memberships.grantedUntil, subHours(now, GRACE_HOURS)),
        after && sql`(${memberships.grantedUntil}, ${memberships.userId}) > ${after}`,
      ),
    )
    .orderBy(memberships.grantedUntil, memberships.userId)
    .limit(PAGE_LIMIT);
  return toPage(
    rows.map((row) => ({ ...row, until: row.until!.toISOString() })),
    ({ until, userId }) => [until, userId],
  );
}
