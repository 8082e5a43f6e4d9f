/** Which invites are a viewer's, as conditions for a query. */
import { sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { reachable, type ViewerRef } from '../visibility/reach';
import { seats } from './tables';

/** A condition on `invites`: the viewer is one of its players. */
export function isParticipant(viewer: ViewerRef): SQL {
  return sql`exists (select from ${seats} participant
    where participant.invite_id = invites.id and participant.user_id = ${viewer.id})`;
}

/** A condition on `invites`. An open match forgets those who leave, so the viewer may be one of them. */
export function mayHaveLeft(viewer: ViewerRef): SQL {
  return sql`(invites.places_left is not null and invites.pool = ${viewer.pool} and not ${isParticipant(viewer)})`;
}

/** A condition on `invites`: it has another player whom the viewer can reach. */
function hasReachablePlayer(viewer: ViewerRef): SQL {
  return sql`(select true from ${seats} participant join ${users} on ${users.id} = participant.user_id
    where participant.invite_id = invites.id and participant.user_id <> ${viewer.id}
      and ${reachable(viewer, 'reply')} limit 1)`;
}

/** A condition on the viewer's own `invites`: one drops out when all its others are out of reach. */
export function isListedFor(viewer: ViewerRef): SQL {
  return sql`(${hasReachablePlayer(viewer)} or (invites.places_left is not null and invites.host_id = ${viewer.id}))`;
}

export function isVisibleTo(viewer: ViewerRef): SQL {
  return sql`(${isParticipant(viewer)} and ${isListedFor(viewer)})`;
}
