import { americanosApi } from '@core/api/americanos';
import { historyApi } from '@core/api/matchHistory';
import { tournamentsApi } from '@core/api/tournaments';
import { isOver, playersOf } from '@core/tournament/americano';
import { expect, test } from 'vitest';
import {
  americanoBody,
  gameOf,
  GUESTS,
  newPlayer,
  nextRoundOf,
  readAs,
  scoreOf,
  send,
  startWith,
} from '../../support/americanos';
import { withdraw } from '../../support/invites';
import { openSocket } from '../../support/socket';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const listOf = async (player) => (await player.call(americanosApi.mine)).items;
const scoresOf = ({ rounds }) => rounds.map(({ matches }) => matches.map(({ score }) => score));

async function fourInGame() {
  const names = ['Ana Silva', 'Rui Neves', 'Marta Reis', 'Hugo Pinto'];
  const four = await Promise.all(names.map((name) => server.addUser({ name })));
  return { four, gameId: (await gameOf(four[0], four.slice(1))).id };
}

test('it goes into every account’s History, and into no record, ranking or list of events', async () => {
  const { four, gameId } = await fourInGame();
  const started = await startWith(four[1], four, { gameId, roundCount: 1 });
  const done = await send(four[2], started, scoreOf(started, 0, 15));

  for (const player of four) {
    const own = done.players.find(({ person }) => person.id === player.id)!;
    const hasWon = done.rounds[0].matches[0].a.includes(own.id);
    expect(await listOf(player)).toMatchObject([
      {
        id: done.id,
        isOver: true,
        mine: hasWon ? { place: 1, points: 15 } : { place: 3, points: 9 },
      },
    ]);
    expect(await player.call(historyApi.playerRecord, { params: player })).toMatchObject({
      sports: [{ record: { played: 0 }, measured: null }],
    });
    expect((await player.call(tournamentsApi.mine)).items).toEqual([]);
  }
});

test('players who start one for their game at once all get the same, and may start another after it', async () => {
  const { four, gameId } = await fourInGame();
  const started = await Promise.all(four.map((player) => startWith(player, four, { gameId })));
  expect(new Set(started.map(({ id }) => id)).size).toBe(1);

  await send(four[3], started[0], { kind: 'finish', isCutShort: true });
  await startWith(four[0], four, { gameId, format: 'mexicano' });
  const game = await four[2].call(americanosApi.ofGame, { params: { id: gameId } });
  expect(game.items.map(({ format }) => format).sort()).toEqual(['americano', 'mexicano']);
  expect(game.players).toHaveLength(4);
});

test('scores from several phones at once all count, and of two for one match the first stays', async () => {
  const { four, gameId } = await fourInGame();
  const [ana, rui, marta, hugo] = four;
  const seen = await startWith(ana, [...four, ...GUESTS.slice(0, 4)], { gameId });
  const socket = await openSocket(server, hugo);
  await Promise.all([
    send(ana, seen, scoreOf(seen, 0, 15)),
    send(rui, seen, scoreOf(seen, 0, 15)),
    send(marta, seen, scoreOf(seen, 1, 0)),
  ]);
  await socket.next('changed');
  await expect(send(hugo, seen, scoreOf(seen, 0, 14))).rejects.toThrow('entered 15–9');

  const corrected = await send(hugo, seen, scoreOf(await readAs(hugo, seen), 0, 14));
  await Promise.all(four.map((player) => send(player, seen, nextRoundOf(corrected))));
  expect(scoresOf(await readAs(ana, seen))).toEqual([
    [14, 0],
    [null, null],
  ]);
});

test('someone who is In can watch and add themselves late, but only once', async () => {
  const { four, gameId } = await fourInGame();
  const [ana, , , hugo] = four;
  const started = await startWith(ana, [...four.slice(0, 3), 'Bia'], { gameId });
  expect(await listOf(hugo)).toEqual([]);

  const player = newPlayer(hugo);
  await send(hugo, started, { kind: 'join', player });
  await expect(send(ana, started, { kind: 'join', player: newPlayer(hugo) })).rejects.toThrow(
    'on the list already',
  );
  const left = await send(ana, started, {
    kind: 'leave',
    playerId: started.players[3].id,
    hasLeft: true,
  });
  const { rounds } = await send(hugo, started, nextRoundOf(left));
  expect(rounds[0]).toEqual(started.rounds[0]);
  expect(playersOf(rounds[1].matches)).toContain(player.id);
  expect(await listOf(hugo)).toHaveLength(1);
});

test('nobody is put in a stranger’s History, and a guest keeps no contact', async () => {
  const [ana, stranger] = [await server.addUser(), await server.addUser({ name: 'Sam Stranger' })];
  const started = await startWith(ana, [stranger, 'Bia 912 345 678', 'Caio', 'Dora']);
  expect(started.players.slice(0, 2).map(({ person }) => person)).toMatchObject([
    { id: null, name: 'Sam', isGuest: true },
    { name: 'Bia' },
  ]);
  expect(await listOf(stranger)).toEqual([]);
  expect(await listOf(ana)).toMatchObject([{ id: started.id, mine: null }]);
});

test('one that began offline is stored once, with its time, though its starter has left the game', async () => {
  const { four, gameId } = await fourInGame();
  const rui = four[1];
  await withdraw(rui, { id: gameId });
  await expect(startWith(rui, four, { gameId })).rejects.toThrow('can’t find');

  const body = americanoBody(four, { gameId, startedOfflineAt: '2020-03-01T19:00:00.000Z' });
  await rui.call(americanosApi.start, { body });
  expect(await rui.call(americanosApi.start, { body })).toMatchObject({ gameId: null });
  expect(await listOf(rui)).toMatchObject([{ startedAt: '2020-03-01T19:00:00.000Z' }]);
  expect(await listOf(four[0])).toEqual([]);
  await expect(four[0].call(americanosApi.start, { body })).rejects.toThrow('can’t find');
});

test('its starter can delete it, until another account has a score in it', async () => {
  const { four, gameId } = await fourInGame();
  const [ana, rui] = four;
  const params = await startWith(ana, four, { gameId });
  await expect(rui.call(americanosApi.remove, { params })).rejects.toThrow('who started it');
  const scored = await send(rui, params, scoreOf(params, 0, 12));
  await expect(ana.call(americanosApi.remove, { params })).rejects.toThrow('so it stays');

  await send(rui, params, scoreOf(scored, 0, null));
  await ana.call(americanosApi.remove, { params });
  expect(await listOf(rui)).toEqual([]);
});

test('left alone, it is over after 12 hours and closed after a week', async () => {
  const ana = await server.addUser();
  const started = await startWith(ana);
  server.clock.advance({ hours: 11 });
  expect(isOver(await readAs(ana, started))).toBe(false);
  server.clock.advance({ hours: 1 });
  expect(isOver(await readAs(ana, started))).toBe(true);

  const scored = await send(ana, started, scoreOf(started, 0, 20));
  server.clock.advance({ days: 8 });
  await expect(send(ana, started, scoreOf(scored, 0, 4))).rejects.toThrow('can’t be changed');
});
