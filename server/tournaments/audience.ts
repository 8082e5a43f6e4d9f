/** Who sees an event besides its organiser and entrants. Lists, the event and its page all go by this. */
import { EARLY_ACCESS_HOURS } from '@core/club';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { tournaments } from './tables';

/** `paused` while its organiser isn't an adult in good standing. A draw outlasts that, since others played in it. */
export type Audience = 'paused' | 'draft' | 'members' | 'everyone';

type Now = Date | Placeholder;

const audience = (now: Now): SQL => sql`case
  when ${tournaments.plan} is not null then 'everyone'
  when (select (standing, users.pool) <> ('active', 'adult') from users where users.id = tournaments.organiser_id) then 'paused'
  when ${tournaments.status} = 'draft' then 'draft'
  when ${tournaments.hasEarlyAccess}
    and ${tournaments.publishedAt} + make_interval(hours => ${EARLY_ACCESS_HOURS}) > ${now} then 'members'
  else 'everyone' end`;

export function audienceAt(now: Now): SQL<Audience> {
  return sql`(${audience(now)})`;
}

export function audiencesOf({ isMember }: { isMember: boolean }): Audience[] {
  return isMember ? ['everyone', 'members'] : ['everyone'];
}

export function showsTo(audiences: Audience[] | Placeholder, now: Now): SQL {
  // Compared outside a subquery, the planner takes it for rare and sorts the whole city.
  return sql`(select ${audience(now)} = any(${sql.param(audiences)}::text[]))`;
}
