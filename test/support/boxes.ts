import { drawsApi } from '@core/api/tournamentDraws';
import { daysAfter } from '@core/time';
import { currentRound, proposeNextRound } from '@core/tournament';
import type { TestUser } from './server';
import type { openEvent } from './tournaments';

type Event = Awaited<ReturnType<typeof openEvent>>;

/** The request for the next round as the app proposes it. */
export async function nextRoundInput(event: Event) {
  const { draw, entries, endDay } = await event.get();
  const playing = entries.filter(({ state, isLeaving }) => state === 'in' && !isLeaving);
  const entryIds = proposeNextRound(
    draw!,
    playing.map(({ id }) => id),
  );
  return {
    params: { id: event.id, round: currentRound(draw!) + 1 },
    body: { entryIds, lastDay: daysAfter(endDay, 30) },
  };
}

export const startNextRound = async (organiser: TestUser, event: Event) =>
  organiser.call(drawsApi.startRound, await nextRoundInput(event));

/** The earlier name in the alphabet wins every match that is left. */
export async function playRound(event: Event) {
  for (const { no, state, a, b } of (await event.view()).fixtures) {
    if (state === 'ready') await event.enter(no, a.name < b.name ? '6-2 6-3' : '2-6 3-6');
  }
}
