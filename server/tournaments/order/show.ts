import type { OrderOfPlay } from '@core/api/orderOfPlay';
import { findBreaches } from '@core/tournament/order';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { loadVisible, requireOrganiser } from '../access';
import { readCategories } from '../categories/read';
import { bookedFixtures, lacksCourt, venueOf, type BookedFixture } from './bookings';
import { readOrder } from './storedOrder';

const isPlaced = (fixture: BookedFixture): boolean =>
  fixture.pinned ? !lacksCourt(fixture) : (fixture.booked?.court ?? -1) >= 0;

export async function showOrder(ctx: Context, viewer: Viewer, id: string): Promise<OrderOfPlay> {
  const event = requireOrganiser(viewer, await loadVisible(ctx, viewer, id));
  const order = event.orderOfPlay && readOrder(event.orderOfPlay, event.startDay);
  const booked = order ? bookedFixtures(await readCategories(ctx, event), order, ctx.now) : [];
  const timed = booked.filter((fixture) => fixture.booked);
  return {
    categoryIds: event.categories.map((category) => category.id),
    version: order?.version ?? 0,
    settings: order,
    closed: order?.closed ?? [],
    pinned: booked.flatMap((fixture) => (fixture.isPinned ? fixture.id : [])),
    unplaced: booked.flatMap((fixture) => (isPlaced(fixture) ? [] : fixture.id)),
    clashing: order
      ? findBreaches(
          timed,
          venueOf(order, event.timeZone, ctx.now),
          timed.map((fixture) => fixture.booked),
        )
      : [],
  };
}
