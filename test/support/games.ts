import { gamesApi, type GameChanges } from '@core/api/games';
import { range } from 'es-toolkit';
import { answer, postOpen, seenBy } from './invites';
import type { TestServer, TestUser } from './server';

const about = ({ id }, player: { id: string }) => ({ params: { id, playerId: player.id } });

export const sayIn = (player: TestUser, date) => answer(player, date, 'accepted');
export const sayOut = (player: TestUser, date) => answer(player, date, 'declined');

export const addRegular = (host: TestUser, date, player) =>
  host.call(gamesApi.addRegular, about(date, player));
export const removeRegular = (actor: TestUser, date, player) =>
  actor.call(gamesApi.removeRegular, about(date, player));
export const removePlayer = (host: TestUser, date, player) =>
  host.call(gamesApi.removePlayer, about(date, player));
export const markOut = (host: TestUser, date, player) =>
  host.call(gamesApi.markOut, about(date, player));
export const setWeek = (host: TestUser, { id }, day: string, isSkipped: boolean) =>
  host.call(gamesApi.setWeek, { params: { id, day }, body: { isSkipped } });
export const judge = (host: TestUser, date, player, answer: 'accepted' | 'declined') =>
  host.call(gamesApi.answerRequest, { ...about(date, player), body: { answer } });
export const handOver = (host: TestUser, { id }, player) =>
  host.call(gamesApi.handOver, { params: { id }, body: { playerId: player.id } });
export const editGame = (host: TestUser, { id }, body: GameChanges) =>
  host.call(gamesApi.edit, { params: { id }, body });
export const addGuest = (host: TestUser, { id }, name: string, isRegular = false) =>
  host.call(gamesApi.addGuest, { params: { id }, body: { name, isRegular } });
export const removeGuest = (host: TestUser, { id }, guest: { id: string }) =>
  host.call(gamesApi.removeGuest, { params: { id, guestId: guest.id } });

export async function comingDatesOf(player: TestUser) {
  return (await player.call(gamesApi.mine)).items;
}

export async function answerOf(player: TestUser, date) {
  return (await seenBy(player, date)).me?.answer;
}

/** "Player A", "Player B" and so on. */
export function addPlayers(server: Pick<TestServer, 'addUser'>, count: number, draft = {}) {
  const letters = range(count).map((at) => String.fromCharCode(65 + at));
  return Promise.all(
    letters.map((letter) => server.addUser({ name: `Player ${letter}`, ...draft })),
  );
}

/** A weekly doubles for four, whose regulars have yet to answer. */
export async function weeklyGame(host: TestUser, regulars: TestUser[], form = {}) {
  const date = await postOpen(host, {
    discipline: 'doubles',
    playersWanted: 3,
    isWeekly: true,
    ...form,
  });
  for (const regular of regulars) await addRegular(host, date, regular);
  return date;
}
