/** A calendar holds many more matches than a schedule, so only what it says of each is read. */
import { invite } from '@core/api/invites';
import type { CalendarMatch } from '@core/calendar';
import { t } from '@core/language';
import { and, eq, gte, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { isAgreedBy, type ScheduleRange } from '../invites/agreed';
import { inviteColumns, type PlayerRow } from '../invites/read';
import { invites, seats } from '../invites/tables';
import { toPerson, type PersonRow } from '../visibility/people';
import { VIEWER_PLACEHOLDER } from '../visibility/reach';
import { limitText } from '../visibility/text/limitText';
import { withBookedFixtures } from './loadSchedule';

const plan = invite.pick({
  id: true,
  version: true,
  sport: true,
  discipline: true,
  startsAt: true,
  town: true,
  court: true,
  opening: true,
  fixture: true,
});
const other = invite.shape.others.element.pick({
  id: true,
  name: true,
  answer: true,
  isHost: true,
});
const calendarMatches = z.array(plan.extend({ others: z.array(other) }));

const OTHERS = sql<(PersonRow & Pick<PlayerRow, 'answer' | 'isHost'>)[]>`to_json(array(
  select fellow from (
    select users.id, users.name, users.photo_id as "photoId", users.pool, users.standing,
      theirs.answer, users.id = invites.host_id as "isHost"
    from seats theirs join users on users.id = theirs.user_id
    where theirs.invite_id = invites.id and theirs.user_id <> seats.user_id
    order by users.id <> invites.host_id, users.search_name) as fellow))`;

const agreedQuery = preparedOnce((db) =>
  db
    .select({ ...pick(inviteColumns, plan.keyof().options), others: OTHERS })
    .from(seats)
    .innerJoin(invites, eq(invites.id, seats.inviteId))
    .where(and(isAgreedBy(VIEWER_PLACEHOLDER), gte(seats.startsAt, sql.placeholder('since'))))
    .orderBy(seats.startsAt, seats.inviteId)
    .limit(sql.placeholder('limit'))
    .prepare('calendar_matches'),
);

async function loadAgreed(
  { db }: Context,
  owner: Viewer,
  range: ScheduleRange,
): Promise<CalendarMatch[]> {
  const rows = await agreedQuery(db).execute({ ...owner, ...range });
  return rows.map((row) => ({
    ...row,
    startsAt: row.startsAt.toISOString(),
    others: row.others.map((player) => ({ ...player, ...toPerson(owner, player) })),
    opening: row.opening && {
      ...row.opening,
      guests: row.opening.guests.map((guest) => ({ ...guest, name: guest.name || t('Guest') })),
    },
  }));
}

/** The owner's schedule, with its text as they may read it. */
export async function loadCalendarMatches(
  ctx: Context,
  owner: Viewer,
  range: ScheduleRange,
): Promise<CalendarMatch[]> {
  const matches = await withBookedFixtures(ctx, owner, range, loadAgreed(ctx, owner, range));
  return limitText(ctx, owner, calendarMatches, matches);
}
