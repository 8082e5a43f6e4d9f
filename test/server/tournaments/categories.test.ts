import { blocksApi } from '@core/api/blocks';
import { moderationApi } from '@core/api/moderation';
import { categoriesApi } from '@core/api/tournamentCategories';
import { drawsApi } from '@core/api/tournamentDraws';
import { entriesApi } from '@core/api/tournamentEntries';
import { tournamentsApi } from '@core/api/tournaments';
import { daysAfter } from '@core/time';
import { removeEventContent } from '@server/moderation/removals';
import { deleteAccount } from '@server/privacy/deletion';
import { reports } from '@server/reports/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { follow, linkTo } from '../../support/links';
import { noticesOf } from '../../support/notices';
import { addOperator } from '../../support/operators';
import { addCategory, eventForm, guestNames, openEvent } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();

async function weekend(changes = {}) {
  const [organiser, ana] = [await server.addUser(), await server.addUser({ name: 'Ana Silva' })];
  const open = await openEvent(organiser, changes);
  const women = await addCategory(organiser, open, { categoryName: 'Women B', format: 'league' });
  const update = (category, form) =>
    organiser.call(tournamentsApi.update, { params: category.params, body: eventForm(form) });
  const listed = async (user, api, query) =>
    (await user.call(api, { query })).items.filter(({ eventId }) => eventId === open.id);
  return { organiser, ana, open, women, update, listed };
}

async function drawWith(category, ...players) {
  await category.admit(...players);
  await category.addGuests(guestNames(2));
  await category.draw();
}

test('categories share the dates, venue and link, and keep their own format and draw', async () => {
  const { ana, open, women, update } = await weekend();
  await open.admit(ana);
  await drawWith(women, ana);
  const link = await women.share();
  const startDay = daysAfter(eventForm().startDay, 3);
  await update(open, { venue: 'Hill Club', startDay, endDay: startDay, format: 'knockout' });

  const shared = { venue: 'Hill Club', startDay, endDay: daysAfter(startDay, 14), publicUrl: link };
  expect(await open.get()).toMatchObject({
    ...shared,
    categoryName: 'Open',
    format: 'knockout',
    draw: null,
  });
  expect(await women.get()).toMatchObject({
    ...shared,
    format: 'league',
    draw: { roundDays: [0, 7, 14].map((days) => daysAfter(startDay, days)) },
  });
  const heard = await noticesOf(ana);
  expect(heard.filter((text) => text === 'River Open has a new date, time or venue.')).toHaveLength(
    1,
  );
  expect(heard).toContain('The draw for River Open · Women B is out.');
  expect(heard).toContain('River Open · Open has a new format.');
});

test('categories need names of their own, one sport and one side of the youth line', async () => {
  const { organiser, open, women, update } = await weekend();
  await women.addGuests(['Bo']);
  const add = (changes, event = open) => addCategory(organiser, event, changes);
  await expect(add({ categoryName: 'women b' })).rejects.toThrow('Another category');
  await expect(add({ categoryName: 'U16', ageBand: 'u16' })).rejects.toThrow('separate events');
  await expect(update(open, { categoryName: 'Women B' })).rejects.toThrow('Another category');
  await expect(update(open, { categoryName: '' })).rejects.toThrow('Give the category a name');
  await expect(update(open, { ageBand: 'u16' })).rejects.toThrow('separate events');
  await expect(update(open, { sport: 'padel' })).rejects.toThrow('can’t change');
  await expect(
    add({ categoryName: 'Men', firstCategoryName: undefined }, await openEvent(organiser)),
  ).rejects.toThrow('Give the category a name');
});

test('an invitation to a draft shows one category, and publishing opens them all', async () => {
  const [organiser, ana] = [await server.addUser(), await server.addUser()];
  const draft = await organiser.call(tournamentsApi.create, { body: eventForm() });
  const women = await addCategory(organiser, draft, { categoryName: 'Women B' });
  const body = { entrants: [{ players: [{ id: ana.id }] }] };
  await organiser.call(entriesApi.add, { params: women.params, body });
  expect((await women.get(ana)).categories).toMatchObject([{ id: women.id, status: 'draft' }]);
  await organiser.call(tournamentsApi.publish, { params: women.params });
  expect((await women.get(ana)).categories).toMatchObject([{ status: 'open' }, { status: 'open' }]);
});

test('every list shows an event once', async () => {
  const { organiser, ana, open, women, listed } = await weekend();
  const inCity = async () => {
    const lists = ['open', 'running', 'finished'].map((status) =>
      listed(ana, tournamentsApi.list, { status }),
    );
    return (await Promise.all(lists)).map((items) => items.map(({ id }) => id));
  };
  const mine = (user) => listed(user, tournamentsApi.mine, { unfinished: true });
  expect(await inCity()).toEqual([[open.id], [], []]);
  await drawWith(open, ana);
  expect(await inCity()).toEqual([[women.id], [open.id], []]);
  await drawWith(women, ana);
  expect(await inCity()).toEqual([[], [open.id], []]);
  expect(await mine(ana)).toMatchObject([{ id: open.id, playingIn: [open.id, women.id] }]);

  const end = ({ params }) =>
    organiser.call(tournamentsApi.cutShort, { params, body: { isCutShort: true } });
  await end(open);
  expect(await inCity()).toEqual([[], [women.id], []]);
  expect(await mine(organiser)).toMatchObject([{ id: women.id, status: 'running' }]);
  await end(women);
  expect(await inCity()).toEqual([[], [], [open.id]]);
  expect([await mine(ana), await mine(organiser)]).toEqual([[], []]);
});

