import type { Invite } from '@core/api/invites';
import { MATCH_HOURS } from '@core/schedule';
import { subHours } from 'date-fns/subHours';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { ANY_ONLOOKER, type Onlooker } from '../visibility/reach';
import { hasCompany, inviteColumns, toInvite } from './read';
import { invites, seats } from './tables';

const LONGEST_SCHEDULE = 100;

/** A condition on `seats` joined to `invites`: the viewer and someone else have both said yes. */
export function isAgreedBy(viewer: Onlooker): SQL {
  return sql`(${seats.userId} = ${viewer.id} and ${seats.answer} = 'accepted'
    and not ${invites.isCancelled} and ${hasCompany(viewer, sql`seat.answer = 'accepted'`)})`;
}

const scheduleQuery = preparedOnce((db) =>
  db
    .select(inviteColumns)
    .from(seats)
    .innerJoin(invites, eq(invites.id, seats.inviteId))
    .where(and(isAgreedBy(ANY_ONLOOKER), sql`${seats.startsAt} >= ${sql.placeholder('since')}`))
    .orderBy(seats.startsAt, seats.inviteId)
    .limit(LONGEST_SCHEDULE)
    .prepare('schedule'),
);

/** A player's agreed matches that aren't over, soonest first. */
export async function loadSchedule({ db, now }: Context, player: Onlooker): Promise<Invite[]> {
  const rows = await scheduleQuery(db).execute({ ...player, since: subHours(now, MATCH_HOURS) });
  return rows.map((row) => toInvite(player, row, now));
}
