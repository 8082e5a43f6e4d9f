/** A match as it is told outside the app: in a calendar, or to a friend. */
import { compact } from 'es-toolkit/array';
import type { Invite } from '../api/invites';
import { isOneMatch, otherPlayersOf } from '../invites';
import { t } from '../language';
import { contestName } from '../ranking';
import { endOf } from '../schedule';

export interface CalendarEntry {
  id: string;
  version: number;
  title: string;
  place: string;
  note: string;
  start: Date;
  end: Date;
}

export interface CalendarEvent extends CalendarEntry {
  timeZone: string;
}

/** All that a calendar says of a match. */
export interface CalendarMatch extends Pick<
  Invite,
  'id' | 'version' | 'sport' | 'discipline' | 'startsAt' | 'town' | 'court' | 'opening' | 'fixture'
> {
  others: Pick<Invite['others'][number], 'id' | 'name' | 'answer' | 'isHost'>[];
}

/** Its court, or the venue and court that an organiser booked; empty if it has neither. */
export function placeName({ court, fixture }: CalendarMatch): string {
  return court?.name ?? compact([fixture?.venue, fixture?.court]).join(', ');
}

export function calendarEntryOf(invite: CalendarMatch, note: string): CalendarEntry {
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
    note,
    start: new Date(invite.startsAt),
    end: endOf(invite),
  };
}

export function planOf(invite: Invite): CalendarEvent {
  return { ...calendarEntryOf(invite, invite.note), timeZone: invite.city.timeZone };
}
