/** Agreed matches that nobody has logged. */
import { notFound } from '@core/api/errors';
import type { Invite } from '@core/api/invites';
import { SCORE_ASKED_FOR_DAYS } from '@core/schedule';
import { addDays } from 'date-fns/addDays';
import { and, desc, eq, not, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { ANY_ONLOOKER, type Onlooker } from '../visibility/reach';
import { seatIs } from './news';
import { HAS_RESULT, inviteColumns, toInvite } from './read';
import { isAgreedBy } from './agreed';
import { invites, seats } from './tables';

const unscoredQuery = preparedOnce((db) =>
  db
    .select(inviteColumns)
    .from(seats)
    .innerJoin(invites, eq(invites.id, seats.inviteId))
    .where(
      and(
        isAgreedBy(ANY_ONLOOKER),
        sql`${seats.startsAt} between ${sql.placeholder('from')} and ${sql.placeholder('to')}`,
        not(seats.isScoreSkipped),
        not(HAS_RESULT),
      ),
    )
    .orderBy(desc(seats.startsAt))
    .prepare('unscored'),
);

/** It reaches a day ahead, so that the app can ask for a score with no signal at the court. */
export async function loadUnscored({ db, now }: Context, player: Onlooker): Promise<Invite[]> {
  const rows = await unscoredQuery(db).execute({
    ...player,
    from: addDays(now, -SCORE_ASKED_FOR_DAYS),
    to: addDays(now, 1),
  });
  return rows.map((row) => toInvite(player, row, now));
}

export async function skipScore(ctx: Context, player: Onlooker, inviteId: string): Promise<void> {
  const { rowCount } = await ctx.db
    .update(seats)
    .set({ isScoreSkipped: true })
    .where(seatIs(inviteId, player.id));
  if (!rowCount) throw notFound('match');
  ctx.tell([player.id], { type: 'changed' });
}
