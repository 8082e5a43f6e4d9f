/** How a planned match is put into words. */
import { FORMER_USER } from '@core/api/fields';
import type { Invite } from '@core/api/invites';
import type { Notice } from '@core/api/notices';
import { stillIn } from '@core/invites';
import { noticeText } from '@core/notices';
import { counted } from '@core/text';
import { dayIn, type Instant } from '@core/time';
import { callName, dotted, formatDay, formatTime, formatWhen } from '../format';

/** Those who declined are named only when nobody else is left. */
export function companyOf({ others }: Invite): Invite['others'] {
  const playing = stillIn(others);
  return playing.length > 0 ? playing : others;
}

/** "Marta Reis", or "Marta, Rui, Inês". */
export function formatCompany(invite: Invite): string {
  const company = companyOf(invite);
  if (company.length === 0) return invite.opening ? 'Your open match' : FORMER_USER;
  return company.length === 1 ? company[0].name : company.map(callName).join(', ');
}

/** "Tomorrow 18:00", naming the city when its clock isn't the reader's. */
export function formatStart({ startsAt, city }: Invite, homeTimeZone: string): string {
  const when = formatWhen(startsAt, city.timeZone);
  return city.timeZone === homeTimeZone ? when : `${when} (${city.name} time)`;
}

/** "Tomorrow 18:00 · Marta Reis". */
export function formatStartAndCompany(invite: Invite, homeTimeZone: string): string {
  return dotted(formatStart(invite, homeTimeZone), formatCompany(invite));
}

export function formatNeed(discipline: Invite['discipline'], places: number): string {
  if (places > 1) return `Needs ${counted(places, 'player')}`;
  return discipline === 'doubles' ? 'Needs a fourth' : 'Needs an opponent';
}

/** "Sat 9 Jan at 18:00": never "tomorrow", since it may be read on another day. */
export function formatDayAndTime(instant: Instant, timeZone: string): string {
  return `${formatDay(dayIn(timeZone, instant))} at ${formatTime(instant, timeZone)}`;
}

export function formatNotice(notice: Notice): string {
  return noticeText(notice, formatDayAndTime);
}
