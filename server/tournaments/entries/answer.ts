/** Saying yes or no to an entry, and leaving, before the draw. */
import { takesEntries } from '@core/tournament';
import { and, eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { isInvitedTo, lockVisible, organises, requireEntry } from '../access';
import { requireTakingEntries, requireUndrawn } from '../phases';
import { announce, announceDeparture, followersOf } from '../announce';
import { stateOf, type StoredEntry, type StoredEvent } from '../stored';
import { entries, entryPlayers } from '../tables';
import { recountPlaces } from './insert';
import type { EntryAddress } from './organise';

export async function acceptEntry(
  ctx: Context,
  viewer: Viewer,
  { id, entryId }: EntryAddress,
): Promise<void> {
  const event = await lockVisible(ctx, viewer, id);
  const entry = requireEntry(viewer, event, entryId);
  if (stateOf(entry) === 'in') return;
  requireTakingEntries(event);
  if (!entry.isAccepted && organises(viewer, event)) {
    await ctx.db.update(entries).set({ isAccepted: true }).where(eq(entries.id, entryId));
    const kind = 'entryAccepted';
    await announce(ctx, event, { to: followersOf([entry]), kind, by: viewer });
  }
  if (isInvitedTo(viewer, entry)) {
    await ctx.db
      .update(entryPlayers)
      .set({ hasAgreed: true })
      .where(and(eq(entryPlayers.entryId, entryId), eq(entryPlayers.userId, viewer.id)));
    const to = uniq([event.organiserId, ...followersOf([entry])]);
    await announce(ctx, event, { to, kind: 'entryAgreed', actorId: viewer.id, by: viewer });
  }
  await recountPlaces(ctx, event);
}

/** A pair goes as a whole. */
export async function dropEntry(
  ctx: Context,
  by: { id: string },
  event: StoredEvent,
  entry: StoredEntry,
): Promise<void> {
  await ctx.db.delete(entries).where(eq(entries.id, entry.id));
  if (takesEntries(event)) await recountPlaces(ctx, event);
  const kind = entry.isAccepted ? 'entryRemoved' : 'entryDeclined';
  await announce(ctx, event, { to: followersOf([entry]), kind, by });
  const how = isInvitedTo(by, entry) ? 'declined' : 'left';
  await announceDeparture(ctx, event, { entry, by, how });
}

export async function removeEntry(
  ctx: Context,
  viewer: Viewer,
  { id, entryId }: EntryAddress,
): Promise<void> {
  const event = await lockVisible(ctx, viewer, id);
  if (!event.entries.some((entry) => entry.id === entryId)) return;
  const entry = requireEntry(viewer, event, entryId);
  if (event.plan?.entrants.includes(entryId)) requireUndrawn(event);
  await dropEntry(ctx, viewer, event, entry);
}
