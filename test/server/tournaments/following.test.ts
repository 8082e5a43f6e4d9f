import { blocksApi } from '@core/api/blocks';
import { Refusal } from '@core/api/errors';
import { drawsApi } from '@core/api/tournamentDraws';
import { entriesApi } from '@core/api/tournamentEntries';
import { tournamentsApi } from '@core/api/tournaments';
import { updatesApi } from '@core/api/tournamentUpdates';
import { planOf, viewDraw } from '@core/tournament';
import { catchUp } from '@core/tournament/following/heldTournament';
import { unpackTournament } from '@core/tournament/following/unpackTournament';
import { seededNoise } from '@core/tournament/seededNoise';
import { users } from '@server/accounts/tables';
import { matches } from '@server/matches/tables';
import { setResult } from '@server/tournaments/draws/results';
import { loadEvent } from '@server/tournaments/load';
import { readEvent } from '@server/tournaments/recent';
import { fixtures } from '@server/tournaments/tables';
import { and, eq } from 'drizzle-orm';
import { range, sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { startNextRound } from '../../support/boxes';
import { listenAs } from '../../support/listener';
import { eventForm, guestNames, openEvent, textAt } from '../../support/tournaments';
import { startWatcher } from '../../support/watcher';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();

const askAs = (user, event) => (query) =>
  user.call(updatesApi.get, { params: event.params, query });

async function watch(user, event) {
  const { pushed } = await listenAs(server, user);
  const watcher = await startWatcher(askAs(user, event));
  return { ...watcher, user, pushed, shown: () => onScreen(unpackTournament(watcher.held())) };
}

function onScreen({ draw, ...event }) {
  return { ...event, draw: draw && { ...planOf(draw), view: viewDraw(draw, String) } };
}

async function eventOf(settings, guests = 3) {
  const [organiser, ...players] = await Promise.all(
    ['Rui Neves', 'Ana Silva', 'Bo Berg', 'Cy Costa'].map((name) => server.addUser({ name })),
  );
  const event = await openEvent(organiser, { playersEnterResults: true, ...settings });
  await event.admit(...players);
  await event.addGuests(guestNames(guests));
  await event.draw();
  return { organiser, players, event };
}

const SCORES = ['6-4 6-3', '2-6 6-3 8-10', '6-7 0-6', '6-1 2-0 ret', 'walkover', 'neither', null];

test.each([
  { format: 'groups', groupSize: 3, hasThirdPlace: true },
  { format: 'knockout', hasConsolation: true, hasThirdPlace: true },
  { format: 'league', groupSize: 3, isTwiceRound: true },
  { format: 'boxes', groupSize: 3, promoted: 1 },
])('in $format, watchers hold what a fresh read gives after any action', async (settings) => {
  const noise = seededNoise();
  const any = (choices) => choices[Math.floor((noise() + 0.5) * choices.length)];
  const { organiser, players, event } = await eventOf(settings);
  const { id, params } = event;
  const watchers = await Promise.all([organiser, ...players].map((user) => watch(user, event)));
  const unlucky = await watch(players[0], event);
  const spectator = await watch(await server.addUser(), event);
  await players[1].call(blocksApi.block, { params: { id: organiser.id } });
  for (const watcher of watchers) await watcher.reload();

  const anyEntry = async () => ({ id, entryId: any((await event.get()).entries).id });
  async function anyFixture(isWanted) {
    const all = (await event.view()).fixtures;
    return (any(all.filter(isWanted)) ?? any(all)).no;
  }
  const play = async () =>
    event.enter(await anyFixture(({ state }) => state === 'ready'), any(SCORES));
  const actions = [
    ...range(8).map(() => play),
    async () => event.enter(await anyFixture(({ state }) => state === 'entered'), any(SCORES)),
    async () => event.enter(await anyFixture(({ state }) => state === 'entered'), null),
    async () =>
      event.enter(await anyFixture(({ a }) => a.name === 'Ana Silva'), SCORES[0], players[0]),
    async () =>
      organiser.call(drawsApi.book, {
        params: { id, no: await anyFixture(Boolean) },
        body: any([
          { court: 'Court 2, by the bar', start: { day: eventForm().startDay, time: '10:00' } },
          { court: '', start: null },
        ]),
      }),
    async () =>
      organiser.call(entriesApi.setWithdrawn, {
        params: await anyEntry(),
        body: { isWithdrawn: noise() > 0 },
      }),
    async () =>
      organiser.call(entriesApi.renameGuest, {
        params: await anyEntry(),
        body: { seat: 0, name: any(['Gil Dias', 'Eva Faria']) },
      }),
    async () => organiser.call(tournamentsApi.cutShort, { params, body: { isCutShort: true } }),
    () => startNextRound(organiser, event),
  ];
  const opening = [
    actions[11],
    event.draw,
    () => startNextRound(organiser, event),
    () => organiser.call(drawsApi.undoRound, { params: { id, round: 1 } }),
  ];
  const resume = () =>
    organiser.call(tournamentsApi.cutShort, { params, body: { isCutShort: false } });

  const sent = [];
  for (const step of range(40)) {
    const act = (await event.get()).isCutShort ? resume : (opening[step] ?? any(actions));
    await act().catch((error) => {
      if (!(error instanceof Refusal) || error.isPassing) throw error;
    });

    for (const watcher of watchers) {
      for (const frame of await watcher.pushed()) await watcher.take(frame);
      expect(watcher.shown(), `step ${step}`).toEqual(onScreen(await event.get(watcher.user)));
    }

    // It misses some steps altogether, and gets the others' frames shuffled with old ones.
    const frames = await unlucky.pushed();
    sent.push(...frames.filter(({ type }) => type === 'result'));
    const isMissed = noise() > 0.1;
    const late = sent.length > 0 ? [any(sent), any(sent)] : [];
    const arriving = isMissed
      ? frames.filter(({ type }) => type !== 'result')
      : [...frames, ...late];
    const shuffled = sortBy(
      arriving.map((frame) => ({ frame, at: noise() })),
      ['at'],
    );
    await Promise.all(shuffled.map(({ frame }) => unlucky.take(frame)));
    if (!isMissed && frames.length > 0) expect(unlucky.shown()).toEqual(watchers[1].shown());

    if (step % 4 === 3) {
      await spectator.reload();
      expect(spectator.shown()).toEqual(onScreen(await event.get(spectator.user)));
    }
    await server.act(async (ctx) =>
      expect(await readEvent(ctx, id)).toEqual(await loadEvent(ctx, id)),
    );
  }
  expect(sent.length).toBeGreaterThan(10);
});

test('a result reaches the other entrants as numbers, and leaves them nothing to ask', async () => {
  const { event, players } = await eventOf({ format: 'league' });
  const ana = await watch(players[0], event);
  const { no } = (await event.view()).fixtures.find(
    ({ a, b }) => a.name === 'Bo Berg' && b.name !== 'Ana Silva',
  );
  await ana.pushed();
  await event.enter(no, '6-4 6-3');
  const [frame, ...others] = await ana.pushed();
  expect(others).toEqual([]);
  expect(frame).toEqual({
    type: 'result',
    tournamentId: event.id,
    drawId: ana.held().drawId,
    resultCount: 1,
    result: [no, 1, expect.any(Number), 1, expect.any(Number), 0, 0, 6, 4, 6, 3],
  });
  const { cursor, ...update } = await askAs(players[0], event)({ since: ana.held().cursor });
  expect(update).toEqual({
    id: event.id,
    drawId: frame.drawId,
    resultCount: 1,
    results: [frame.result],
  });
  expect(await askAs(players[0], event)({ since: cursor })).toMatchObject({ cursor, results: [] });
});

test('no result goes to an entrant who is suspended, or now a youth', async () => {
  const { event, players } = await eventOf({ format: 'league' });
  const watchers = await Promise.all(players.map((player) => watch(player, event)));
  await server.act(async ({ db }) => {
    await db.update(users).set({ suspendedAt: new Date() }).where(eq(users.id, players[0].id));
    await db.update(users).set({ pool: 'youth' }).where(eq(users.id, players[1].id));
  });
  const { no } = (await event.view()).fixtures.find(({ a, b }) =>
    [a, b].every(({ name }) => name.startsWith('Guest')),
  );
  await event.enter(no, '6-4 6-3');
  const frames = await Promise.all(watchers.map(({ pushed }) => pushed()));
  expect(frames.map((own) => own.some(({ type }) => type === 'result'))).toEqual([
    false,
    false,
    true,
  ]);
});

test('a youth and their guardian get a result, and no word of the organiser’s', async () => {
  const [organiser, tiago] = [await server.addUser(), await server.addYouth()];
  const event = await openEvent(organiser, { ageBand: 'u16', format: 'league' });
  await event.admit(tiago);
  await event.addGuests(['Kim Guest', 'Lea Guest']);
  await event.draw();
  const watchers = [await watch(tiago, event), await watch(tiago.guardian, event)];
  const { no } = (await event.view()).fixtures.find(({ a, b }) =>
    [a, b].every(({ name }) => name.endsWith('Guest')),
  );
  const body = { court: 'Court 2, ring me', start: null };
  await organiser.call(drawsApi.book, { params: { id: event.id, no }, body });
  for (const { pushed, take } of watchers) await Promise.all((await pushed()).map(take));
  await event.enter(no, '6-4 6-3');
  for (const { pushed } of watchers) expect(await pushed()).toMatchObject([{ type: 'result' }]);
  expect(watchers[0].held().schedule.bookings).toMatchObject([{ court: 'Court 2' }]);
  expect(JSON.stringify(watchers[0].held())).not.toMatch(/ring me|Kim Guest/);
});

test('a new block takes back the text that an app holds, and the shared page', async () => {
  const { event, organiser, players } = await eventOf({ format: 'league', about: 'Bring balls' });
  const ana = await watch(players[0], event);
  const url = await event.share();
  const pageFor = async (user) =>
    (
      await user.send(tournamentsApi.publicPage, { params: { slug: url.split('/').at(-1) } })
    ).text();
  expect(await pageFor(players[0])).toContain('Bring balls');
  await players[0].call(blocksApi.block, { params: { id: organiser.id } });
  await ana.reload();
  expect(JSON.stringify(ana.held())).not.toMatch(/Bring balls|Guest 1/);
  expect(await pageFor(players[0])).not.toMatch(/Bring balls|Guest 1/);
  expect(await pageFor(players[1])).toContain('Bring balls');
  expect(await textAt(url)).toContain('Bring balls');
});

test('a match that is struck out shows at the next request', async () => {
  const { event, players } = await eventOf({ format: 'league' });
  const { no } = (await event.view()).fixtures.find(({ a }) => a.name === 'Ana Silva');
  await event.enter(no, '6-4 6-3');
  const ana = await watch(players[0], event);
  const [{ matchId }] = ana.held().details.matches;
  await server.act(({ db }) =>
    db.update(matches).set({ status: 'void' }).where(eq(matches.id, matchId)),
  );
  await ana.reload();
  expect(ana.shown().draw.view.fixtures[no]).toMatchObject({ isStruckOut: true, version: 1 });
});

test('a result that is rolled back reaches no reader', async () => {
  const { event, organiser } = await eventOf({ format: 'league' });
  const { params, body } = await event.resultInput(0, 'neither');
  const failed = server.act(async (ctx) => {
    await setResult(ctx, organiser, params, body);
    expect((await readEvent(ctx, event.id)).fixtures).toHaveLength(1);
    throw new Error('Lost');
  });
  await expect(failed).rejects.toThrow('Lost');
  expect((await event.get()).draw.results[0]).toBeNull();
});

test('an app starts again if the server has lost results, or can’t read its cursor', async () => {
  const { event, organiser } = await eventOf({ format: 'league' });
  await event.enter(0, '6-4 6-3');
  const ask = askAs(organiser, event);
  const held = await catchUp(undefined, ask);
  await event.enter(1, 'neither');
  const ahead = await catchUp(held, ask);
  expect(ahead.results).toHaveLength(2);
  const isLost = and(eq(fixtures.tournamentId, event.id), eq(fixtures.no, 1));
  await server.act(({ db }) => db.delete(fixtures).where(isLost));
  expect(await catchUp(ahead, ask)).toEqual(held);
  expect(await ask({ since: 'not.a.cursor' })).toEqual(held);
});
