import { orderOfPlayApi, type OrderChange, type OrderForm } from '@core/api/orderOfPlay';
import { tournamentsApi } from '@core/api/tournaments';
import type { Day } from '@core/time';
import { viewDraw } from '@core/tournament';
import { fixtureKey } from '@core/tournament/order';
import type { TestUser } from './server';

export const orderBody = (days: Day[], changes: Partial<OrderForm> = {}): OrderForm => ({
  courts: ['Court 1', 'Court 2'],
  days: days.map((day) => ({ day, from: '09:00', to: '21:00' })),
  matchMinutes: 60,
  restMinutes: 30,
  ...changes,
});

/** An organiser's handle on an event's order of play. */
export function orderDesk(organiser: TestUser, id: string, days: Day[]) {
  const params = { id };
  const get = () => organiser.call(orderOfPlayApi.get, { params });
  const categories = async () =>
    Promise.all(
      (await get()).categoryIds.map((own) =>
        organiser.call(tournamentsApi.get, { params: { id: own } }),
      ),
    );
  return {
    get,
    categories,
    plan: (changes?: Partial<OrderForm>) =>
      organiser.call(orderOfPlayApi.plan, { params, body: orderBody(days, changes) }),
    change: (change: OrderChange, version?: number) =>
      organiser.call(orderOfPlayApi.change, { params, body: { change, version } }),
    /** Of every category. */
    fixtures: async () =>
      (await categories()).flatMap(({ id: categoryId, draw, entries }) =>
        viewDraw(
          draw!,
          (entryId) => entries.find((entry) => entry.id === entryId)!.name,
        ).fixtures.map((fixture) => ({
          ...fixture,
          categoryId,
          key: fixtureKey(categoryId, fixture.no),
        })),
      ),
  };
}
