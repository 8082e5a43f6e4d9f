/** Gives a guest's place in an event to an account, with the results that it has so far. */
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { settleDraw } from '@core/tournament';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { loadViewer, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { claimFixturePlace, type ClaimAnswer } from '../matches/claim';
import { lockPlayers } from '../matches/lockPlayers';
import { announce, followersOf, refreshScreens } from '../tournaments/announce';
import { loadCategories, readCategories } from '../tournaments/categories/read';
import { lineUpBetween, sendToPlayers } from '../tournaments/draws/sendToPlayers';
import { loadEvent } from '../tournaments/load';
import { lockEvent } from '../tournaments/lock';
import { accountIdsOf, drawOf, type StoredEvent } from '../tournaments/stored';
import { entryPlayers, fixtures } from '../tournaments/tables';
import { blockedWith } from '../visibility/reach';
import { deadLink } from './targets/target';

type Guest = Pick<typeof entryPlayers.$inferSelect, 'entryId' | 'seat' | 'name'>;

async function claimResults(
  ctx: Context,
  viewer: Viewer,
  before: StoredEvent,
  event: StoredEvent,
  { entryId, seat }: Guest,
  answer: ClaimAnswer,
): Promise<void> {
  const draw = drawOf(event);
  if (!draw) return;
  const { outcomes } = settleDraw(draw);
  const organiser = await loadViewer(ctx, event.organiserId);
  const saved = await ctx.db
    .select()
    .from(fixtures)
    .where(eq(fixtures.tournamentId, event.id))
    .orderBy(fixtures.no);
  for (const fixture of saved) {
    // A player's log may be waiting for the organiser, with no result in the draw yet.
    const { a, b } = fixture.result ?? outcomes[fixture.no];
    if (!a || !b || ![a, b].includes(entryId)) continue;
    const place = { side: a === entryId ? 'a' : 'b', index: seat } as const;
    const drawn = lineUpBetween(before, { a, b });
    if (!(await claimFixturePlace(ctx, viewer.id, fixture.id, drawn, place, answer)))
      await sendToPlayers(ctx, organiser, event, fixture, answer);
  }
}

/** In a category besides the link's own. Anyone can type a name into a request, so it must be accepted. */
async function isAlsoClaimed(
  ctx: Context,
  viewer: Viewer,
  { entries }: StoredEvent,
  { entryId }: Guest,
): Promise<boolean> {
  const entry = entries.find(({ id }) => id === entryId)!;
  if (!entry.isAccepted || accountIdsOf(entries).includes(viewer.id)) return false;
  return (await blockedWith(ctx, [viewer.id], accountIdsOf([entry]))).length === 0;
}

/** The organiser's link claims a guest in all their categories. A partner's is for their own, since they can type any name. */
export async function claimEntry(
  ctx: Context,
  viewer: Viewer,
  sender: { id: string },
  seen: StoredEvent,
  guest: Guest,
  answer: ClaimAnswer,
): Promise<void> {
  const entered = (await readCategories(ctx, seen)).flatMap(({ entries }) => entries);
  await lockPlayers(ctx, [viewer.id, ...accountIdsOf(entered)]);
  const categories = await loadCategories(ctx, await lockEvent(ctx, seen.id));
  const { entryId, seat, name, userId, personId } = entryPlayers;
  const isAt = (place: Guest) => and(eq(entryId, place.entryId), eq(seat, place.seat));
  const person = ctx.db
    .select({ personId })
    .from(entryPlayers)
    .where(and(isAt(guest), eq(name, guest.name), isNull(userId)));
  const places = await ctx.db
    .select()
    .from(entryPlayers)
    .where(
      and(
        inArray(
          entryPlayers.tournamentId,
          sender.id === seen.organiserId ? categories.map(({ id }) => id) : [seen.id],
        ),
        inArray(personId, person),
        isNull(userId),
      ),
    );
  if (places.length === 0) throw deadLink();

  for (const place of places) {
    const before = categories.find(({ id }) => id === place.tournamentId)!;
    if (before.id !== seen.id && !(await isAlsoClaimed(ctx, viewer, before, place))) continue;
    if (accountIdsOf(before.entries).includes(viewer.id))
      throw new Refusal('conflict', t('A player can only be entered once.'));
    await ctx.db.update(entryPlayers).set({ userId: viewer.id, name: '' }).where(isAt(place));
    const event = await loadEvent(ctx, before.id);
    await claimResults(ctx, viewer, before, event, place, answer);
    const pair = event.entries.filter(({ id }) => id === place.entryId);
    const to = uniq([event.organiserId, ...followersOf(pair)]);
    await announce(ctx, event, { to, kind: 'entryClaimed', actorId: viewer.id, by: viewer });
    refreshScreens(ctx, event);
  }
}
