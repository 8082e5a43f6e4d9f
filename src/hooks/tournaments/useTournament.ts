import { tournamentsApi } from '@core/api/tournaments';
import type { Tournament } from '@core/api/tournamentShapes';
import { viewDraw, type DrawView } from '@core/tournament';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServerData } from '..';

// Those in an event hear of changes at once; this is for those who only follow it.
const FOLLOW_MS = 30_000;

export function useTournament(id: string): UseQueryResult<Tournament> {
  return useServerData(tournamentsApi.get, { params: { id } }, { refetchInterval: FOLLOW_MS });
}

const NO_DRAW: DrawView = { fixtures: [], rounds: [], groups: [], pastRounds: [] };

export function useDrawView(event: Tournament | undefined): DrawView {
  const { draw, entries } = event ?? {};
  return useMemo(() => {
    const names = new Map(entries?.map(({ id, name }) => [id, name]));
    return draw ? viewDraw(draw, (id) => names.get(id) ?? '') : NO_DRAW;
  }, [draw, entries]);
}
