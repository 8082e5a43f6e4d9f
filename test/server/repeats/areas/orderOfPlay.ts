import { orderDesk } from '../../../support/orderOfPlay';
import { drawnEvent, eventForm, guestNames } from '../../../support/tournaments';
import type { Writes } from '../repeater';

export const orderOfPlay: Writes = async ({ adult }) => {
  const organiser = await adult();
  const { id } = await drawnEvent(organiser, guestNames(4));
  const day = eventForm().startDay;
  const desk = orderDesk(organiser, id, [day]);
  await desk.plan();
  await desk.change({ kind: 'late', day, minutes: 30 });
};
