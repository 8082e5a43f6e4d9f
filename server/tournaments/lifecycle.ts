/** Publishing, sharing, ending and deleting an event. */
import { t } from '@core/language';
import { addsRounds, drawNews, settleDraw, type Draw, type DrawNews } from '@core/tournament';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { xor } from 'es-toolkit';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { publicSlugFor } from '../http/publicSlug';
import type { KindAbout } from '../notices/kinds';
import { reports } from '../reports/tables';
import { links } from '../visibility/tables';
import { lockOwn } from './access';
import { loadCategories } from './categories/read';
import { callOffPlans } from './draws/callOffPlans';
import { releaseMatches } from './draws/releaseMatches';
import { requireDraw, requireNoResult, requireNotPast } from './phases';
import {
  announce,
  announceToEvent,
  followersIn,
  followersOf,
  notifyInTime,
  quoteOf,
  saveEvent,
} from './announce';
import { feeOwed } from './leagueFee';
import { lockEvent } from './lock';
import type { StoredEvent } from './stored';
import { entries, tournaments } from './tables';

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
  await saveEvent(ctx, event, { publicSlug: publicSlugFor(event, isOn) });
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
  const winners = endsNow ? leaders : champions;
  const crowned = event.entries.filter((entry) => entry.isChampion).map(({ id }) => id);
  const status = isOver || endsNow ? 'finished' : 'running';
  const isCutShort = endsNow && !isOver;
  const isAsBefore = status === event.status && isCutShort === event.isCutShort;
  if (isAsBefore && xor(winners, crowned).length === 0) return;
  const isChampion = sql`(${inArray(entries.id, winners)})`;
  await ctx.db
    .update(entries)
    .set({ isChampion })
    .where(and(eq(entries.tournamentId, event.id), ne(entries.isChampion, isChampion)));
  await saveEvent(ctx, event, { status, isCutShort });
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

async function releaseFixtures(ctx: Context, category: StoredEvent): Promise<void> {
  await callOffPlans(ctx, category.id);
  await releaseMatches(ctx, category);
}

const CALLED_OFF = { kind: 'eventCalledOff', link: '/tournaments' } as const;

/** The second category comes to stand for the event, in its links and reports too. */
async function replaceFirstCategory({ db }: Context, first: StoredEvent): Promise<void> {
  const { id } = first.categories[1];
  await db.update(links).set({ subjectId: id }).where(eq(links.subjectId, first.id));
  // In two steps, since only one row at a time may hold the public link.
  await db
    .update(tournaments)
    .set({ firstCategoryId: id })
    .where(eq(tournaments.eventId, first.id));
  await db
    .update(tournaments)
    .set({ firstCategoryId: null, revision: first.revision })
    .where(eq(tournaments.id, id));
  await db
    .update(reports)
    .set({ subjectId: id })
    .where(and(eq(reports.accusedId, first.organiserId), eq(reports.subjectId, first.id)));
}

/** One without results. The event goes on in its other categories, if it has any. */
export async function removeCategory(ctx: Context, category: StoredEvent): Promise<void> {
  const { id, eventId, organiserId, categories } = category;
  const entrants = followersOf(category.entries).filter((userId) => userId !== organiserId);
  await notifyInTime(ctx, category, entrants, { ...CALLED_OFF, event: quoteOf(category) });
  await releaseFixtures(ctx, category);
  if (id === eventId && categories.length > 1) await replaceFirstCategory(ctx, category);
  await ctx.db.delete(tournaments).where(eq(tournaments.id, id));
}

/** Every category, whatever its state, and nothing if it is gone. Where there are results, the caller has locked their players. */
export async function removeTournament(ctx: Context, id: string): Promise<void> {
  if ((await ctx.db.$count(tournaments, eq(tournaments.id, id))) === 0) return;
  const event = await lockEvent(ctx, id);
  const categories = await loadCategories(ctx, event);
  await announceToEvent(ctx, categories, CALLED_OFF, (category) => followersOf(category.entries));
  for (const category of categories) await releaseFixtures(ctx, category);
  await ctx.db.delete(tournaments).where(eq(tournaments.eventId, event.eventId));
}

export async function deleteTournament(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  for (const category of await loadCategories(ctx, await lockOwn(ctx, viewer, id))) {
    requireNoResult(category, t('An event with results can’t be deleted. End it early instead.'));
  }
  await removeTournament(ctx, id);
}
