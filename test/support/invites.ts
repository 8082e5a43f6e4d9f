import { invitesApi, openMatchesApi } from '@core/api/invites';
import { addHours } from 'date-fns/addHours';
import type { TestUser } from './server';

export const inHours = (hours: number, from = new Date()) => addHours(from, hours).toISOString();

export const singles = () =>
  ({ sport: 'tennis', discipline: 'singles', startsAt: inHours(30) }) as const;

export function invite(host: TestUser, opponent: TestUser, form = {}) {
  return host.call(invitesApi.send, {
    body: { ...singles(), opponentIds: [opponent.id], ...form },
  });
}

export function answer(player: TestUser, { id, version }, answer: 'accepted' | 'declined') {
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
