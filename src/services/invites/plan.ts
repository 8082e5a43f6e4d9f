/** A match as it is told outside the app: in a calendar, or to a friend. */
import type { Invite } from '@core/api/invites';
import { contestName } from '@core/ranking';
import { endOf } from '@core/schedule';
import { compact } from 'es-toolkit/array';
import { companyOf, formatDayAndTime } from './words';

export interface Plan {
  id: string;
  version: number;
  title: string;
  place: string;
  note: string;
  start: Date;
  end: Date;
  timeZone: string;
}

export function planOf(invite: Invite, courtAddress: string | undefined): Plan {
  const names = companyOf(invite).map(({ name }) => name);
  return {
    id: invite.id,
    version: invite.version,
    title: compact([contestName(invite), names.join(', ')]).join(' with '),
    place: compact([invite.court?.name, courtAddress, invite.city.name]).join(', '),
    note: invite.note,
    start: new Date(invite.startsAt),
    end: endOf(invite),
    timeZone: invite.city.timeZone,
  };
}

/** Whole names and the address, so that a friend knows who is being met, and where. */
export function planAsMessage({ title, start, timeZone, place }: Plan): string {
  return [title, formatDayAndTime(start, timeZone), place, 'Arranged on Letcord'].join('\n');
}
