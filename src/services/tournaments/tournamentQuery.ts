import type { Tournament } from '@core/api/tournamentShapes';
import { FOLLOW_MS, updatesApi } from '@core/api/tournamentUpdates';
import { catchUp, type HeldTournament } from '@core/tournament/following/heldTournament';
import { unpackTournament } from '@core/tournament/following/unpackTournament';
import type { UseQueryOptions } from '@tanstack/react-query';
import { call } from '../api/client';
import { tournamentKey } from './cacheResult';

export function tournamentQuery(id: string): UseQueryOptions<HeldTournament, Error, Tournament> {
  return {
    queryKey: tournamentKey(id),
    meta: { topics: updatesApi.get.topics },
    queryFn: ({ client, queryKey, signal }) =>
      catchUp(client.getQueryData(queryKey), (query) =>
        call(updatesApi.get, { params: { id }, query }, { signal }),
      ),
    select: unpackTournament,
    // `catchUp` keeps the parts that haven't changed, without comparing thousands of fixtures.
    structuralSharing: false,
    refetchInterval: FOLLOW_MS,
  };
}
