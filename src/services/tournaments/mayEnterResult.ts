import type { Tournament } from '@core/api/tournamentShapes';
import { involves, type FixtureView } from '@core/tournament';

export function mayEnterResult(userId: string, event: Tournament, fixture: FixtureView): boolean {
  if (event.isCutShort) return false;
  if (event.isOrganiser) return ['ready', 'entered', 'lapsed'].includes(fixture.state);
  const own = event.entries.filter(({ players }) => players.some(({ id }) => id === userId));
  return (
    event.playersEnterResults &&
    fixture.state === 'ready' &&
    involves(
      fixture,
      own.map(({ id }) => id),
    )
  );
}
