/** Leaving an event after its draw. */
import { notFound, Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { reinstateEntrant, takesEntries, withdrawEntrant } from '@core/tournament';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { lockVisible, requireEntry, requireOrganiser } from '../access';
import { requireLiveDraw } from '../phases';
import { announce, announceDeparture, followersOf, refreshScreens } from '../announce';
import { saveProgress } from '../lifecycle';
import { readableNames } from '../readText';
import { stateOf, type StoredEntry, type StoredEvent } from '../stored';
import { entries } from '../tables';
import { recountPlaces } from './insert';
import type { EntryAddress } from './organise';

/** By a viewer, or by a change to the account with this id. */
export async function changeWithdrawal(
  ctx: Context,
  by: Viewer | { id: string },
  event: StoredEvent,
  entry: StoredEntry,
  isWithdrawn: boolean,
): Promise<void> {
  const change = isWithdrawn ? withdrawEntrant : reinstateEntrant;
  const nameOf = await readableNames(ctx, 'pool' in by ? by : null, event);
  const changed = change(requireLiveDraw(event), entry.id, nameOf);
  if (!changed.ok) throw new Refusal('conflict', changed.reason);
  const latest = Math.max(...event.entries.map(({ withdrawalOrder }) => withdrawalOrder ?? 0));
  await ctx.db
    .update(entries)
    .set({
      withdrawalOrder: isWithdrawn ? latest + 1 : null,
      keptPlace: Boolean(changed.draw.keptPlace?.includes(entry.id)),
    })
    .where(eq(entries.id, entry.id));
  if (takesEntries(event)) await recountPlaces(ctx, event);
  await saveProgress(ctx, event, changed.draw, { by });
  refreshScreens(ctx, event);

  const kind = isWithdrawn ? 'entryWithdrawn' : 'entryReinstated';
  await announce(ctx, event, { to: followersOf([entry]), kind, by });
  if (isWithdrawn) await announceDeparture(ctx, event, { entry, by, how: 'withdrew' });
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
  else if (event.status === 'finished') throw new Refusal('conflict', t('This event is over.'));
  await changeWithdrawal(ctx, viewer, event, entry, isWithdrawn);
}
