/** Who may enter an event, and what it costs them. */
import { AGE_BANDS, type AgeBand } from '../age';
import { PARTNER_DISCOUNT_PERCENT } from '../club';
import { percentOff, type Money } from '../money';
import {
  DISCIPLINE_NAMES,
  HIGHEST_LEVEL,
  LOWEST_LEVEL,
  SPORT_NAMES,
  type Discipline,
  type Sport,
} from '../profile';
import type { Day } from '../time';
import type { Status } from './rules';

/** A child may play in their own band or an older youth one. */
export function isYoungEnough(own: AgeBand, event: AgeBand): boolean {
  return AGE_BANDS.indexOf(own) <= AGE_BANDS.indexOf(event);
}

/** Null where members pay what everyone does. */
export function memberFee({
  fee,
  isPartner,
}: {
  fee: Money | null;
  isPartner: boolean;
}): Money | null {
  return isPartner && fee?.amount ? percentOff(fee, PARTNER_DISCOUNT_PERCENT) : null;
}

/** Why nobody can ask for a place, or null when they can. */
export function whyClosed(
  event: { status: Status; endDay: Day; places: number; entrantCount: number },
  today: Day,
): string | null {
  if (event.status !== 'open' || event.endDay < today) return 'Entries are closed.';
  return event.entrantCount >= event.places ? 'This event is full.' : null;
}

/** "Padel doubles", "U16 tennis singles". */
export function kindOfEvent(event: {
  sport: Sport;
  discipline: Discipline;
  ageBand: AgeBand;
}): string {
  const kind = `${SPORT_NAMES[event.sport]} ${DISCIPLINE_NAMES[event.discipline].toLowerCase()}`;
  return event.ageBand === 'adult' ? kind : `${event.ageBand.toUpperCase()} ${kind.toLowerCase()}`;
}

export function levelRange({ minLevel, maxLevel }: { minLevel: number; maxLevel: number }): string {
  if (minLevel === LOWEST_LEVEL && maxLevel === HIGHEST_LEVEL) return 'All levels';
  return `Level ${[...new Set([minLevel, maxLevel])].map((level) => level.toFixed(1)).join('–')}`;
}
