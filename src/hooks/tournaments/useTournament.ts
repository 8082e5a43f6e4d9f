import type { Tournament } from '@core/api/tournamentShapes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { tournamentQuery } from '@/services/tournaments/tournamentQuery';
import { useNeedsFreshData } from '../useIsInView';

export function useTournament(id: string): UseQueryResult<Tournament> {
  return useQuery({ ...tournamentQuery(id), subscribed: useNeedsFreshData() });
}
