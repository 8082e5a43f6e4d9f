/** Leaving an event after its draw. */
import { notFound, Refusal } from '@core/api/errors';
import { reinstateEntrant, withdrawEntrant } from '@core/tournament';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { lockVisible, requireEntry, requireOrganiser } from '../access';
import { requireLiveDraw } from '../phases';
import { announce, followersOf } from '../announce';
import { saveProgress } from '../lifecycle';
import { withReadableText } from '../readText';
import { stateOf, type StoredEntry, type StoredEvent } from '../stored';
import { entries } from '../tables';
import type { EntryAddress } from './organise';

/** With no viewer, it follows from a change to a player's account. */
export async function changeWithdrawal(
  ctx: Context,
  viewer: Viewer | null,
  event: StoredEvent,
  entry: StoredEntry,
  isWithdrawn: boolean,
): Promise<void> {
  const change = isWithdrawn ? withdrawEntrant : reinstateEntrant;
  const { nameOf } = await withReadableText(ctx, viewer, event);
  const changed = change(requireLiveDraw(event), entry.id, nameOf);
  if (!changed.ok) throw new Refusal('conflict', changed.reason);
  const latest = Math.max(...event.entries.map(({ withdrawalOrder }) => withdrawalOrder ?? 0));
  await ctx.db
    .update(entries)
    .set({ withdrawalOrder: isWithdrawn ? latest + 1 : null })
    .where(eq(entries.id, entry.id));
  await saveProgress(ctx, event, changed.draw);

  const by = viewer ?? undefined;
  const wording = `Your entry was ${isWithdrawn ? 'withdrawn from' : 'put back in'} {event}.`;
  await announce(ctx, event, { to: followersOf([entry]), wording, by });
  if (isWithdrawn) {
    const to = [event.organiserId];
    await announce(ctx, event, { to, wording: 'An entrant withdrew from {event}.', by });
  }
}

/** Players may withdraw themselves; only the organiser puts anyone back. */
export async function setWithdrawn(
  ctx: Context,
  viewer: Viewer,
  { id, entryId }: EntryAddress,
  isWithdrawn: boolean,
): Promise<void> {
  const event = await lockVisible(ctx, viewer, id);
  const entry = requireEntry(viewer, event, entryId);
  if (!requireLiveDraw(event).entrants.includes(entryId)) throw notFound('entrant');
  if (isWithdrawn === (stateOf(entry) === 'withdrawn')) return;
  if (!isWithdrawn) requireOrganiser(viewer, event);
  else if (event.status === 'finished') throw new Refusal('conflict', 'This event is over.');
  await changeWithdrawal(ctx, viewer, event, entry, isWithdrawn);
}
