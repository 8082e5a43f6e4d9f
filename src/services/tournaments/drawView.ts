import type { Tournament } from '@core/api/tournamentShapes';
import { currentLanguage } from '@core/language';
import { oncePerObject } from '@core/oncePerObject';
import { viewDraw, type DrawView } from '@core/tournament';
import { memoize } from 'es-toolkit/function';

const NO_DRAW: DrawView = { fixtures: [], rounds: [], groups: [], pastRounds: [] };

function workOut({ draw, entries }: Tournament): DrawView {
  const names = new Map(entries.map(({ id, name }) => [id, name]));
  return draw ? viewDraw(draw, (id) => names.get(id) ?? '') : NO_DRAW;
}

const viewerIn = memoize((_language: string) => oncePerObject(workOut));

/** Worked out once for each state of an event, however many parts of the app show it. */
export function drawViewOf(event: Tournament | undefined): DrawView {
  return event ? viewerIn(currentLanguage())(event) : NO_DRAW;
}
