import { playersApi } from '@core/api/players';
import { profileApi } from '@core/api/profile';
import { users } from '@server/accounts/tables';
import { addDays } from 'date-fns/addDays';
import { inArray } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addBlock } from '../../support/blocks';
import { CITIES } from '../../support/database';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const search = (user, query = {}) =>
  user.call(playersApi.search, { query: { sport: 'tennis', ...query } });
const namesOf = ({ items }) => items.map(({ name }) => name);

const seeker = await server.addUser();
await server.addUser({
  name: 'Inês d’Ávila-Costa',
  gender: 'woman',
  level: 3.5,
  goals: ['training'],
  availability: [{ weekday: 1, startHour: 18, endHour: 20 }],
});
await server.addUser({
  name: 'Rui Neves',
  level: 5,
  goals: ['casual', 'competition'],
  sports: ['tennis', 'padel'],
});

test.each([
  [{ name: ' INES ' }, ['Inês d’Ávila-Costa']],
  [{ name: "cost d'avi" }, ['Inês d’Ávila-Costa']],
  [{ name: "':* | %" }, ['Inês d’Ávila-Costa', 'Rui Neves']],
  [{ name: 'nobody' }, []],
  [{ name: 'co i' }, ['Inês d’Ávila-Costa']],
  [{ name: 'ne ru' }, ['Rui Neves']],
  [{ name: 'es' }, []],
  [{ sport: 'padel' }, ['Rui Neves']],
  [{ minLevel: 4 }, ['Rui Neves']],
  [{ minLevel: 3.5, maxLevel: 3.5 }, ['Inês d’Ávila-Costa']],
  [{ goal: 'competition' }, ['Rui Neves']],
  [{ gender: 'woman' }, ['Inês d’Ávila-Costa']],
  [{ gender: 'woman', onlyMyTown: true, name: 'in' }, ['Inês d’Ávila-Costa']],
  [{ gender: 'man' }, []],
  [{ slots: ['0-9-12', '1-19-21'] }, ['Inês d’Ávila-Costa']],
  [{ slots: ['1-17-19'] }, ['Inês d’Ávila-Costa']],
  [{ slots: ['1-15-18', '1-20-23'] }, []],
])('%j finds %j', async (query, names) => {
  expect(namesOf(await search(seeker, query))).toEqual(names);
});

test('search and radar leave out the hidden, the blocked, the other pool and those who moved away', async () => {
  const add = (name) => server.addUser({ name, cityId: CITIES.porto });
  const [me, hidden, blocker, blocked, mover] = await Promise.all(
    ['Me', 'Hidden', 'Blocker', 'Blocked', 'Mover', 'Found'].map(add),
  );
  const youth = await server.addYouth({ cityId: CITIES.porto });
  await server.addYouth({ name: 'Approved', cityId: CITIES.porto });
  await server.addUser({ name: 'Pending', age: 15, cityId: CITIES.porto });
  await hidden.call(profileApi.updatePreferences, { body: { isHidden: true } });
  await mover.call(profileApi.update, { body: { cityId: CITIES.tokyo } });
  await addBlock(server, blocker, me);
  await addBlock(server, me, blocked);

  for (const route of [playersApi.search, playersApi.radar]) {
    expect(namesOf(await me.call(route, { query: { sport: 'tennis' } }))).toEqual(['Found']);
    expect(namesOf(await youth.call(route, { query: { sport: 'tennis' } }))).toEqual(['Approved']);
  }
  for (const { id } of [hidden, blocker, blocked, youth, youth.guardian]) {
    await expect(me.call(playersApi.profile, { params: { id } })).rejects.toMatchObject({
      code: 'not_found',
    });
  }
});

test('pages hold everyone once, members first, until their membership ends', async () => {
  const [me, ...crowd] = await Promise.all(
    Array.from({ length: 71 }, (_, n) =>
      server.addUser({ name: `Player ${n % 7}`, cityId: CITIES.madrid }),
    ),
  );
  const memberIds = crowd.slice(-35).map(({ id }) => id);
  await server.act(({ db, now }) =>
    db
      .update(users)
      .set({ memberUntil: addDays(now, 1) })
      .where(inArray(users.id, memberIds)),
  );

  const seen = [];
  for (let cursor; cursor !== null;) {
    const page = await search(me, { cursor });
    seen.push(...page.items);
    cursor = page.next;
  }
  expect(seen.map(({ id }) => id).sort()).toEqual(crowd.map(({ id }) => id).sort());
  expect(seen.map(({ isMember }) => isMember)).toEqual(crowd.map((_, n) => n < 35));
  expect((await search(me, { name: 'pl' })).items).toEqual(seen.slice(0, 30));

  server.clock.advance({ days: 2 });
  expect((await search(me)).items.filter(({ isMember }) => isMember)).toEqual([]);
});
