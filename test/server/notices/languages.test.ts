import { blocksApi } from '@core/api/blocks';
import { drawsApi } from '@core/api/tournamentDraws';
import { users } from '@server/accounts/tables';
import { removeEventContent, removeMatchContent } from '@server/moderation/removals';
import { eq } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';
import { logWin } from '../../support/matches';
import { noticesOf } from '../../support/notices';
import { openEvent } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
afterEach(() => server.clock.set(new Date()));

async function noticesIn({ token }, language: string) {
  const headers = { authorization: `Bearer ${token}`, 'accept-language': language };
  return (await (await fetch(`${server.url}/api/notices`, { headers })).json()).items.map(
    ({ wording }) => wording,
  );
}

async function playedFinal() {
  const organiser = await server.addUser();
  const [ana, rui] = [
    await server.addUser({ name: 'Ana Silva' }),
    await server.addUser({ name: 'Rui Costa' }),
  ];
  const event = await openEvent(organiser, { format: 'knockout' });
  await event.admit(ana, rui);
  await event.draw();
  await organiser.call(drawsApi.setResult, await event.resultInput(0, '2-6 5-7'));
  return { organiser, ana, rui, event };
}

test('two players get the same notice, and its mail, each in their own language', async () => {
  const { ana, rui } = await playedFinal();
  const readers = [
    [
      ana,
      'pt',
      'Um organizador enviou um resultado para você confirmar. Rui x Ana · 6-2 7-5 · River Open',
      /esperam por você/,
    ],
    [
      rui,
      'es',
      'Un organizador ha enviado un resultado para que lo confirmes. Rui vs. Ana · 6-2 7-5 · River Open',
      /te esperan/,
    ],
  ] as const;
  for (const [{ id }, language] of readers)
    await server.act(({ db }) => db.update(users).set({ language }).where(eq(users.id, id)));
  server.clock.advance({ minutes: 16 });
  await server.sweep();

  for (const [player, language, notice, subject] of readers) {
    expect((await noticesIn(player, language))[0]).toBe(notice);
    const mail = await server.takeMail(player.email);
    expect(mail.subject).toMatch(subject);
    expect(mail.text).toContain(notice);
    expect(mail.text).not.toContain('To stop');
  }
  expect((await noticesIn(ana, 'en'))[0]).toBe(
    'An organiser sent a result for you to confirm. Rui v Ana · 6-2 7-5 · River Open',
  );
});

test('the app is left to fill in the name, in any language', async () => {
  const [ana, rui] = [await server.addUser({ name: 'Ana' }), await server.addUser({ name: 'Rui' })];
  await logWin(ana, rui);
  expect((await noticesIn(rui, 'pt-BR'))[0]).toMatch(/^\{name\} enviou um resultado/);
});

test('a removed event has a stand-in that fits the sentence', async () => {
  const { ana, event } = await playedFinal();
  await server.act((ctx) => removeEventContent(ctx, event.params.id));
  const read = async (language) => (await noticesIn(ana, language)).join(' ');
  expect(await read('en')).not.toMatch(/River Open|Removed event/);
  expect(await read('en')).toMatch(/An event was called off\..*The draw for an event is out\./);
  expect(await read('pt')).toContain('Saiu a chave de um evento.');
  expect(await read('es')).toContain('Ya está el cuadro de un evento.');
});

test('a guest’s name in a result passes the gate, and goes with a removal', async () => {
  const [ana, rui, bea] = await Promise.all(
    ['Ana', 'Rui', 'Bea'].map((name) => server.addUser({ name })),
  );
  const id = await logWin(ana, [rui, bea], { partner: { guest: 'Call Me' } });
  await bea.call(blocksApi.block, { params: ana });
  expect(await noticesOf(rui)).toEqual([expect.stringContaining('Ana and Call Me v Rui and Bea')]);
  expect(await noticesOf(bea)).toEqual([expect.stringMatching(/Ana and C\. ?M\. v Rui and Bea/)]);
  await server.act((ctx) => removeMatchContent(ctx, id));
  expect(await noticesOf(rui)).toEqual([
    expect.stringMatching(/struck out.* Ana and Guest v Rui and Bea/),
    'Ana sent a result for you to confirm.',
  ]);
});
