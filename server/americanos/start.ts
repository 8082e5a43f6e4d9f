import type { AmericanoForm } from '@core/api/americanos';
import { notFound } from '@core/api/errors';
import { t } from '@core/language';
import { isOver, startAmericano } from '@core/tournament/americano';
import { min } from 'date-fns/min';
import { eq } from 'drizzle-orm';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Context } from '../context';
import { lockByName } from '../db/lockByName';
import type { ViewerRef } from '../visibility/reach';
import { loadVisible, tellEveryone } from './access';
import { findOwnGame } from './game';
import { insertPlayers, toStoredPlayers } from './players';
import { findAmericanos, type StoredAmericano } from './stored';
import { americanos } from './tables';

const STARTS: Allowance = {
  name: 'americanos',
  uses: 20,
  minutes: MINUTES_IN_DAY,
  reason: () => t('You’ve started many Americanos today. Try again tomorrow.'),
};

/** Of players who start one for their game at the same moment, all get the first. */
export async function createAmericano(
  ctx: Context,
  viewer: ViewerRef,
  form: AmericanoForm,
): Promise<StoredAmericano> {
  const { id, startedOfflineAt } = form;
  await lockByName(ctx.db, `americano:${form.gameId ?? id}`);
  if ((await ctx.db.$count(americanos, eq(americanos.id, id))) > 0)
    return loadVisible(ctx, viewer, id);

  const game = form.gameId ? await findOwnGame(ctx, viewer, form.gameId) : undefined;
  if (form.gameId && !startedOfflineAt) {
    if (!game) throw notFound('match');
    const ofGame = await findAmericanos(ctx, eq(americanos.gameId, game.id));
    const running = ofGame.find((other) => !isOver(other));
    if (running) return running;
  }

  await spendAllowance(ctx, STARTS, viewer.id);
  const gameId = game?.id ?? null;
  const players = await toStoredPlayers(ctx, viewer, gameId, form.players);
  const [row] = await ctx.db
    .insert(americanos)
    .values({
      ...startAmericano(form, players, form.firstRound),
      id,
      gameId,
      starterId: viewer.id,
      pool: viewer.pool,
      sport: game?.sport ?? form.sport,
      startedAt: min([startedOfflineAt ?? ctx.now, ctx.now]),
      changedAt: ctx.now,
    })
    .returning();
  await insertPlayers(ctx, viewer, id, players, 0);
  const stored = { ...row, players };
  await tellEveryone(ctx, stored);
  return stored;
}
