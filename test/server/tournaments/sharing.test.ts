import { profileApi } from '@core/api/profile';
import { drawsApi } from '@core/api/tournamentDraws';
import { tournamentsApi } from '@core/api/tournaments';
import { parse } from 'papaparse';
import { expect, onTestFinished, test } from 'vitest';
import { CITIES } from '../../support/database';
import { startTestServer } from '../../support/server';
import { drawnEvent, guestNames, openEvent, textAt } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const organiser = await server.addUser();
const sheetOf = async (user, { params }) =>
  parse(await user.call(tournamentsApi.resultsSheet, { params }), { header: true }).data;

test('the link is off until asked for, and one that was turned off stays dead', async () => {
  const event = await drawnEvent(organiser, guestNames(8));
  expect((await event.get()).publicUrl).toBe(null);
  const url = await event.share();
  const page = await textAt(url);
  expect(page).toContain('<meta property="og:title" content="River Open"/>');
  expect(page).toContain('Runner-up of Group B');
  expect(page).not.toMatch(/<script|desk@river/);

  await organiser.call(tournamentsApi.setLink, { params: event.params, body: { isOn: false } });
  expect(await event.share()).not.toBe(url);
  expect((await fetch(url)).status).toBe(404);
});

test('the page follows at once what another process changed, in the event or in an account', async () => {
  const other = await startTestServer({ databaseUrl: server.databaseUrl });
  onTestFinished(other.stop);
  const [event, ana] = [await openEvent(organiser), await server.addUser({ name: 'Ana Silva' })];
  const url = (await event.share()).replace(server.url, other.url);
  expect(await textAt(url)).not.toContain('Ana');
  await event.admit(ana);
  expect(await textAt(url)).toContain('Ana Silva');
  await ana.call(profileApi.updatePreferences, { body: { isHidden: true } });
  expect(await textAt(url)).toContain('<li>Ana S.</li>');
});

test('each reader gets the page in their own language, whoever read it before', async () => {
  const url = await (await drawnEvent(organiser, guestNames(8))).share();
  const headings = Object.entries({ 'pt-BR': 'Semifinais', es: 'Semifinales', en: 'Semi-finals' });
  for (const [language, heading] of [...headings, ...headings]) {
    const page = await fetch(url, { headers: { 'accept-language': language } });
    expect(await page.text()).toContain(`<h3>${heading}</h3>`);
  }
});

test('a bracket of 64 prints as four sections and its last rounds, with every match once', async () => {
  const event = await drawnEvent(organiser, guestNames(64), { format: 'knockout' });
  const trees = (await textAt(await event.share())).split('class="bracket"').slice(1);
  expect(trees.map((tree) => tree.match(/class="match"/g).length)).toEqual([15, 15, 15, 15, 3]);
});

test('markup and formulas stay text on the page and in the sheet', async () => {
  const event = await drawnEvent(organiser, ['<b>x</b>', '=1+1'], {
    format: 'knockout',
    name: '"><i>Cup',
  });
  await event.enter(0, '4-6');
  const page = await textAt(await event.share());
  expect(page).toContain('&lt;b&gt;x&lt;/b&gt;');
  expect(page).not.toMatch(/<b>|<i>/);
  expect(await sheetOf(organiser, event)).toMatchObject([
    { Round: 'Final', 'Side A': '<b>x</b>', 'Side B': "'=1+1", Winner: "'=1+1", Score: '6–4' },
  ]);
});

test('an evening of 31 August in Los Angeles stays on 31 August', async () => {
  server.clock.set('2030-09-01T04:00:00Z');
  const local = await server.addUser({ cityId: CITIES.losAngeles });
  const day = '2030-08-31';
  const when = { startDay: day, endDay: day, startTime: '17:30', endTime: '22:30' };
  const event = await openEvent(local, { ...when, format: 'knockout' });
  expect((await local.call(tournamentsApi.list, { query: {} })).items).toMatchObject([
    { startDay: day, endDay: day },
  ]);

  await event.addGuests(guestNames(4));
  await event.draw();
  await event.enter(0, '6-4');
  const body = { court: 'Court 2', start: { day, time: '22:00' } };
  await local.call(drawsApi.book, { params: { id: event.id, no: 1 }, body });
  const page = await textAt(await event.share());
  expect(page).toContain('31 August 2030 · from 17:30 to 22:30');
  expect(page).toContain('31 Aug, 22:00 · Court 2');
  expect((await sheetOf(local, event)).slice(0, 2)).toMatchObject([
    { Date: day },
    { Date: day, Time: '22:00' },
  ]);
});
