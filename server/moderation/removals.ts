/** Takes down all that `server/reports/content.ts` shows of a thing, wherever else it is quoted too. */
import { NO_CONTACT } from '@core/api/contactDetails';
import { REMOVED_NAME } from '@core/api/texts';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import { loadViewer, type Viewer } from '../accounts/viewer';
import { unnameAmericanoGuests } from '../americanos/players';
import { closeRoom } from '../chat/rooms';
import { trips } from '../club/tables';
import type { Context } from '../context';
import { arrangePhotos } from '../courts/gallery';
import { removeCourt } from '../courts/oversight';
import { courts } from '../courts/tables';
import { unnamePlaces } from '../courts/unlistedPlaces';
import { eraseInviteTexts } from '../invites/eraseInviteTexts';
import { voidMatch } from '../matches/answers';
import { lockPlayers } from '../matches/lockPlayers';
import { lockMatch } from '../matches/store';
import { matches } from '../matches/tables';
import { removeQuotes } from '../notices/quotes';
import { replacePortrait } from '../players/portraits';
import { updateProfile } from '../players/profile';
import { categoryIdsOf } from '../tournaments/categories/read';
import { removeTournament } from '../tournaments/lifecycle';
import { entryPlayers } from '../tournaments/tables';
import { blocks } from '../visibility/tables';

export async function removeProfileContent(ctx: Context, userId: string): Promise<void> {
  const player = await loadViewer(ctx, userId);
  if (player.standing === 'deleted') return;
  await replacePortrait(ctx, userId, null);
  await updateProfile(ctx, player, { name: REMOVED_NAME, about: '' });
  await eraseInviteTexts(ctx, userId);
  await unnamePlaces(ctx, userId);
  await unnameAmericanoGuests(ctx, userId);
  await ctx.db.update(trips).set({ note: '' }).where(eq(trips.userId, userId));
  await ctx.db
    .update(blocks)
    .set({ blockedName: REMOVED_NAME })
    .where(eq(blocks.blockedId, userId));
}

export async function removeCourtContent(
  ctx: Context,
  id: string,
  operator: Viewer,
): Promise<void> {
  const name = REMOVED_NAME;
  await removeCourt(ctx, operator, id);
  await ctx.db
    .update(courts)
    .set({
      name,
      searchWords: '',
      address: '',
      about: '',
      offer: null,
      contact: NO_CONTACT,
      bookingUrl: '',
    })
    .where(eq(courts.id, id));
  await arrangePhotos(ctx, operator, id, []);
  await removeQuotes(ctx, 'court', id);
}

async function unnameGuests({ db }: Context, which: SQL): Promise<void> {
  const guest = String.raw`"guest": "([^"\\]|\\.)*"`;
  const unnamed = `"guest": "${REMOVED_NAME}"`;
  await db
    .update(matches)
    .set({
      lineUp: sql`regexp_replace(${matches.lineUp}::text, ${guest}, ${unnamed}, 'g')::jsonb`,
    })
    .where(which);
}

export async function removeMatchContent(ctx: Context, id: string): Promise<void> {
  await lockMatch(ctx, id);
  // First, so that the notices of the strike-out quote no guest.
  await unnameGuests(ctx, eq(matches.id, id));
  await removeQuotes(ctx, 'match', id);
  await voidMatch(ctx, id);
}

export async function removeEventContent(ctx: Context, id: string): Promise<void> {
  // The id itself too, since notices outlive an event that its organiser deleted.
  const ids = uniq([id, ...(await categoryIdsOf(ctx, id))]);
  const entrants = await ctx.db
    .select({ userId: entryPlayers.userId })
    .from(entryPlayers)
    .where(inArray(entryPlayers.tournamentId, ids));
  await lockPlayers(ctx, compact(entrants.map(({ userId }) => userId)));
  // By its link, since a result that was undone has no fixture, and stays with whoever wrote a note on it.
  const named = await ctx.db
    .update(matches)
    .set({ event: null })
    .where(
      inArray(
        sql`${matches.event} ->> 'link'`,
        ids.map((each) => `/tournaments/${each}`),
      ),
    )
    .returning({ id: matches.id });
  await removeTournament(ctx, id);
  await unnameGuests(
    ctx,
    inArray(
      matches.id,
      named.map((match) => match.id),
    ),
  );
  for (const each of ids) await removeQuotes(ctx, 'event', each);
}

export async function removeGroupContent(ctx: Context, id: string): Promise<void> {
  await closeRoom(ctx, id);
  await removeQuotes(ctx, 'group', id);
}
