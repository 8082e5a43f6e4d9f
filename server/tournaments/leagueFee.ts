/** What organising a league costs. Letcord records what is owed, and takes no payment. */
import { notFound } from '@core/api/errors';
import type { Page } from '@core/api/fields';
import type { CategorySettings } from '@core/api/tournamentShapes';
import { LEAGUE_FEE_DISCOUNT_PERCENT } from '@core/club';
import { percentOff, type Money } from '@core/money';
import { formatOf } from '@core/tournament';
import { and, desc, isNotNull, sql } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { olderThan, PAGE_LIMIT, toPage } from '../db/paging';
import { saveEvent } from './announce';
import { lockEvent } from './lock';
import type { StoredEvent } from './stored';
import { leaguePrice, tournaments } from './tables';

/** The operator's full price, or null while organising is free. */
export async function readLeagueFee({ db }: Context): Promise<Money | null> {
  const [row] = await db.select().from(leaguePrice);
  return row?.price ?? null;
}

/** Null or zero makes it free. Leagues that exist keep the price that they were shown. */
export async function setLeagueFee({ db }: Context, price: Money | null): Promise<void> {
  await (price?.amount
    ? db
        .insert(leaguePrice)
        .values({ price })
        .onConflictDoUpdate({ target: leaguePrice.isCurrent, set: { price } })
    : db.delete(leaguePrice));
}

export async function quoteLeagueFee(
  ctx: Context,
  organiser: Viewer,
): Promise<{ full: Money; mine: Money } | null> {
  const full = await readLeagueFee(ctx);
  const discount = organiser.isMember ? LEAGUE_FEE_DISCOUNT_PERCENT : 0;
  return full && { full, mine: percentOff(full, discount) };
}

export async function feeFor(
  ctx: Context,
  viewer: Viewer,
  form: CategorySettings,
): Promise<Money | null> {
  return formatOf(form).isLeague ? ((await quoteLeagueFee(ctx, viewer))?.mine ?? null) : null;
}

/** Never more than the builder showed. A draft's falls when its organiser joins the Club. */
export async function feeOwed(
  ctx: Context,
  organiser: Viewer,
  { leagueFee, publishedAt }: StoredEvent,
): Promise<Money | null> {
  if (!leagueFee || publishedAt) return leagueFee;
  const today = (await quoteLeagueFee(ctx, organiser))?.mine ?? null;
  const isLess =
    !today || (today.currency === leagueFee.currency && today.amount < leagueFee.amount);
  return isLess ? today : leagueFee;
}

export interface LeagueCharge {
  /** The league's. */
  id: string;
  name: string;
  organiserId: string;
  owed: Money;
  isPaid: boolean;
  since: Date;
}

const IS_CHARGED = and(isNotNull(tournaments.leagueFee), isNotNull(tournaments.publishedAt));

/** Every published league that has a fee, newest first. */
export async function listLeagueCharges(
  { db }: Context,
  cursor?: string,
): Promise<Page<LeagueCharge>> {
  const rows = await db
    .select({
      id: tournaments.id,
      name: tournaments.fullName,
      organiserId: tournaments.organiserId,
      owed: sql<Money>`${tournaments.leagueFee}`,
      isPaid: sql<boolean>`${isNotNull(tournaments.leagueFeePaidAt)}`,
      since: sql`${tournaments.publishedAt}`.mapWith(tournaments.createdAt),
    })
    .from(tournaments)
    .where(and(IS_CHARGED, olderThan(cursor, tournaments.publishedAt, tournaments.id)))
    .orderBy(desc(tournaments.publishedAt), desc(tournaments.id))
    .limit(PAGE_LIMIT);
  return toPage(rows, (row) => [row.since, row.id]);
}

export async function markLeagueFeePaid(
  ctx: Context,
  tournamentId: string,
  isPaid: boolean,
): Promise<void> {
  const league = await lockEvent(ctx, tournamentId);
  if (!league.leagueFee || !league.publishedAt) throw notFound('league');
  await saveEvent(ctx, league, { leagueFeePaidAt: isPaid ? ctx.now : null });
}
