/** A weekend of two categories that share people, and what its organiser does at random. */
import { entriesApi } from '@core/api/tournamentEntries';
import { addMinutes } from 'date-fns/addMinutes';
import { range } from 'es-toolkit';
import { orderDesk } from '../../support/orderOfPlay';
import { addCategory, guestNames, openEvent } from '../../support/tournaments';
import type { World } from './world';

export const DAYS = ['2027-03-06', '2027-03-07'];
const COURTS = ['Centre', 'North', 'South'];

export async function openWeekend(world: World) {
  const { organiser, players } = world;
  const singles = await openEvent(organiser, { startDay: DAYS[0], endDay: DAYS[1] });
  const doubles = await addCategory(organiser, singles, {
    categoryName: 'Doubles',
    discipline: 'doubles',
    format: 'knockout',
    hasConsolation: true,
  });
  await singles.admit(...players);
  await singles.addGuests(guestNames(4));
  await doubles.addGuests(range(1, 7).map((pair) => `Guest ${pair} / Partner ${pair}`));
  await singles.draw();
  await doubles.draw();
  const desk = orderDesk(organiser, singles.id, DAYS);
  await desk.plan({ courts: COURTS });
  const read = async () => ({
    ...(await desk.get()),
    categories: await desk.categories(),
    fixtures: await desk.fixtures(),
    notices: (await world.readTables()).notices,
  });
  return { ...world, categories: [singles, doubles], desk, read };
}

export type Weekend = Awaited<ReturnType<typeof openWeekend>>;
export type WeekendState = Awaited<ReturnType<Weekend['read']>>;

/** Each of these plans matches again. */
export const ORDER_ACTIONS: Record<
  string,
  (weekend: Weekend, state: WeekendState) => Promise<unknown>
> = {
  planAgain: ({ desk }) => desk.plan({ courts: COURTS }),
  fit: ({ desk }) => desk.change({ kind: 'fit' }),
  runLate: ({ desk, chance }) =>
    desk.change({ kind: 'late', day: chance.choice(DAYS)!, minutes: 30 }),
  closeCourt: ({ desk, chance }) =>
    desk.change({
      kind: 'close',
      day: chance.choice(DAYS)!,
      court: chance.choice(COURTS)!,
      isClosed: chance.bool(),
    }),
  moveMatch({ desk, chance }, { fixtures }) {
    const { categoryId, no } = chance.choice(fixtures)!;
    const slot = {
      day: chance.choice(DAYS)!,
      court: chance.choice(COURTS)!,
      time: `${chance.int(10, 20)}:00`,
    };
    return desk.change({ kind: 'move', categoryId, no, ...slot, movesOthers: true });
  },
};

export const OTHER_ACTIONS: typeof ORDER_ACTIONS = {
  wait: async ({ server: { clock }, chance }) =>
    clock.set(addMinutes(clock.now(), chance.int(10, 90))),
  async enterResult({ categories, chance, server }, { fixtures }) {
    const fixture = chance.choice(
      fixtures.filter(
        ({ state, startsAt }) => state === 'ready' && new Date(startsAt!) <= server.clock.now(),
      ),
    );
    const category = categories.find(({ id }) => id === fixture?.categoryId);
    await category?.enter(fixture!.no, chance.choice(['6-1 6-1', '1-6 1-6'])!);
  },
  withdraw({ organiser, chance }, { categories }) {
    const { id, entries } = chance.choice(categories)!;
    const params = { id, entryId: entries.at(-1)!.id };
    return organiser.call(entriesApi.setWithdrawn, {
      params,
      body: { isWithdrawn: chance.bool() },
    });
  },
};