test('a person is known across categories by account or name, until the organiser says otherwise', async () => {
  const { organiser, ana, open, women } = await weekend();
  await open.admit(ana);
  await open.addGuests(['Inês Sá', 'Bo Li', 'Cy Dunn']);
  await women.addGuests(['ana silva', 'INES SA', 'Bo Li', 'Bo Li', 'Cy Dun']);
  const inBoth = async () =>
    (await women.get()).entries.map(({ alsoIn }) => alsoIn[0].includes(open.id));
  const rename = async (at, body) =>
    organiser.call(entriesApi.renameGuest, {
      params: { id: women.id, entryId: (await women.get()).entries[at].id },
      body: { seat: 0, ...body },
    });
  expect(await inBoth()).toEqual([true, true, true, false, false]);

  await rename(1, { name: 'Inês de Sá' });
  await rename(2, { name: 'Bo Li Jr', isSomeoneElse: true });
  await rename(4, { name: 'Cy Dunn' });
  expect(await inBoth()).toEqual([true, true, false, false, true]);
  const { entries } = await open.get(ana);
  expect(entries.map(({ name }) => name)).toEqual(['Ana Silva', 'Inês de Sá', 'Bo Li', 'Cy Dunn']);
  expect(entries[1].alsoIn).toBeUndefined();
});

test.each([
  ['organiser', true],
  ['ana', false],
])('a guest’s link from %s claims their other categories too: %s', async (sender, isClaimed) => {
  const { open, ...people } = await weekend();
  const { organiser, ana } = people;
  const mixed = await addCategory(organiser, open, {
    categoryName: 'Mixed',
    discipline: 'doubles',
  });
  await open.addGuests(['Bo Li']);
  await ana.call(entriesApi.join, { params: mixed.params, body: { partner: { name: 'Bo Li' } } });
  const bo = await server.addUser();
  await follow(bo, await linkTo(people[sender], 'draw', (await mixed.get()).entries[0], 1));

  expect((await open.get(bo)).entries).toMatchObject([{ isMine: isClaimed }]);
  expect((await open.get()).entries[0].alsoIn).toEqual([[mixed.id]]);
});

test('without its first category, an event keeps its link and takes changes that were waiting', async () => {
  const { organiser, ana, open, women } = await weekend();
  const men = await addCategory(organiser, open, { categoryName: 'Men' });
  await open.admit(ana);
  const link = await open.share();
  const remove = ({ params }) => organiser.call(categoriesApi.remove, { params });
  await Promise.all([remove(open), men.addGuests(['Bo']), women.addGuests(['Cy'])]);

  expect(await men.get()).toMatchObject({
    eventId: women.id,
    categories: [{ entrantCount: 1 }, { entrantCount: 1 }],
  });
  expect((await fetch(link)).status).toBe(200);
  expect(await noticesOf(ana)).toContain('River Open · Open was called off.');
  await remove(men);
  await expect(remove(women)).rejects.toThrow('only category');
});

test('deleting an event takes every category, unless one has a result', async () => {
  const { organiser, ana, open, women } = await weekend();
  await open.admit(ana);
  await drawWith(women, ana);
  await women.enter(0, '6-0 6-0');
  const remove = () => organiser.call(tournamentsApi.remove, { params: open.params });
  await expect(remove()).rejects.toThrow('with results');
  await expect(organiser.call(categoriesApi.remove, { params: women.params })).rejects.toThrow(
    'with results',
  );
  await women.enter(0, null);
  await organiser.call(drawsApi.undo, { params: women.params });
  await remove();
  await expect(women.get()).rejects.toMatchObject({ code: 'not_found' });
  expect((await noticesOf(ana)).filter((text) => text.includes('called off'))).toEqual([
    'River Open was called off.',
  ]);
});

test('when the organiser leaves, only the categories with results stay', async () => {
  const { organiser, ana, women } = await weekend();
  await drawWith(women, ana);
  await women.enter(0, '6-0 6-0');
  await women.share();
  await server.act((ctx) => deleteAccount(ctx, organiser.id));
  expect(await women.get(ana)).toMatchObject({
    publicUrl: null,
    categories: [{ id: women.id, status: 'finished' }],
  });
});

test('a category named after a block is nameless across it', async () => {
  const { organiser, ana, open } = await weekend();
  await open.admit(ana);
  await ana.call(blocksApi.block, { params: { id: organiser.id } });
  await addCategory(organiser, open, { categoryName: 'Call me' });
  const { fullName, categories } = await open.get(ana);
  expect(fullName).toBe('River Open · Open');
  expect(categories.map(({ categoryName }) => categoryName)).toEqual(['Open', 'Women B', '']);
});

test('a report shows the words of every category, and a removal takes them all', async () => {
  const { ana, open, women } = await weekend();
  const operator = await addOperator(server);
  await open.addGuests(['Rude Name']);
  await drawWith(women, ana);
  await ana.call(tournamentsApi.report, { params: women.params, body: { reason: 'abuse' } });
  const [{ id }] = (await operator.call(moderationApi.queue)).items;
  expect(JSON.stringify(await operator.call(moderationApi.report, { params: { id } }))).toMatch(
    /Women B.*Rude Name/,
  );
  await server.act((ctx) => removeEventContent(ctx, open.id));
  await expect(women.get()).rejects.toMatchObject({ code: 'not_found' });
  expect((await noticesOf(ana)).join()).not.toMatch(/River Open|Women B/);
});

test('a report stays with the event when its first category is removed', async () => {
  const { organiser, ana, open, women } = await weekend();
  await ana.call(tournamentsApi.report, { params: women.params, body: { reason: 'abuse' } });
  await organiser.call(categoriesApi.remove, { params: open.params });
  const filed = await server.act(({ db }) =>
    db.select().from(reports).where(eq(reports.reporterId, ana.id)),
  );
  expect(filed).toMatchObject([{ subjectId: women.id }]);
});
