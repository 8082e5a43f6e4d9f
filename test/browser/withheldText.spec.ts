import { blocksApi } from '@core/api/blocks';
import { tournamentsApi } from '@core/api/tournaments';
import { addCourt } from '../server/courts/anyCourt';
import { eventForm, openEvent } from '../support/tournaments';
import { expect, shown, snap, test } from './fixtures';
import { moveTo } from './moveTo';

test('a court and an event read well where a block withholds their text @youth', async ({
  server,
  open,
}) => {
  const [writer, blocker] = [await server.addUser(), await server.addUser()];
  const [court, { id, params, admit }] = [await addCourt(writer), await openEvent(writer)];
  await admit(blocker);
  await blocker.call(blocksApi.block, { params: writer });
  await writer.call(tournamentsApi.update, { params, body: eventForm({ venue: 'Unblock me' }) });

  const page = await open(blocker, `/courts/${court.id}`);
  await expect(shown(page, court.body.address)).toBeVisible();
  await expect(page.getByText(/guardian|Contact the manager/)).toHaveCount(0);

  await moveTo(page, `/tournaments/${id}`);
  await expect(shown(page, 'The venue isn’t shown')).toBeVisible();
  await snap(page, 'event-across-block');
});
