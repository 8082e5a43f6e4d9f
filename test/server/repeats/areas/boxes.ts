import { drawsApi } from '@core/api/tournamentDraws';
import { startNextRound } from '../../../support/boxes';
import { drawnEvent, guestNames } from '../../../support/tournaments';
import type { Writes } from '../repeater';

export const boxLeague: Writes = async ({ adult }) => {
  const organiser = await adult();
  const event = await drawnEvent(organiser, guestNames(4), { format: 'boxes' });
  const { id } = event;
  const entryId = (await event.get()).entries[0].id;
  await organiser.call(drawsApi.setLeaving, { params: { id, entryId }, body: { isLeaving: true } });
  await startNextRound(organiser, event);
  await organiser.call(drawsApi.undoRound, { params: { id, round: 1 } });
};
