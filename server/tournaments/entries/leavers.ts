/** Who won't play the next round, in a format that adds rounds. */
import { addsRounds } from '@core/tournament';
import type { StoredEntry, StoredEvent } from '../stored';

/** Not once an account in it is deleted, or has crossed the youth line. */
export function mayPlayOn({ pool }: StoredEvent, { players }: StoredEntry): boolean {
  return players.every(
    ({ account }) => !account || (account.standing !== 'deleted' && account.pool === pool),
  );
}

export function leavesAfterRound(event: StoredEvent, entry: StoredEntry): boolean {
  return addsRounds(event) && (entry.isLeaving || !mayPlayOn(event, entry));
}
