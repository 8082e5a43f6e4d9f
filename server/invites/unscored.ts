/** Agreed matches that nobody has logged. */
import { notFound } from '@core/api/errors';
import type { Invite } from '@core/api/invites';
import { SCORE_ASKED_FOR_DAYS } from '@core/schedule';
import { addDays } from 'date-fns/addDays';
import { and, desc, eq, not, sql } from 'drizzle-orm';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { matches, matchPlayers } from '../matches/tables';
import { ANY_ONLOOKER, type Onlooker } from '../visibility/reach';
import { seatIs } from './news';
import { inviteColumns, toInvite } from './read';
import { isAgreedBy } from './agreed';
import { invites, seats } from './tables';

/** A result of that day and sport, sent since the start, with this player and another of the invite's. */
const IS_LOGGED = sql`exists (select from ${matchPlayers} mine
  join ${matches} on matches.id = mine.match_id and matches.status <> 'withdrawn'
  join ${matchPlayers} theirs on theirs.match_id = mine.match_id and theirs.user_id <> mine.user_id
  join ${seats} seat on seat.invite_id = invites.id and seat.user_id = theirs.user_id
  where mine.user_id = seats.user_id and mine.sport = invites.sport and mine.logged_at >= invites.starts_at
    and mine.played_on = (select (invites.starts_at at time zone time_zone)::date
      from ${cities} where id = invites.city_id))`;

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
        not(IS_LOGGED),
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
