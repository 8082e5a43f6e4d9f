/** What only the organiser does with entries. */
import { notFound, Refusal } from '@core/api/errors';
import type { NewEntrant } from '@core/api/tournamentEntries';
import { t } from '@core/language';
import { MOST_ENTRANTS } from '@core/tournament';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { lockOwn, requireEntry } from '../access';
import { guestFinder, playersOf } from '../categories/guests';
import { loadCategories } from '../categories/read';
import { requireTakingEntries, requireUndrawn } from '../phases';
import { refreshScreens, saveEvent } from '../announce';
import { entries, entryPlayers } from '../tables';
import { insertEntries, toNewPlayer } from './insert';

export interface EntryAddress {
  id: string;
  entryId: string;
}

/** A list that brings seeds turns the event to seeding by hand. */
export async function addEntrants(
  ctx: Context,
  viewer: Viewer,
  id: string,
  entrants: NewEntrant[],
  addsPlaces: boolean = false,
): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  requireTakingEntries(event);
  const drafts = entrants.map(({ players, seed }) => ({
    players: players.map((player) => toNewPlayer(viewer, player)),
    isAccepted: true,
    seed,
  }));
  if (
    event.pool === 'youth' &&
    drafts.some(({ players }) => players.some(({ userId }) => userId))
  ) {
    throw new Refusal('forbidden', t('In a youth event, guardians enter their own children.'));
  }
  const seeds = [...event.entries, ...entrants].flatMap(({ seed }) => seed ?? []);
  const repeated = seeds.find((seed, at) => seeds.indexOf(seed) < at);
  if (repeated) throw new Refusal('conflict', t('Seed {seed} is taken.', { seed: repeated }));
  const needed = event.entrantCount + entrants.length;
  if (needed > MOST_ENTRANTS)
    throw new Refusal(
      'conflict',
      t('An event takes at most {max} entrants.', { max: MOST_ENTRANTS }),
    );
  const places = addsPlaces ? Math.max(event.places, needed) : event.places;
  await insertEntries(ctx, viewer, { ...event, places }, drafts);
  await saveEvent(ctx, event, {
    places,
    seeding: !event.plan && entrants.some(({ seed }) => seed) ? 'hand' : event.seeding,
  });
}

export async function setSeeds(
  ctx: Context,
  viewer: Viewer,
  id: string,
  entryIds: (string | null)[],
): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  requireUndrawn(event);
  const seeded = entryIds.map((entryId) => entryId && requireEntry(viewer, event, entryId).id);
  await ctx.db
    .update(entries)
    .set({ seed: sql`array_position(${sql.param(seeded)}::uuid[], ${entries.id})` })
    .where(eq(entries.tournamentId, id));
  await saveEvent(ctx, event, { seeding: 'hand' });
}

/** A name that another category has makes the two one person, as it would have when they were added. */
export async function renameGuest(
  ctx: Context,
  viewer: Viewer,
  { id, entryId }: EntryAddress,
  { seat, name, isSomeoneElse }: { seat: number; name: string; isSomeoneElse?: boolean },
): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  const guest = requireEntry(viewer, event, entryId).players[seat];
  if (guest?.account !== null) throw notFound('guest');
  const categories = await loadCategories(ctx, event);
  const theirs = isSomeoneElse
    ? [event]
    : categories.filter((one) =>
        playersOf(one).some(({ personId }) => personId === guest.personId),
      );
  const personId =
    guestFinder(categories, theirs)(name) ?? (isSomeoneElse ? randomUUID() : guest.personId);
  await ctx.db
    .update(entryPlayers)
    .set({ name, personId })
    .where(
      and(
        inArray(
          entryPlayers.tournamentId,
          theirs.map((category) => category.id),
        ),
        eq(entryPlayers.personId, guest.personId),
        isNull(entryPlayers.userId),
      ),
    );
  for (const category of theirs) refreshScreens(ctx, category);
}
