import type { Person } from '@core/api/fields';
import type { EntryPlayer } from '@core/api/tournamentShapes';

export function toEntryPlayer({ id, name }: Person): EntryPlayer {
  return id ? { id } : { name };
}
