/** Who may enter an event, and what it costs them. */
import { AGE_BANDS, BAND_NAMES, type AgeBand } from '../age';
import { PARTNER_DISCOUNT_PERCENT } from '../club';
import { t } from '../language';
import { percentOff, type Money } from '../money';
import { formatLevelRange, HIGHEST_LEVEL, LOWEST_LEVEL, type LevelRange } from '../profile';
import { contestName, lowerContestName, type ContestKind } from '../ranking';
import type { Day } from '../time';
import { addsRounds, type Format } from './formats';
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

/** Until the draw or, where rounds are added, until the event ends. */
export function takesEntries(event: { status: Status; format: Format }): boolean {
  return event.status === 'running' ? addsRounds(event) : event.status !== 'finished';
}

/** The same, once it is published. */
export function takesRequests(event: { status: Status; format: Format }): boolean {
  return event.status !== 'draft' && takesEntries(event);
}

/** Why nobody can ask for a place, or null when they can. */
export function whyClosed(
  event: { status: Status; format: Format; endDay: Day; places: number; entrantCount: number },
  today: Day,
): string | null {
  const isPast = event.status === 'open' && event.endDay < today;
  if (isPast || !takesRequests(event)) return t('Entries are closed.');
  return event.entrantCount >= event.places ? t('This event is full.') : null;
}

export const datesPassedMessage = (): string =>
  t(
    'Its last day has passed, so nobody can find or enter it. Choose later dates, or make the draw to keep its results.',
  );

/** `invited` waits for me, and `waiting` for my partner. Of two children's, the earlier here counts. */
export const OWN_ENTRY_STATES = ['invited', 'in', 'waiting', 'asked', 'withdrawn'] as const;
export type OwnEntryState = (typeof OWN_ENTRY_STATES)[number];

/** An entry as one of its own players sees it; null if the draw left it out. */
export function ownEntryState(
  event: { status: Status; format: Format },
  { state, awaitsMe }: { state: Exclude<OwnEntryState, 'waiting'>; awaitsMe: boolean },
): OwnEntryState | null {
  if (state === 'in' || state === 'withdrawn') return state;
  if (!takesEntries(event)) return null;
  if (awaitsMe) return 'invited';
  return state === 'asked' ? state : 'waiting';
}

/** "Padel doubles", "U16 tennis singles". */
export function kindOfEvent(event: ContestKind & { ageBand: AgeBand }): string {
  if (event.ageBand === 'adult') return contestName(event);
  return t('event::{band} {contest}', {
    band: BAND_NAMES[event.ageBand],
    contest: lowerContestName(event),
  });
}

export function levelRange({ minLevel, maxLevel }: LevelRange): string {
  if (minLevel === LOWEST_LEVEL && maxLevel === HIGHEST_LEVEL) return t('All levels');
  return formatLevelRange({ minLevel, maxLevel });
}
