/** Publishing, sharing, ending and deleting an event. */
import { settleDraw, type Draw } from '@core/tournament';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { notify } from '../notices/notify';
import { lockOwn } from './access';
import { callOffPlans } from './draws/callOffPlans';
import { requireDraw, requireNoResult } from './phases';
import { followersOf, refreshScreens, saveEvent } from './announce';
import { lockEvent, type StoredEvent } from './stored';
import { entries, tournaments } from './tables';

const SLUG_BYTES = 10;

export async function publishTournament(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  if (event.status === 'draft')
    await saveEvent(ctx, event, { status: 'open', publishedAt: ctx.now });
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

/** Finishes the event and crowns its winners, or the reverse, as its draw now stands. */
export async function saveProgress(
  ctx: Context,
  event: StoredEvent,
  draw: Draw,
  endsNow: boolean = false,
): Promise<void> {
  const { outcomes, isOver, leaders } = settleDraw(draw);
  await callOffPlans(ctx, event.id, (no) => endsNow || outcomes[no].state !== 'ready');
  const status = isOver || endsNow ? 'finished' : 'running';
  if (status === 'running' && event.status === 'running') return refreshScreens(ctx, event);
  const isChampion = sql`(${inArray(entries.id, status === 'finished' ? leaders : [])})`;
  await ctx.db
    .update(entries)
    .set({ isChampion })
    .where(and(eq(entries.tournamentId, event.id), ne(entries.isChampion, isChampion)));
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
  await saveProgress(ctx, event, requireDraw(event), isCutShort);
}

/** Whatever state it is in, and nothing if it is gone. Matches that came from it stay. */
export async function removeTournament(ctx: Context, id: string): Promise<void> {
  if ((await ctx.db.$count(tournaments, eq(tournaments.id, id))) === 0) return;
  const event = await lockEvent(ctx, id);
  const entrants = followersOf(event.entries).filter((userId) => userId !== event.organiserId);
  await notify(ctx, entrants, {
    wording: '{event} was called off.',
    quotes: { event },
    link: '/tournaments',
  });
  await callOffPlans(ctx, id);
  await ctx.db.delete(tournaments).where(eq(tournaments.id, id));
}

export async function deleteTournament(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  requireNoResult(event, 'An event with results can’t be deleted. End it early instead.');
  await removeTournament(ctx, id);
}
