import { invitesApi, type ProposalForm } from '@core/api/invites';
import { openMatchesApi } from '@core/api/openMatches';
import { scheduleApi } from '@core/api/schedule';
import { addHours } from 'date-fns/addHours';
import type { TestServer, TestUser } from './server';

export const inHours = (hours: number, from = new Date()) => addHours(from, hours).toISOString();

export const singles = () =>
  ({ sport: 'tennis', discipline: 'singles', startsAt: inHours(30) }) as const;

export function invite(host: TestUser, opponent: TestUser, form = {}) {
  return host.call(invitesApi.send, {
    body: { ...singles(), opponentIds: [opponent.id], ...form },
  });
}

export function answer(
  player: TestUser,
  { id, version }: { id: string; version: number },
  answer: 'accepted' | 'declined',
) {
  return player.call(invitesApi.answer, { params: { id }, body: { answer, version } });
}

/** An invite that the opponent has accepted. */
export async function agree(host: TestUser, opponent: TestUser, form = {}) {
  const sent = await invite(host, opponent, form);
  await answer(opponent, sent, 'accepted');
  return sent;
}

export function postOpen(host: TestUser, form = {}) {
  return host.call(openMatchesApi.post, {
    body: { ...singles(), minLevel: 1, maxLevel: 7, playersWanted: 1, ...form },
  });
}

export function join(player: TestUser, { id, version }: { id: string; version: number }) {
  return player.call(openMatchesApi.join, { params: { id }, body: { version } });
}

export function propose(player: TestUser, { id }: { id: string }, body: ProposalForm) {
  return player.call(invitesApi.propose, { params: { id }, body });
}

export function withdraw(player: TestUser, { id }: { id: string }) {
  return player.call(invitesApi.withdraw, { params: { id } });
}

export function seenBy(player: TestUser, { id }: { id: string }) {
  return player.call(invitesApi.get, { params: { id } });
}

/** The ids of a player's agreed matches. */
export async function scheduleOf(player: TestUser) {
  return (await player.call(scheduleApi.list)).items.map(({ id }) => id);
}

export function anaAndMarta(server: TestServer, draft = {}) {
  return Promise.all(['Ana Silva', 'Marta Reis'].map((name) => server.addUser({ ...draft, name })));
}
