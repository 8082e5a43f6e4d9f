/** Changes to a published order of play. Only a match moved by hand ever comes earlier. */
import { notFound, Refusal } from '@core/api/errors';
import type { OrderChange } from '@core/api/orderOfPlay';
import { t } from '@core/language';
import { dayIn, instantAt, type Day } from '@core/time';
import { isUnplayed } from '@core/tournament';
import {
  fixtureKey,
  instantOfMinute,
  minuteOf,
  type Slot,
  type Venue,
} from '@core/tournament/order';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { requireVersion } from '../../repeats/versions';
import { lockOwn } from '../access';
import { loadCategories } from '../categories/read';
import { bookedFixtures, venueOf, type BookedFixture } from './bookings';
import { planWithinLimit } from './plan';
import { movesIn, saveOrder, type Move } from './save';
import { readOrder, type Order } from './storedOrder';

type Change<Kind> = Extract<OrderChange, { kind: Kind }>;

interface Published {
  order: Order;
  booked: BookedFixture[];
  venue: Required<Venue>;
  timeZone: string;
}

const dayOfSlot = (timeZone: string, { start }: Slot): Day =>
  dayIn(timeZone, instantOfMinute(start));

const replan = (booked: BookedFixture[], venue: Venue): Move[] =>
  movesIn(booked, planWithinLimit(booked, venue));

function requireCourtOn(
  { courts, days }: Order,
  { court, day }: { court: string; day: Day },
): number {
  if (!courts.includes(court) || !days.some((hours) => hours.day === day)) throw notFound('court');
  return courts.indexOf(court);
}

function withClosure(order: Order, { day, court, isClosed }: Change<'close'>): Order {
  requireCourtOn(order, { day, court });
  const others = order.closed.filter((closed) => closed.day !== day || closed.court !== court);
  return { ...order, closed: isClosed ? [...others, { day, court }] : others };
}

function move({ order, booked, venue, timeZone }: Published, change: Change<'move'>): Move[] {
  const at = booked.findIndex(({ id }) => id === fixtureKey(change.categoryId, change.no));
  if (at < 0 || !isUnplayed(booked[at].outcome)) {
    throw new Refusal('conflict', t('This match is no longer to be played.'));
  }
  const start = minuteOf(instantAt(timeZone, change.day, change.time));
  const pinned = { court: requireCourtOn(order, change), start };
  const end = start + venue.matchMinutes;
  const isOpen =
    start >= venue.earliest &&
    venue.days.some(({ from, to }) => from <= start && end <= to) &&
    !order.closed.some(({ day, court }) => day === change.day && court === change.court);
  const isTaken = booked.some(
    ({ booked: slot }, other) =>
      other !== at &&
      slot?.court === pinned.court &&
      Math.abs(slot.start - start) < venue.matchMinutes,
  );
  if (!isOpen || isTaken) throw new Refusal('conflict', t('That slot isn’t free.'));

  const asked = booked.with(at, { ...booked[at], pinned, isPinned: true, hasStarted: false });
  const plan = planWithinLimit(asked, venue);
  if (
    asked.some((fixture, index) => fixture.pinned && fixture.pinned.start !== plan[index].start)
  ) {
    throw new Refusal(
      'conflict',
      t(
        'It can’t be played then: a player would have no rest, or a match would come before one that feeds it.',
      ),
    );
  }
  return movesIn(asked, plan);
}

/** The matches on court end later, and those that were to follow them start later. */
function runLate({ booked, venue, timeZone }: Published, { day, minutes }: Change<'late'>): Move[] {
  const starts = booked.flatMap(({ booked: slot, hasStarted }) =>
    slot && !hasStarted && dayOfSlot(timeZone, slot) === day ? slot.start : [],
  );
  if (starts.length === 0) throw new Refusal('conflict', t('No match is still to start that day.'));
  const next = Math.min(...starts);
  const delayed = booked.map((fixture) => {
    const { booked: slot, hasStarted, pinned, outcome } = fixture;
    if (!slot || !isUnplayed(outcome) || dayOfSlot(timeZone, slot) !== day) return fixture;
    const since = hasStarted ? venue.earliest - slot.start : slot.start - next;
    if (since < 0 || since >= venue.matchMinutes + (hasStarted ? minutes : 0)) return fixture;
    const later = { ...slot, start: slot.start + minutes };
    return {
      ...fixture,
      announced: later,
      pinned: slot.court < 0 && !hasStarted ? undefined : pinned && later,
    };
  });
  const earliest = Math.max(venue.earliest, minuteOf(instantAt(timeZone, day)));
  const held = Array.from({ length: venue.courts }, (_, court) => ({
    court,
    from: earliest,
    to: next + minutes,
  }));
  return replan(delayed, { ...venue, closed: [...venue.closed, ...held] }).filter(
    ({ hasStarted }) => !hasStarted,
  );
}

function movesFor(published: Published, change: OrderChange): Move[] {
  if (change.kind === 'move') return move(published, change);
  if (change.kind === 'late') return runLate(published, change);
  return replan(published.booked, published.venue);
}

export async function changeOrder(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { change, version }: { change: OrderChange; version?: number },
): Promise<{ isSaved: boolean; moved: number }> {
  const event = await lockOwn(ctx, viewer, id);
  const { orderOfPlay, timeZone } = event;
  if (!orderOfPlay) throw new Refusal('conflict', t('Plan the order of play first.'));
  requireVersion(version, orderOfPlay.version);
  const earlier = readOrder(orderOfPlay, event.startDay);
  const order = change.kind === 'close' ? withClosure(earlier, change) : earlier;
  const categories = await loadCategories(ctx, event);
  const booked = bookedFixtures(categories, order, ctx.now).map((fixture) => ({
    ...fixture,
    announced: fixture.booked,
  }));
  const moves = movesFor(
    { order, booked, timeZone, venue: venueOf(order, timeZone, ctx.now) },
    change,
  );

  // Play may run past the last day's hours, which the grid then shows, but not into the night after.
  const lastDay = order.days[order.days.length - 1].day;
  const { length: count } = moves.filter(({ to }) => dayOfSlot(timeZone, to) > lastDay);
  if (count > 0) {
    throw new Refusal(
      'conflict',
      t(
        '{count, plural, one {# match would} other {# matches would}} be left at the end of the last day. First add a court or a day, or shorten the matches.',
        { count },
      ),
    );
  }
  const isSaved = change.kind !== 'move' || change.movesOthers === true || moves.length <= 1;
  if (isSaved) await saveOrder(ctx, categories, order, moves);
  return { isSaved, moved: moves.length };
}
