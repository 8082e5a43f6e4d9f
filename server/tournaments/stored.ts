/** An event with everything that belongs to it. */
import type { TownRef } from '@core/api/cities';
import type { Category, EntryState } from '@core/api/tournamentShapes';
import { drawRulesOf, type Booking, type Result, type ScheduledDraw } from '@core/tournament';
import { sortBy, sumBy } from 'es-toolkit';
import type { PersonRow } from '../visibility/people';
import type { Audience } from './audience';
import type { entries, tournaments } from './tables';

export interface StoredPlayer {
  personId: string;
  name: string;
  hasAgreed: boolean;
  account: (PersonRow & { guardianId: string | null; isHidden: boolean }) | null;
}

export interface StoredEntry extends Omit<
  typeof entries.$inferSelect,
  'tournamentId' | 'position'
> {
  players: StoredPlayer[];
}

export interface StoredFixture extends Booking {
  no: number;
  result: Result | null;
  isPinned: boolean;
  changeNo: number;
}

export type StoredEvent = typeof tournaments.$inferSelect & {
  timeZone: string;
  country: string;
  cityName: string;
  town: TownRef;
  audience: Audience;
  isEarly: boolean;
  version: number;
  stamp: string;
  drawStamp: string;
  organiser: PersonRow;
  /** All of the event's, this one included, in the order they were added. */
  categories: Category[];
  /** In the order of arrival. */
  entries: StoredEntry[];
  /** By number. One that nobody has touched is missing. */
  fixtures: StoredFixture[];
};

export function stateOf({ isAccepted, withdrawalOrder, players }: StoredEntry): EntryState {
  if (withdrawalOrder !== null) return 'withdrawn';
  if (!isAccepted) return 'asked';
  return players.every(({ hasAgreed }) => hasAgreed) ? 'in' : 'invited';
}

export function drawOf({ plan, fixtures, roundDays, ...event }: StoredEvent): ScheduledDraw | null {
  if (!plan) return null;
  const results = plan.fixtures.map((): Result | null => null);
  for (const { no, result } of fixtures) results[no] = result;
  const gone = event.entries.filter(({ withdrawalOrder }) => withdrawalOrder !== null);
  const withdrawn = sortBy(gone, ['withdrawalOrder']).map(({ id }) => id);
  const keptPlace = gone.filter((entry) => entry.keptPlace).map(({ id }) => id);
  return {
    ...plan,
    rules: drawRulesOf(event),
    results,
    withdrawn,
    keptPlace,
    bookings: fixtures,
    roundDays,
  };
}

export function lastChangeOf({ fixtures }: StoredEvent): number {
  return fixtures.reduce((last, { changeNo }) => Math.max(last, changeNo), 0);
}

/** How often a result of its draw was entered, corrected or undone. */
export function resultCountOf({ fixtures }: StoredEvent): number {
  return sumBy(fixtures, ({ version }) => version);
}

/** A measure of the memory that it takes. */
export function rowCountOf(event: StoredEvent): number {
  return 1 + event.entries.length + (event.plan?.fixtures.length ?? 0);
}

export function accountIdsOf(listed: StoredEntry[]): string[] {
  return listed.flatMap(({ players }) => players.flatMap(({ account }) => account?.id ?? []));
}
