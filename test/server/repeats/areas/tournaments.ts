import { fixturePlansApi } from '@core/api/schedule';
import { categoriesApi } from '@core/api/tournamentCategories';
import { drawsApi } from '@core/api/tournamentDraws';
import { entriesApi } from '@core/api/tournamentEntries';
import { tournamentsApi } from '@core/api/tournaments';
import { inHours } from '../../../support/invites';
import { addCategory, eventForm, guestNames, openEvent } from '../../../support/tournaments';
import { at, REPORT, type Writes } from '../repeater';

export const knockout: Writes = async ({ adult }) => {
  const organiser = await adult();
  const event = await openEvent(organiser);
  const { id } = event;
  await organiser.call(tournamentsApi.update, at(event, eventForm({ format: 'knockout' })));
  const added = await addCategory(organiser, event, { categoryName: 'Women B' });
  await organiser.call(categoriesApi.remove, at(added));
  await event.addGuests(guestNames(5));
  const entries = (await event.get()).entries.map((entry) => ({ id, entryId: entry.id }));
  await organiser.call(entriesApi.remove, { params: entries[4] });
  await organiser.call(entriesApi.renameGuest, {
    params: entries[0],
    body: { seat: 0, name: 'Bo' },
  });
  await organiser.call(entriesApi.setSeeds, at(event, { entryIds: [entries[1].entryId] }));
  await event.draw();
  await organiser.call(drawsApi.undo, at(event));
  await event.draw();
  await event.share();
  await organiser.call(drawsApi.book, { params: { id, no: 0 }, body: { court: '1', start: null } });
  await event.enter(0, '6-1 6-1');
  await organiser.call(entriesApi.setWithdrawn, {
    params: entries[2],
    body: { isWithdrawn: true },
  });
  await organiser.call(tournamentsApi.cutShort, at(event, { isCutShort: true }));
  await organiser.call(tournamentsApi.remove, at(await openEvent(organiser)));
};

export const league: Writes = async ({ adult }) => {
  const [organiser, ana, rui] = [await adult(), await adult(), await adult()];
  const event = await openEvent(organiser, { format: 'league' });
  const { id } = event;
  await event.admit(ana, rui);
  await event.draw();
  await organiser.call(drawsApi.setRoundDay, {
    params: { id, round: 0 },
    body: { day: eventForm().endDay },
  });
  await ana.call(fixturePlansApi.propose, {
    params: { id, no: 0 },
    body: { startsAt: inHours(11 * 24) },
  });
  await rui.call(tournamentsApi.report, at(event, REPORT));
};
