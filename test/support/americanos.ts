import { americanosApi, type Americano, type ChangeForm } from '@core/api/americanos';
import { planNextRound } from '@core/tournament/americano';
import { randomUUID } from 'node:crypto';
import { connect } from './contacts';
import { join, postOpen, seenBy } from './invites';
import type { TestUser } from './server';

export const GUESTS = ['Bia', 'Caio', 'Dora', 'Edu', 'Filipa', 'Gil', 'Helena', 'Ivo'];

/** A guest's name, or an account. */
export const newPlayer = (who: string | TestUser) => ({
  id: randomUUID(),
  ...(typeof who === 'string' ? { name: who, userId: null } : { name: who.name, userId: who.id }),
});

export const americanoBody = (players: (string | TestUser)[], form = {}) => ({
  id: randomUUID(),
  gameId: null,
  sport: 'padel' as const,
  format: 'americano' as const,
  pointTotal: 24 as const,
  courts: 2,
  roundCount: 3,
  players: players.map(newPlayer),
  ...form,
});

export function startWith(
  starter: TestUser,
  players = [starter, ...GUESTS.slice(0, 3)],
  form = {},
) {
  return starter.call(americanosApi.start, { body: americanoBody(players, form) });
}

export const readAs = (reader: TestUser, { id }: { id: string }) =>
  reader.call(americanosApi.get, { params: { id } });

export function send(player: TestUser, { id }: { id: string }, change: ChangeForm) {
  return player.call(americanosApi.change, { params: { id }, body: { change } });
}

/** For a court of the last round, from a screen that shows `seen`. */
export function scoreOf(seen: Americano, court: number, score: number | null): ChangeForm {
  const round = seen.rounds.length - 1;
  const { a, b, score: seenScore } = seen.rounds[round].matches[court];
  return { kind: 'score', round, a, b, score, seenScore };
}

export function nextRoundOf(seen: Americano): ChangeForm {
  return { kind: 'round', round: seen.rounds.length, matches: planNextRound(seen) };
}

/** A game that the host and all the others are In. */
export async function gameOf(host: TestUser, others: TestUser[], form = {}) {
  const game = await postOpen(host, { discipline: 'doubles', playersWanted: 3, ...form });
  for (const player of others) {
    if (player.pool === 'youth') await connect(host, player);
    await join(player, await seenBy(host, game));
  }
  return game;
}
