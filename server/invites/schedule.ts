import type { Invite } from '@core/api/invites';
import { MATCH_HOURS } from '@core/schedule';
import { subHours } from 'date-fns/subHours';
import { and, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Onlooker } from '../visibility/reach';
import { hasCompany, inviteColumns, toInvite } from './read';
import { invites, seats } from './tables';

const LONGEST_SCHEDULE = 100;

/** A condition on `seats` joined to `invites`: the viewer and someone else have both said yes. */
export function isAgreedBy(viewer: Onlooker): SQL {
  return sql`(${seats.userId} = ${viewer.id} and ${seats.answer} = 'accepted'
    and not ${invites.isCancelled} and ${hasCompany(viewer, sql`seat.answer = 'accepted'`)})`;
}

/** A player's agreed matches that aren't over, soonest first. */
export async function loadSchedule({ db, now }: Context, player: Onlooker): Promise<Invite[]> {
  const rows = await db
    .select(inviteColumns)
    .from(seats)
    .innerJoin(invites, eq(invites.id, seats.inviteId))
    .where(and(isAgreedBy(player), gte(seats.startsAt, subHours(now, MATCH_HOURS))))
    .orderBy(seats.startsAt, seats.inviteId)
    .limit(LONGEST_SCHEDULE);
  return rows.map((row) => toInvite(player, row, now));
}
