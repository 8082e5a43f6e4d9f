/** Takes down all that `server/reports/content.ts` shows of a thing, wherever else it is quoted too. */
import { NO_CONTACT } from '@core/api/contactDetails';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { loadViewer, type Viewer } from '../accounts/viewer';
import { closeRoom } from '../chat/rooms';
import { trips } from '../club/tables';
import type { Context } from '../context';
import { arrangePhotos } from '../courts/gallery';
import { removeCourt } from '../courts/oversight';
import { courts } from '../courts/tables';
import { invites } from '../invites/tables';
import { voidMatch } from '../matches/answers';
import { matches } from '../matches/tables';
import { replaceQuotes } from '../notices/quotes';
import { replacePortrait } from '../players/portraits';
import { updateProfile } from '../players/profile';
import { removeTournament } from '../tournaments/lifecycle';
import { fixtures } from '../tournaments/tables';
import { blocks } from '../visibility/tables';

const UNNAMED_PLAYER = 'Unnamed player';

export async function removeProfileContent(ctx: Context, userId: string): Promise<void> {
  const player = await loadViewer(ctx, userId);
  if (player.standing === 'deleted') return;
  await replacePortrait(ctx, userId, null);
  await updateProfile(ctx, player, { name: UNNAMED_PLAYER, about: '' });
  await ctx.db.update(invites).set({ note: '' }).where(eq(invites.hostId, userId));
  await ctx.db.update(trips).set({ note: '' }).where(eq(trips.userId, userId));
  await ctx.db
    .update(blocks)
    .set({ blockedName: UNNAMED_PLAYER })
    .where(eq(blocks.blockedId, userId));
}

export async function removeCourtContent(
  ctx: Context,
  id: string,
  operator: Viewer,
): Promise<void> {
  const name = 'Removed court';
  await removeCourt(ctx, operator, id);
  await ctx.db
    .update(courts)
    .set({
      name,
      searchWords: ' removed court',
      address: '',
      about: '',
      offer: null,
      contact: NO_CONTACT,
    })
    .where(eq(courts.id, id));
  await arrangePhotos(ctx, operator, id, []);
  await replaceQuotes(ctx, 'court', { id, name });
}

async function unnameGuests({ db }: Context, which: SQL): Promise<void> {
  const guest = String.raw`"guest": "([^"\\]|\\.)*"`;
  await db
    .update(matches)
    .set({
      lineUp: sql`regexp_replace(${matches.lineUp}::text, ${guest}, '"guest": "Guest"', 'g')::jsonb`,
    })
    .where(which);
}

export async function removeMatchContent(ctx: Context, id: string): Promise<void> {
  await voidMatch(ctx, id);
  await unnameGuests(ctx, eq(matches.id, id));
}

export async function removeEventContent(ctx: Context, id: string): Promise<void> {
  const name = 'Removed event';
  const isOfEvent = inArray(
    matches.fixtureId,
    ctx.db.select({ id: fixtures.id }).from(fixtures).where(eq(fixtures.tournamentId, id)),
  );
  await unnameGuests(ctx, isOfEvent);
  await ctx.db
    .update(matches)
    .set({ event: sql`${matches.event} || ${JSON.stringify({ name })}` })
    .where(isOfEvent);
  await removeTournament(ctx, id);
  await replaceQuotes(ctx, 'event', { id, name });
  await replaceQuotes(ctx, 'fixtureCourt', { id, name: '' });
}

export async function removeGroupContent(ctx: Context, id: string): Promise<void> {
  await closeRoom(ctx, id);
  await replaceQuotes(ctx, 'group', { id, name: 'Removed group' });
}
