import type { Person } from '@core/api/fields';
import type { Tournament } from '@core/api/tournamentShapes';
import { formatOf, involves, type FixtureView } from '@core/tournament';
import { partition } from 'es-toolkit/array';

/** The opponents who have an account; none unless this player has this league fixture still to play. */
export function opponentsToArrangeWith(
  playerId: string,
  { format, isCutShort, entries }: Tournament,
  fixture: FixtureView,
): (Person & { id: string })[] {
  if (!formatOf({ format }).isLeague || isCutShort || fixture.state !== 'ready') return [];
  const [own, opposing] = partition(
    entries.filter(({ id }) => involves(fixture, [id])),
    ({ players }) => players.some(({ id }) => id === playerId),
  );
  const opponents = own.length > 0 ? opposing.flatMap(({ players }) => players) : [];
  return opponents.flatMap(({ id, ...person }) => (id ? { ...person, id } : []));
}
