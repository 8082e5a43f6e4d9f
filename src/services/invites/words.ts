/** How a planned match is put into words. */
import type { Invite } from '@core/api/invites';
import type { Notice } from '@core/api/notices';
import { formerUser } from '@core/api/texts';
import { placeName, type CalendarEvent } from '@core/calendar';
import { otherPlayersOf } from '@core/invites';
import { t } from '@core/language';
import { noticeText } from '@core/notices';
import { callNames } from '@core/text';
import { dayIn, type Instant } from '@core/time';
import { dotted, formatDay, formatTime, formatWhen } from '../format';

export const MOST_NAMES = 3;

/** "Marta Reis", "Marta, Rui, Inês", or "Marta, Rui and 5 more". */
export function formatOtherPlayers(invite: Invite): string {
  const players = otherPlayersOf(invite);
  if (players.length === 0 && invite.fixture?.isBooked) return t('Opponent to be decided');
  if (players.length === 0 && invite.opening?.weekly) return t('Your weekly game');
  if (players.length === 0) return invite.opening ? t('Your open match') : formerUser();
  if (players.length === 1) return players[0].name;
  if (players.length <= MOST_NAMES) return callNames(players).join(', ');
  const named = callNames(players).slice(0, MOST_NAMES - 1);
  return t('{names} and {count} more', {
    names: named.join(', '),
    count: players.length - named.length,
  });
}

/** "Tomorrow 18:00", naming the city when its clock isn't the reader's. */
export function formatStart(
  { startsAt, city }: Pick<Invite, 'startsAt' | 'city'>,
  homeTimeZone: string,
): string {
  const when = formatWhen(startsAt, city.timeZone);
  return city.timeZone === homeTimeZone
    ? when
    : t('{when} ({city} time)', { when, city: city.name });
}

/** "Tomorrow 18:00 · Marta Reis". */
export function formatStartAndCompany(invite: Invite, homeTimeZone: string): string {
  return dotted(formatStart(invite, homeTimeZone), formatOtherPlayers(invite));
}

/** "Winter League · Riverside Club, Court 2"; empty for a match with neither event nor court. */
export function formatEventAndPlace(invite: Invite): string {
  return dotted(invite.fixture?.eventName, placeName(invite));
}

/** Whole names and the address, so that a friend knows who is being met, and where. */
export function planAsMessage({ title, start, timeZone, place }: CalendarEvent): string {
  return [title, formatDayAndTime(start, timeZone), place, t('Arranged on Letcord')].join('\n');
}

/** "Sat 9 Jan at 18:00": never "tomorrow", since it may be read on another day. */
export function formatDayAndTime(instant: Instant, timeZone: string): string {
  return t('{day} at {time}', {
    day: formatDay(dayIn(timeZone, instant)),
    time: formatTime(instant, timeZone),
  });
}

export function formatNotice(notice: Notice): string {
  return noticeText(notice, formatDayAndTime);
}
