import { categoriesApi, type CategoryForm } from '@core/api/tournamentCategories';
import { drawsApi } from '@core/api/tournamentDraws';
import { entriesApi } from '@core/api/tournamentEntries';
import { tournamentsApi } from '@core/api/tournaments';
import type { TournamentForm } from '@core/api/tournamentShapes';
import { dayIn, daysAfter } from '@core/time';
import { playersIn, viewDraw } from '@core/tournament';
import { blankEvent } from '@core/tournament/blankEvent';
import { range } from 'es-toolkit';
import type { TestUser } from './server';

export const guestNames = (count: number) => range(1, count + 1).map((seed) => `Guest ${seed}`);

export function eventForm(changes: Partial<TournamentForm> = {}): TournamentForm {
  const startDay = daysAfter(dayIn('UTC', new Date()), 10);
  return {
    ...blankEvent(),
    name: 'River Open',
    venue: 'Riverside Club',
    startDay,
    endDay: daysAfter(startDay, 1),
    places: 256,
    contact: { phone: '', email: 'desk@river.test' },
    ...changes,
  };
}

/** An organiser's handle on an event. */
function handleFor(organiser: TestUser, id: string) {
  const params = { id };
  const get = (viewer = organiser) => viewer.call(tournamentsApi.get, { params });

  async function view() {
    const { draw, entries } = await get();
    return viewDraw(draw!, (entryId) => entries.find((entry) => entry.id === entryId)!.name);
  }

  /** The request for a score, from a device that sees the fixture as it is now. Null undoes it. */
  async function resultInput(no: number, score: string | null) {
    const { version, a, b } = (await view()).fixtures[no];
    const result = score === null || score === 'neither' ? (score as null | 'neither') : { score };
    return { params: { id, no }, body: { seen: { version, a: a.id!, b: b.id! }, result } };
  }

  async function entryOf(user: TestUser) {
    return { id, entryId: (await get(user)).entries.find(({ isMine }) => isMine)!.id };
  }

  return {
    id,
    params,
    get,
    view,
    resultInput,
    entryOf,
    draw: () => organiser.call(drawsApi.make, { params }),
    enter: async (no: number, score: string | null, user = organiser) =>
      user.call(drawsApi.setResult, await resultInput(no, score)),
    addGuests(names: string[]) {
      const entrants = names.map((entry) => ({
        players: playersIn(entry).map((name) => ({ name })),
      }));
      return organiser.call(entriesApi.add, { params, body: { entrants } });
    },
    /** Each asks, a youth through their guardian, and is accepted. */
    async admit(...players: (TestUser & { guardian?: TestUser })[]) {
      for (const player of players) {
        const body = player.guardian ? { child: { id: player.id, name: player.name } } : {};
        await (player.guardian ?? player).call(entriesApi.join, { params, body });
        await organiser.call(entriesApi.accept, { params: await entryOf(player) });
      }
    },
    async share() {
      await organiser.call(tournamentsApi.setLink, { params, body: { isOn: true } });
      return (await get()).publicUrl!;
    },
  };
}

/** A published event with no entrants. */
export async function openEvent(organiser: TestUser, changes?: Partial<TournamentForm>) {
  const params = await organiser.call(tournamentsApi.create, { body: eventForm(changes) });
  await organiser.call(tournamentsApi.publish, { params });
  return handleFor(organiser, params.id);
}

/** The event's first category is called "Open" unless it has a name. */
export async function addCategory(
  organiser: TestUser,
  { id }: { id: string },
  changes: Partial<CategoryForm> & { categoryName: string },
) {
  const body = { ...eventForm(), firstCategoryName: 'Open', ...changes };
  const added = await organiser.call(categoriesApi.add, { params: { id }, body });
  return handleFor(organiser, added.id);
}

export async function drawnEvent(
  organiser: TestUser,
  names: string[],
  changes?: Partial<TournamentForm>,
) {
  const event = await openEvent(organiser, changes);
  await event.addGuests(names);
  await event.draw();
  return event;
}

export const textAt = async (url: string) => (await fetch(url)).text();
