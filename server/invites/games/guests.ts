/** Places that a host keeps for people without an account. */
import { Refusal } from '@core/api/errors';
import type { GuestForm } from '@core/api/games';
import { addGuestRefusal } from '@core/invites';
import { t } from '@core/language';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { ViewerRef } from '../../visibility/reach';
import { changePlacesLeft } from '../places';
import { toInvite, type InviteRow } from '../read';
import { gameGuests } from '../tables';
import { lockHosted } from './lockHosted';

/** The places that each new date starts with taken: the host's, and the weekly guests'. */
export function placesKeptWeekly({ opening }: InviteRow): number {
  return 1 + opening!.guests.filter(({ isRegular }) => isRegular).length;
}

export async function addGuest(
  ctx: Context,
  host: ViewerRef,
  inviteId: string,
  { name, isRegular }: GuestForm,
): Promise<void> {
  const row = await lockHosted(ctx, host, inviteId);
  if (row.opening.guests.some((guest) => guest.name.toLowerCase() === name.toLowerCase()))
    throw new Refusal('conflict', t('A guest has this name already. Add a surname.'), 'name');
  const refusal = addGuestRefusal(toInvite(host, row, ctx.now), host.pool, ctx.now);
  if (refusal) throw refusal;
  if (isRegular && placesKeptWeekly(row) >= row.opening.places)
    throw new Refusal('conflict', t('There isn’t room for that many players.'), 'isRegular');
  await ctx.db.insert(gameGuests).values({ inviteId, name, isRegular, addedById: host.id });
  await changePlacesLeft(ctx, row, -1);
}

export async function removeGuest(
  ctx: Context,
  host: ViewerRef,
  inviteId: string,
  guestId: string,
): Promise<void> {
  const row = await lockHosted(ctx, host, inviteId);
  const { rowCount } = await ctx.db
    .delete(gameGuests)
    .where(and(eq(gameGuests.id, guestId), eq(gameGuests.inviteId, inviteId)));
  if (rowCount) await changePlacesLeft(ctx, row, 1);
}
