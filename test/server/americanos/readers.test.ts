import { americanosApi } from '@core/api/americanos';
import { childActivityApi } from '@core/api/childActivity';
import { americanos } from '@server/americanos/tables';
import { deleteAccount } from '@server/privacy/deletion';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { gameOf, newPlayer, readAs, scoreOf, send, startWith } from '../../support/americanos';
import { addBlock } from '../../support/blocks';
import { ownDataOf } from '../../support/ownData';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const namesIn = ({ players }) => players.map(({ person }) => person.name);

async function startedByTwo(add = server.addUser) {
  const [ana, rui] = [await add({ name: 'Ana Silva' }), await add({ name: 'Rui Neves' })];
  const gameId = (await gameOf(ana, [rui])).id;
  const started = await startWith(ana, [ana, rui, 'Bia Lopes', '<b>Caio'], { gameId });
  return { ana, rui, params: await send(rui, started, scoreOf(started, 0, 15)) };
}

test('the public page has the live table without surnames, and is gone for good once turned off', async () => {
  const { ana, rui, params } = await startedByTwo();
  const turn = (player, isOn) => player.call(americanosApi.setLink, { params, body: { isOn } });
  await expect(turn(rui, true)).rejects.toThrow('who started it');
  await turn(ana, true);
  const url = (await readAs(rui, params)).publicUrl!;

  const answer = await fetch(url);
  const page = await answer.text();
  expect(answer.headers.get('x-robots-tag')).toBe('noindex');
  for (const text of ['Rui N.', 'Bia L.', '&lt;b&gt;Caio', '>15<', '>9<', 'http-equiv="refresh"'])
    expect(page).toContain(text);
  expect(page).not.toMatch(/Silva|Neves|Lopes|Winner/);

  await send(rui, params, { kind: 'finish', isCutShort: true });
  const finished = await (await fetch(url)).text();
  expect(finished).toContain('Winner');
  expect(finished).not.toContain('http-equiv');

  await turn(ana, false);
  await turn(ana, true);
  expect((await fetch(url)).status).toBe(404);
});

test('youths have no public link, and a guardian reads the table by first names', async () => {
  const { ana, rui, params } = await startedByTwo(server.addYouth);
  await expect(ana.call(americanosApi.setLink, { params, body: { isOn: true } })).rejects.toThrow(
    'adults only',
  );

  const { items } = await rui.guardian.call(childActivityApi.americanos, { params: rui });
  expect(items.map(namesIn)).toEqual([['Ana', 'Rui', 'Bia Lopes', '<b>Caio']]);
  expect(JSON.stringify(items)).not.toContain(ana.id);
  await expect(send(rui.guardian, params, scoreOf(params, 0, 1))).rejects.toThrow('can’t find');
});

test('a block changes no round, and no typed name crosses it', async () => {
  const { ana, rui, params } = await startedByTwo();
  await addBlock(server, ana, rui);
  await send(rui, params, { kind: 'join', player: newPlayer('Unkind Words') });
  const seen = await readAs(ana, params);
  expect(namesIn(seen)).toEqual([...namesIn(params), 'U.W.']);
  expect(seen.rounds).toEqual(params.rounds);
});

test('a download has one’s own result; a deleted account leaves, and the last takes it along', async () => {
  const { ana, rui, params } = await startedByTwo();
  expect((await ownDataOf(rui)).americanos).toMatchObject([
    { id: params.id, ownResult: { played: 1 } },
  ]);
  await ana.call(americanosApi.setLink, { params, body: { isOn: true } });

  await server.act((ctx) => deleteAccount(ctx, ana.id));
  const seen = await readAs(rui, params);
  expect(seen.players[0]).toMatchObject({
    hasLeft: true,
    person: { id: null, name: 'Former user' },
  });
  expect(seen).toMatchObject({ rounds: params.rounds, publicUrl: null });

  await server.act((ctx) => deleteAccount(ctx, rui.id));
  expect(
    await server.act(async ({ db }) => db.$count(americanos, eq(americanos.id, params.id))),
  ).toBe(0);
});
