import type { Person } from '@core/api/fields';
import type { EntryPlayer, Tournament } from '@core/api/tournamentShapes';
import { dayIn } from '@core/time';
import { involves, type FixtureView } from '@core/tournament';

export function toEntryPlayer({ id, name }: Person): EntryPlayer {
  return id ? { id } : { name };
}

/** The people on both sides of a fixture. */
export function playersOfFixture({ entries }: Tournament, fixture: FixtureView): Person[] {
  return entries.filter(({ id }) => involves(fixture, [id])).flatMap(({ players }) => players);
}

/** The viewer's own entry, or their children's. */
export function myEntryIds({ entries }: Tournament): string[] {
  return entries.filter(({ isMine }) => isMine).map(({ id }) => id);
}

export function hasMissedItsDates({ draw, endDay, timeZone }: Tournament): boolean {
  return !draw && endDay < dayIn(timeZone, new Date());
}
