/** A match as it is told outside the app: in a calendar, or to a friend. */
import { compact } from 'es-toolkit/array';
import type { Invite } from '../api/invites';
import { isOneMatch, otherPlayersOf } from '../invites';
import { t } from '../language';
import { contestName } from '../ranking';
import { endOf } from '../schedule';

export interface CalendarEvent {
  id: string;
  version: number;
  title: string;
  place: string;
  note: string;
  start: Date;
  end: Date;
  timeZone: string;
}

/** Its court, or the venue and court that an organiser booked; empty if it has neither. */
export function placeName({ court, fixture }: Invite): string {
  return court?.name ?? compact([fixture?.venue, fixture?.court]).join(', ');
}

export function planOf(invite: Invite): CalendarEvent {
  const others = [...otherPlayersOf(invite), ...(invite.opening?.guests ?? [])];
  const names = isOneMatch(invite) ? others.map(({ name }) => name) : [];
  const contest = contestName(invite);
  const match =
    names.length > 0 ? t('{contest} with {names}', { contest, names: names.join(', ') }) : contest;
  return {
    id: invite.id,
    version: invite.version,
    title: compact([invite.fixture?.eventName, match]).join(': '),
    place: compact([placeName(invite), invite.court?.address, invite.town.name]).join(', '),
    note: invite.note,
    start: new Date(invite.startsAt),
    end: endOf(invite),
    timeZone: invite.city.timeZone,
  };
}
