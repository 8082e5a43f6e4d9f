import { blocksApi } from '@core/api/blocks';
import { courtsApi } from '@core/api/courts';
import { calendarApi } from '@core/api/schedule';
import { users } from '@server/accounts/tables';
import { deleteAccount } from '@server/privacy/deletion';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { agree, anaAndMarta, invite, withdraw } from '../../support/invites';
import { leagueOf } from '../../support/leagues';
import { serverAt } from '../club/stoppedClock';
import { addCourt } from '../courts/anyCourt';

const server = await serverAt('2031-03-04T09:00:00Z');
const newAddress = async (player) => (await player.call(calendarApi.replaceAddress)).url;
const statusOf = async (url) => (await fetch(url)).status;

async function linesAt(url, name) {
  const unfolded = (await (await fetch(url)).text()).replace(/\r\n[ \t]/g, '');
  return unfolded.match(new RegExp(`(?<=^${name}:).*`, 'gm')) ?? [];
}

test('a calendar follows agreed matches and booked fixtures, and keeps those played', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const url = await newAddress(ana);
  expect((await fetch(url)).headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(await linesAt(url, 'BEGIN')).toEqual(['VCALENDAR']);

  const court = await addCourt(marta, { name: 'Jamor' });
  await agree(ana, marta, {
    startsAt: '2031-03-05T18:00:00Z',
    courtId: court.id,
    note: 'Gate code 4411',
  });
  const cancelled = await agree(ana, marta, { startsAt: '2031-03-06T18:00:00Z' });
  await invite(marta, ana, { startsAt: '2031-03-08T18:00:00Z' });
  await (await leagueOf(server, [ana, marta])).book('2031-03-09T10:00:00Z');
  await withdraw(marta, cancelled);

  server.clock.set('2031-03-07T09:00:00Z');
  expect(await linesAt(url, 'DTSTART')).toEqual(['20310305T180000Z', '20310309T100000Z']);
  expect(await linesAt(url, 'SUMMARY')).toEqual([
    'Tennis singles with Marta Reis',
    'Winter League: Tennis singles with Marta Reis',
  ]);
  expect(await linesAt(url, 'LOCATION')).toEqual([
    'Jamor\\, Rua do Ouro 1\\, Lisbon',
    'Riverside Club\\, Court 2\\, Lisbon',
  ]);
  expect(String(await linesAt(url, 'DESCRIPTION'))).not.toContain('Gate code');
});

test('a calendar that was read before follows a new name, and then a block', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const manager = await server.addUser();
  const { id: courtId, params, body } = await addCourt(manager, { name: 'Estoril' });
  await agree(ana, marta, { startsAt: '2031-03-11T18:00:00Z', courtId });
  const url = await newAddress(ana);
  const rename = (name) => manager.call(courtsApi.update, { params, body: { ...body, name } });
  const place = async () => String(await linesAt(url, 'LOCATION')).split('\\,')[0];
  expect(await place()).toBe('Estoril');

  await rename('Estoril Park');
  expect(await place()).toBe('Estoril Park');

  await ana.call(blocksApi.block, { params: manager });
  await rename('Unblock me');
  expect(await place()).toBe('A court');
});

test('a calendar is in its account’s language, whatever its reader asks for', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await server.act(({ db }) =>
    db.update(users).set({ language: 'pt' }).where(eq(users.id, ana.id)),
  );
  await agree(ana, marta, { startsAt: '2031-03-12T18:00:00Z' });
  const answer = await fetch(await newAddress(ana), { headers: { 'accept-language': 'es' } });
  expect(await answer.text()).toMatch(/^SUMMARY:Simples .* com Marta Reis/m);
});

test('an address stops working once it is replaced, turned off, or its owner has left', async () => {
  const ana = await server.addUser();
  const first = await newAddress(ana);
  const second = await newAddress(ana);
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
  expect(await ana.call(calendarApi.address)).toEqual({ url: second });
  await ana.call(calendarApi.removeAddress);
  expect(await statusOf(second)).toBe(404);

  const third = await newAddress(ana);
  await server.act((ctx) => deleteAccount(ctx, ana.id));
  expect(await statusOf(third)).toBe(404);
});
