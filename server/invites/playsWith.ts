import { SCORE_ASKED_FOR_DAYS } from '@core/schedule';
import { LEAGUE_FORMATS } from '@core/tournament';
import { subDays } from 'date-fns/subDays';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { invites, seats } from './tables';

/** Whether the other player has chosen to meet the viewer: by a yes to their match, or in a running league. */
export async function playsWith(
  { db, now }: Context,
  viewerId: string,
  otherId: string,
): Promise<boolean> {
  const { rows } = await db.execute(sql`
    select from ${seats} mine
      join ${invites} on invites.id = mine.invite_id and not invites.is_cancelled
      join ${seats} theirs on theirs.invite_id = mine.invite_id and theirs.user_id = ${otherId}
    where mine.user_id = ${viewerId} and mine.starts_at > ${subDays(now, SCORE_ASKED_FOR_DAYS)}
      and mine.answer not in ('declined', 'requested') and theirs.answer = 'accepted'
    union all
    select from entry_players mine
      join tournaments event on event.id = mine.tournament_id
      join entry_players theirs on theirs.tournament_id = event.id and theirs.user_id = ${otherId}
    where mine.user_id = ${viewerId} and event.format in ${LEAGUE_FORMATS} and event.status = 'running'
      and not exists (select from entries
        where id in (mine.entry_id, theirs.entry_id) and withdrawal_order is not null)
      and event.plan->'entrants' ?& array[mine.entry_id::text, theirs.entry_id::text]
    limit 1`);
  return rows.length > 0;
}
