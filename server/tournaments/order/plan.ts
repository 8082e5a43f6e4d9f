import { Refusal } from '@core/api/errors';
import type { OrderForm } from '@core/api/orderOfPlay';
import { t } from '@core/language';
import {
  findShortfall,
  MOST_ORDER_MATCHES,
  planOrderOfPlay,
  type PlacedFixture,
  type Shortfall,
  type Venue,
} from '@core/tournament/order';
import { compact, difference, sortBy, uniq } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { requireVersion } from '../../repeats/versions';
import { courtByNumber } from '../../visibility/text/limitText';
import { lockOwn } from '../access';
import { loadCategories } from '../categories/read';
import { bookedFixtures, venueOf, withCourtsForPins, type BookedFixture } from './bookings';
import { movesIn, saveOrder } from './save';
import { readOrder, type Order } from './storedOrder';

export function planWithinLimit(booked: BookedFixture[], venue: Venue): PlacedFixture[] {
  if (booked.length > MOST_ORDER_MATCHES) {
    const reason = t('An order of play holds at most {most} matches.', {
      most: MOST_ORDER_MATCHES,
    });
    throw new Refusal('conflict', reason);
  }
  return planOrderOfPlay(withCourtsForPins(booked, venue), venue);
}

/** To a youth, "Clay 1" and "Hard 1" would be one court, and "Centre" none. */
function requireOwnNumbers(courts: string[]): void {
  if (uniq(compact(courts.map(courtByNumber))).length === courts.length) return;
  const reason = t('Youth see only a court’s number. Put a different number in each name.');
  throw new Refusal('invalid', reason, 'courts');
}

/** Books every match that hasn't started. If they don't fit, nothing changes. */
export async function planOrder(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { version, replansOverdue, ...settings }: OrderForm,
): Promise<Shortfall | null> {
  const event = await lockOwn(ctx, viewer, id);
  const earlier = event.orderOfPlay && readOrder(event.orderOfPlay, event.startDay);
  requireVersion(version, earlier?.version ?? 0);
  if (event.pool === 'youth') requireOwnNumbers(settings.courts);
  const order: Order = {
    ...settings,
    days: sortBy(settings.days, ['day']),
    closed: earlier?.closed.filter(({ court }) => settings.courts.includes(court)) ?? [],
    version: earlier?.version ?? 0,
  };
  const dropped = difference(earlier?.courts ?? [], order.courts);
  const categories = await loadCategories(ctx, event);
  const booked = bookedFixtures(categories, order, ctx.now, replansOverdue).map((fixture) =>
    // A pin is lost with its court.
    dropped.includes(fixture.courtName) && !fixture.hasStarted
      ? { ...fixture, pinned: undefined }
      : fixture,
  );
  if (booked.every(({ hasStarted }) => hasStarted)) {
    throw new Refusal('conflict', t('There are no matches left to plan.'));
  }
  const venue = venueOf(order, event.timeZone, ctx.now);
  if (venue.days.every(({ to }) => to <= venue.earliest)) {
    throw new Refusal('invalid', t('These hours have passed. Add a later day.'), 'days');
  }
  const plan = planWithinLimit(booked, venue);
  const shortfall = await findShortfall(
    withCourtsForPins(booked, venue),
    venue,
    plan,
    setImmediate,
  );
  if (!shortfall) await saveOrder(ctx, categories, order, movesIn(booked, plan));
  return shortfall;
}
