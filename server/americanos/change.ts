import type { ChangeForm } from '@core/api/americanos';
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { changeAmericano, type AmericanoChange } from '@core/tournament/americano';
import { eq } from 'drizzle-orm';
import { isEqual, pick } from 'es-toolkit';
import type { Context } from '../context';
import { publicSlugFor } from '../http/publicSlug';
import type { ViewerRef } from '../visibility/reach';
import { holdsOthersScores, lockOwn, lockVisible, mayChange, tellEveryone } from './access';
import { insertPlayers, toStoredPlayers } from './players';
import type { StoredAmericano, StoredPlayer } from './stored';
import { americanoPlayers, americanos } from './tables';

async function withStoredPlayer(
  ctx: Context,
  viewer: ViewerRef,
  { gameId }: StoredAmericano,
  form: ChangeForm,
): Promise<AmericanoChange<StoredPlayer>> {
  if (form.kind !== 'join') return form;
  const [player] = await toStoredPlayers(ctx, viewer, gameId, [form.player]);
  return { ...form, player };
}

export async function saveChange(
  ctx: Context,
  viewer: ViewerRef,
  id: string,
  form: ChangeForm,
): Promise<StoredAmericano> {
  const before = await lockVisible(ctx, viewer, id);
  if (!mayChange(ctx, viewer, before))
    throw new Refusal('conflict', t('This can’t be changed any more.'));
  const change = await withStoredPlayer(ctx, viewer, before, form);
  const after = changeAmericano(before, change);
  if (isEqual(before, after)) return before;

  if (change.kind === 'join')
    await insertPlayers(ctx, viewer, id, [change.player], before.players.length);
  if (change.kind === 'leave') {
    await ctx.db
      .update(americanoPlayers)
      .set({ hasLeft: change.hasLeft })
      .where(eq(americanoPlayers.id, change.playerId));
  }
  await ctx.db
    .update(americanos)
    .set({ ...pick(after, ['courts', 'roundCount', 'rounds', 'isCutShort']), changedAt: ctx.now })
    .where(eq(americanos.id, id));
  await tellEveryone(ctx, after);
  return after;
}

export async function setAmericanoLink(
  ctx: Context,
  viewer: ViewerRef,
  id: string,
  isOn: boolean,
): Promise<void> {
  const stored = await lockOwn(ctx, viewer, id);
  await ctx.db
    .update(americanos)
    .set({ publicSlug: publicSlugFor(stored, isOn && stored.pool === 'adult') })
    .where(eq(americanos.id, id));
  await tellEveryone(ctx, stored);
}

export async function deleteAmericano(ctx: Context, viewer: ViewerRef, id: string): Promise<void> {
  const stored = await lockOwn(ctx, viewer, id);
  if (holdsOthersScores(stored))
    throw new Refusal('conflict', t('Other players have scores in it, so it stays.'));
  await ctx.db.delete(americanos).where(eq(americanos.id, id));
  await tellEveryone(ctx, stored);
}
