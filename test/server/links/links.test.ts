import { connectionsApi } from '@core/api/contacts';
import { linksApi } from '@core/api/links';
import { categoriesApi } from '@core/api/tournamentCategories';
import { entriesApi } from '@core/api/tournamentEntries';
import { suspendAccount } from '@server/moderation/standing';
import { expect, test } from 'vitest';
import { addBlock } from '../../support/blocks';
import { answerRequest, askToConnect } from '../../support/contacts';
import { CITIES } from '../../support/database';
import { answer, inHours, invite, postOpen, propose, seenBy } from '../../support/invites';
import { follow, linkTo, previewFor } from '../../support/links';
import { noticesOf } from '../../support/notices';
import { addOperator } from '../../support/operators';
import { addCategory, openEvent, textAt } from '../../support/tournaments';
import { addCourt } from '../courts/anyCourt';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const people = (...names: string[]) => Promise.all(names.map((name) => server.addUser({ name })));
const DEAD = 'This link no longer works';
const needsAFourth = { discipline: 'doubles', playersWanted: 1 };

test('a profile’s link connects at once, but undoes no decline', async () => {
  const [ana, rui, eva] = await people('Ana Silva', 'Rui Neves', 'Eva Lima');
  const link = await linkTo(ana, 'profile', ana);
  expect(await linkTo(ana, 'profile', ana)).toEqual(link);
  await follow(rui, link);
  await follow(rui, link);
  expect(await rui.call(connectionsApi.get, { params: ana })).toEqual({ tie: 'connected' });
  expect((await previewFor(rui, link)).opensId).toBe(ana.id);
  expect(await noticesOf(ana)).toEqual([expect.stringContaining('through your link')]);

  await askToConnect(eva, ana);
  await answerRequest(ana, eva, 'declined');
  await expect(follow(eva, link)).rejects.toThrow('Your request was declined');
});

test('a match’s page has a preview and no script, and shows what its sender chose', async () => {
  const [ana] = await people('Ana Silva');
  const court = await addCourt(ana, { name: '<script>Jamor' });
  const match = await postOpen(ana, { ...needsAFourth, courtId: court.id, note: 'Gate code 77' });
  const { url, code } = await linkTo(ana, 'match', match);
  const page = await textAt(url);
  expect(page).toContain('property="og:title" content="Tennis doubles · Needs a fourth"');
  expect(page).toMatch(/og:description" content="[^"]*\d\d:\d\d · &lt;script&gt;Jamor, Lisbon"/);
  expect(page).toContain('Ana S. invites you');
  expect(page).not.toMatch(/<script|Silva|Gate code/);

  const body = { showsName: false, showsPlace: false };
  await ana.call(linksApi.choose, { params: { code }, body });
  const shown = (await textAt(url)) + JSON.stringify(await previewFor(server.nobody, { code }));
  expect(shown).not.toMatch(new RegExp(`Ana|Jamor|Lisbon|${ana.id}|${court.id}`));
});

test('a match’s link takes any level from any city, and gives its last place to one', async () => {
  const [ana] = await people('Ana Silva');
  const friends = await Promise.all([1, 2, 3].map(() => server.addUser({ cityId: CITIES.porto })));
  const match = await postOpen(ana, { ...needsAFourth, minLevel: 6.5, maxLevel: 7 });
  const link = await linkTo(ana, 'match', match);
  const tries = await Promise.allSettled(friends.map((friend) => follow(friend, link)));
  const joined = friends.filter((_, at) => tries[at].status === 'fulfilled');
  expect(joined).toHaveLength(1);
  expect((await seenBy(joined[0], match)).status).toBe('accepted');
  await expect(linkTo(joined[0], 'match', match)).rejects.toThrow('Only the player who set up');
  expect(await previewFor(server.nobody, link)).toMatchObject({
    closedReason: expect.stringContaining('full'),
    when: '',
    cityName: '',
  });
});

test('a link fills a declined place, and only at the time that was seen', async () => {
  const [ana, rui, eva, gil, leo] = await people('Ana A', 'Rui B', 'Eva C', 'Gil D', 'Leo E');
  const doubles = { discipline: 'doubles', opponentIds: [rui.id, eva.id], partnerId: gil.id };
  const match = await invite(ana, rui, doubles);
  await answer(rui, match, 'declined');
  const stale = await linkTo(ana, 'match', match);
  await propose(ana, match, { startsAt: inHours(90) });
  await expect(follow(leo, stale)).rejects.toThrow('has just changed');
  await follow(leo, await linkTo(ana, 'match', match));
  expect((await seenBy(leo, match)).me).toMatchObject({ side: 'b', answer: 'accepted' });
});

test('an event’s link asks for a place, and a youth event has none', async () => {
  const [ana, rui] = await people('Ana Silva', 'Rui Neves');
  const event = await openEvent(ana);
  await follow(rui, await linkTo(ana, 'event', event));
  expect((await event.get()).entries).toMatchObject([{ name: 'Rui Neves', state: 'asked' }]);
  const youthEvent = await openEvent(ana, { ageBand: 'u16' });
  await expect(linkTo(ana, 'event', youthEvent)).rejects.toThrow('A youth event has no links');
});

test('an event has one link, which outlasts its first category', async () => {
  const [ana, rui] = await people('Ana Silva', 'Rui Neves');
  const first = await openEvent(ana);
  const second = await addCategory(ana, first, { categoryName: 'Veterans' });
  const link = await linkTo(ana, 'event', first);
  expect(await linkTo(ana, 'event', second)).toEqual(link);
  await ana.call(categoriesApi.remove, { params: first.params });
  expect(await follow(rui, link)).toEqual({ opensId: second.id });
});

test('a link ends when replaced, across a block with any player, and with its sender’s standing', async () => {
  const [ana, rui, eva] = await people('Ana Silva', 'Rui Neves', 'Eva Lima');
  const match = await postOpen(ana, { discipline: 'doubles', playersWanted: 3 });
  const old = await linkTo(ana, 'match', match);
  await ana.call(linksApi.replace, { params: old });
  await expect(follow(rui, old)).rejects.toThrow(DEAD);

  const link = await linkTo(ana, 'match', match);
  await follow(rui, link);
  await addBlock(server, rui, eva);
  await expect(previewFor(eva, link)).rejects.toThrow(DEAD);
  await expect(follow(eva, link)).rejects.toThrow(DEAD);

  const operator = await addOperator(server);
  await server.act((ctx) => suspendAccount(ctx, operator, ana.id, 'Spam'));
  expect((await fetch(link.url)).status).toBe(404);
});

test('an entrant’s links stop while the event’s organiser is suspended', async () => {
  const [ana, rui, eva] = await people('Ana Silva', 'Rui Neves', 'Eva Lima');
  const event = await openEvent(ana, { discipline: 'doubles' });
  await rui.call(entriesApi.join, { params: event.params, body: { partner: { name: 'Eva' } } });
  const toPlace = await linkTo(rui, 'draw', { id: (await event.entryOf(rui)).entryId }, 1);
  const toEvent = await linkTo(rui, 'event', event);
  const operator = await addOperator(server);
  await server.act((ctx) => suspendAccount(ctx, operator, ana.id, 'Spam'));
  await expect(previewFor(server.nobody, toPlace)).rejects.toThrow(DEAD);
  await expect(previewFor(eva, toEvent)).rejects.toThrow(DEAD);
});
