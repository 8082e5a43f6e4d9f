/** Which agreed match matters at a given moment. */
import { addHours } from 'date-fns/addHours';
import { sortBy, uniq } from 'es-toolkit/array';
import { timeIn } from '../time';

/** A match is taken to last this long. */
export const MATCH_HOURS = 2;
const WIDGET_LEAD_HOURS = 24;
const IMMINENT_HOURS = 24;
const LATE_HOURS = { from: '20:00', until: '06:00' };
export const REMINDER_LEAD_HOURS = 2;
const SCORE_ASKED_AFTER_HOURS = 1;
export const SCORE_ASKED_FOR_DAYS = 7;

export interface Timed {
  startsAt: string | Date;
}

const startOf = (match: Timed): number => +new Date(match.startsAt);

export function endOf(match: Timed): Date {
  return addHours(match.startsAt, MATCH_HOURS);
}

export function hasStarted(match: Timed, now: Date): boolean {
  return startOf(match) <= +now;
}

/** Whether a change to this match can't wait: it is under way, or starts within 24 hours. */
export function isImminent(match: Timed, now: Date): boolean {
  return addHours(match.startsAt, -IMMINENT_HOURS) <= now && now <= endOf(match);
}

/** A start that a guardian is warned of. */
export function isLate(match: Timed, timeZone: string): boolean {
  const time = timeIn(timeZone, match.startsAt);
  return time >= LATE_HOURS.from || time < LATE_HOURS.until;
}

export function reminderTime(match: Timed): Date {
  return addHours(match.startsAt, -REMINDER_LEAD_HOURS);
}

export function isScoreDue(match: Timed, now: Date): boolean {
  return (
    addHours(match.startsAt, SCORE_ASKED_AFTER_HOURS) <= now &&
    now <= addHours(match.startsAt, SCORE_ASKED_FOR_DAYS * 24)
  );
}

/** Of the matches under way, the one that began last; else the soonest. The last instant still counts. */
export function nextMatch<Match extends Timed>(matches: readonly Match[], now: Date): Match | null {
  const notOver = sortBy(
    matches.filter((match) => now <= endOf(match)),
    [startOf],
  );
  return notOver.findLast((match) => hasStarted(match, now)) ?? notOver[0] ?? null;
}

const widgetStart = (match: Timed): Date => addHours(match.startsAt, -WIDGET_LEAD_HOURS);

/** The next match, from 24 hours before it until 2 hours after its start, both ends included. */
export function widgetMatch<Match extends Timed>(
  matches: readonly Match[],
  now: Date,
): Match | null {
  const match = nextMatch(matches, now);
  return match && widgetStart(match) <= now ? match : null;
}

/** What the widget shows now, then each later instant at which that changes. */
export function widgetTimeline<Match extends Timed>(
  matches: readonly Match[],
  now: Date,
): { from: Date; match: Match | null }[] {
  const edges = matches.flatMap((match) => [
    +widgetStart(match),
    startOf(match),
    +endOf(match) + 1,
  ]);
  return uniq([+now, ...edges.filter((edge) => edge > +now)])
    .sort((a, b) => a - b)
    .map((edge) => ({ from: new Date(edge), match: widgetMatch(matches, new Date(edge)) }))
    .filter((entry, index, all) => index === 0 || entry.match !== all[index - 1].match);
}

/** The first of these matches that would still be going when the planned one is, or the reverse. */
export function clashWith<Match extends Timed>(
  matches: readonly Match[],
  planned: Timed,
): Match | undefined {
  return matches.find(
    (match) => startOf(match) < +endOf(planned) && startOf(planned) < +endOf(match),
  );
}
