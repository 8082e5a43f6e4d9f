import { entrantsAffected, type Draw } from '@core/tournament';
import { entrantNumbers } from '@core/tournament/following/packedPlan';
import { packResult, type EnteredResult } from '@core/tournament/following/packedResult';
import { compact, uniq } from 'es-toolkit';
import type { Context } from '../../context';
import { followersOf } from '../announce';
import { requireDraw } from '../phases';
import { resultCountOf, type StoredEvent } from '../stored';

/** A frame passes no route's checks, so it goes only to those in good standing and on the event's side of the youth line. */
function recipientsIn({ entries, pool }: StoredEvent): string[] {
  const accounts = compact(entries.flatMap(({ players }) => players.map(({ account }) => account)));
  const ids = accounts
    .filter((account) => account.standing === 'active' && account.pool === pool)
    .flatMap(({ id, guardianId }) => [id, pool === 'youth' ? guardianId : null]);
  return uniq(compact(ids));
}

/**
 * Everyone in the event gets the result itself. Only the organiser and those whose own matches it
 * changes have more to ask for. `event` is from before it.
 */
export function tellOfResult(
  { tell }: Context,
  event: StoredEvent,
  after: Draw,
  entered: EnteredResult,
): void {
  tell(recipientsIn(event), {
    type: 'result',
    tournamentId: event.id,
    drawId: event.drawId,
    resultCount: resultCountOf(event) + 1,
    result: packResult(entered, entrantNumbers(after)),
  });
  const ids = [
    entered.result?.a,
    entered.result?.b,
    ...entrantsAffected(requireDraw(event), after),
  ];
  const affected = followersOf(event.entries.filter(({ id }) => ids.includes(id)));
  tell(uniq([event.organiserId, ...affected]), { type: 'changed' });
}
