/** Takes a pushed result into the event that the app holds. It loads with the app, so it imports no draw rules. */
import type { ResultFrame } from '@core/api/resultFrame';
import { withResultFrame, type HeldTournament } from '@core/tournament/following/heldTournament';
import { queryClient } from '../api/cache';
import { reload } from '../live/reloader';

export const tournamentKey = (id: string): string[] => ['tournament', id];

export function cacheResult(frame: ResultFrame): void {
  const queryKey = tournamentKey(frame.tournamentId);
  const state = queryClient.getQueryState<HeldTournament>(queryKey);
  if (!state) return;
  // An answer on its way would overwrite the result, and a failed or outdated copy must not pass for fresh.
  const isSettled = state.fetchStatus === 'idle' && !state.error && !state.isInvalidated;
  const next = isSettled && state.data && withResultFrame(state.data, frame);
  if (next) queryClient.setQueryData(queryKey, next);
  else reload({ queryKey });
}
