/** Publishing, sharing, ending and deleting an event. */
import { t } from '@core/language';
import { addsRounds, drawNews, settleDraw, type Draw, type DrawNews } from '@core/tournament';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import type { KindAbout } from '../notices/kinds';
import { lockOwn } from './access';
import { callOffPlans } from './draws/callOffPlans';
import { releaseMatches } from './draws/releaseMatches';
import { requireDraw, requireNoResult, requireNotPast } from './phases';
import { announce, followersIn, followersOf, notifyInTime, saveEvent } from './announce';
import { feeOwed } from './leagueFee';
import { lockEvent, type StoredEvent } from './stored';
import { entries, tournaments } from './tables';

const SLUG_BYTES = 10;

/** What is fixed when a draft goes public, whether it is opened or drawn. */
export async function publication(
  ctx: Context,
  organiser: Viewer,
  event: StoredEvent,
): Promise<Pick<StoredEvent, 'publishedAt' | 'leagueFee'>> {
  return {
    publishedAt: event.publishedAt ?? ctx.now,
    leagueFee: await feeOwed(ctx, organiser, event),
  };
}

export async function publishTournament(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  if (event.status !== 'draft') return;
  requireNotPast(ctx, event);
  await saveEvent(ctx, event, { status: 'open', ...(await publication(ctx, viewer, event)) });
}

/** A link that was turned off stays dead: turning it on again makes a new one. */
export async function setPublicLink(
  ctx: Context,
  viewer: Viewer,
  id: string,
  isOn: boolean,
): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  const publicSlug = isOn ? (event.publicSlug ?? randomBytes(SLUG_BYTES).toString('hex')) : null;
  await saveEvent(ctx, event, { publicSlug });
}

const NEWS = {
  wonWalkover: 'walkoverWon',
  lostWalkover: 'walkoverLost',
  mustPlay: 'walkoverUndone',
  rearranged: 'bracketChanged',
  movedUp: 'movedUpToKnockout',
} satisfies Record<keyof DrawNews, KindAbout<'event'>>;

/** Follows every change to a draw: tells of walkovers, crowns winners and finishes the event, or the reverse. */
export async function saveProgress(
  ctx: Context,
  event: StoredEvent,
  draw: Draw,
  { endsNow = false, by = event.organiser }: { endsNow?: boolean; by?: { id: string } } = {},
): Promise<void> {
  for (const [change, ids] of Object.entries(drawNews(requireDraw(event), draw))) {
    const to = followersOf(event.entries.filter(({ id }) => ids.includes(id)));
    await announce(ctx, event, { to, kind: NEWS[change as keyof DrawNews], by });
  }
  const { outcomes, isOver, leaders, champions } = settleDraw(draw);
  await callOffPlans(ctx, event.id, (no) => endsNow || outcomes[no].state !== 'ready');
  const isChampion = sql`(${inArray(entries.id, endsNow ? leaders : champions)})`;
  await ctx.db
    .update(entries)
    .set({ isChampion })
    .where(and(eq(entries.tournamentId, event.id), ne(entries.isChampion, isChampion)));
  const status = isOver || endsNow ? 'finished' : 'running';
  await saveEvent(ctx, event, { status, isCutShort: endsNow && !isOver });
}

/** A league that ends early is won by whoever leads it; an unplayed final by nobody. */
export async function cutShort(
  ctx: Context,
  viewer: Viewer,
  id: string,
  isCutShort: boolean,
): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  const draw = requireDraw(event);
  if (isCutShort ? event.status === 'finished' : !event.isCutShort) return;
  await saveProgress(ctx, event, draw, { endsNow: isCutShort });
  const ended = addsRounds(event) ? 'eventEnded' : 'eventCutShort';
  const kind = isCutShort ? ended : 'eventResumed';
  await announce(ctx, event, { to: followersIn(event), kind, by: viewer });
}

/** Whatever state it is in, and nothing if it is gone. Where it has results, the caller has locked its players. */
export async function removeTournament(ctx: Context, id: string): Promise<void> {
  if ((await ctx.db.$count(tournaments, eq(tournaments.id, id))) === 0) return;
  const event = await lockEvent(ctx, id);
  const entrants = followersOf(event.entries).filter((userId) => userId !== event.organiserId);
  await notifyInTime(ctx, event, entrants, {
    kind: 'eventCalledOff',
    event,
    link: '/tournaments',
  });
  await callOffPlans(ctx, id);
  await releaseMatches(ctx, event);
  await ctx.db.delete(tournaments).where(eq(tournaments.id, id));
}

export async function deleteTournament(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  requireNoResult(event, t('An event with results can’t be deleted. End it early instead.'));
  await removeTournament(ctx, id);
}
