import { linksApi } from '@core/api/links';
import { follow, linkTo } from '../../../support/links';
import { openEvent } from '../../../support/tournaments';
import type { Writes } from '../repeater';

export const links: Writes = async ({ adult }) => {
  const [ana, rui] = [await adult(), await adult()];
  const event = await openEvent(ana);
  await event.addGuests(['Rui Neves']);
  const link = await linkTo(ana, 'draw', (await event.get()).entries[0]);
  const params = { code: link.code };
  await ana.call(linksApi.choose, { params, body: { showsPlace: false } });
  await ana.call(linksApi.send, { params, body: { playerId: rui.id } });
  await follow(rui, link);
  await ana.call(linksApi.replace, { params });
};
