import { addDays } from 'date-fns/addDays';
import { compact, uniq } from 'es-toolkit/array';
import { Refusal } from '../api/errors';
import { t } from '../language';
import {
  HIGHEST_LEVEL,
  LEVEL_STEP,
  LOWEST_LEVEL,
  PLAYERS_PER_SIDE,
  STARTING_LEVEL,
  type Discipline,
  type LevelRange,
  type Sport,
} from '../profile';

export const FURTHEST_DAYS_AHEAD = 365;
export const INVITES_PER_DAY = 60;
export const REQUESTS_PER_DAY = 50;
export const DAYS_BEFORE_ASKING_AGAIN = 30;
/** Of an open match, with its host's and its guests'. */
export const MOST_PLACES = 24;
export const MOST_REGULARS = 48;
/** Of a waiting list, and of the requests that wait for a host. */
export const MOST_WAITING = 24;
/** A regular who hasn't answered is asked once more, this long before the date. */
export const SECOND_ASKING_DAYS = 2;
/** A weekly game ends after this many dates in a row that nobody was In for but its host. */
export const MOST_EMPTY_WEEKS = 6;

/** Why a match can't be set for this time, or null when it can. */
export function timeRefusal(startsAt: Date, now: Date): Refusal | null {
  if (startsAt <= now)
    return new Refusal('invalid', t('This time has passed. Choose a later one.'), 'startsAt');
  return startsAt > addDays(now, FURTHEST_DAYS_AHEAD)
    ? new Refusal('invalid', t('Choose a day within the next year.'), 'startsAt')
    : null;
}

export function courtSportRefusal(court: { sports: Sport[] }, sport: Sport): Refusal | null {
  const reason = t(
    'This court isn’t listed for {sport, select, tennis {tennis} padel {padel} other {beach tennis}}. Choose another.',
    { sport },
  );
  return court.sports.includes(sport) ? null : new Refusal('invalid', reason, 'courtId');
}

/** How many can play besides the host. */
export function mostGuests(discipline: Discipline): number {
  return 2 * PLAYERS_PER_SIDE[discipline] - 1;
}

/** The range that a new open match starts with. */
export function levelsAround(level: number = STARTING_LEVEL): LevelRange {
  return {
    minLevel: Math.max(LOWEST_LEVEL, level - LEVEL_STEP),
    maxLevel: Math.min(HIGHEST_LEVEL, level + LEVEL_STEP),
  };
}

interface Guests {
  opponentIds: string[];
  partnerId?: string | null;
}

export function everyGuest({ opponentIds, partnerId }: Guests): string[] {
  return compact([...opponentIds, partnerId]);
}

/** What is wrong with this choice of players, or null. */
export function guestProblem(guests: Guests, discipline: Discipline): string | null {
  const ids = everyGuest(guests);
  if (ids.length === 0) return t('Choose who to invite.');
  if (uniq(ids).length < ids.length) return t('Each player can take only one place.');
  return discipline === 'singles' && (guests.partnerId || ids.length > 1)
    ? t('Singles is against one opponent.')
    : null;
}
