import type { ClubEvent, EventWithGuests } from '@core/api/club/events';
import { notFound } from '@core/api/errors';
import type { Page } from '@core/api/fields';
import { and, eq, getTableColumns, gt, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Viewer } from '../../accounts/viewer';
import { cityColumns } from '../../cities/lookup';
import { cities } from '../../cities/tables';
import type { Context } from '../../context';
import { instantAndId, PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { preparedOnce } from '../../db/prepared';
import { personColumns, toPerson } from '../../visibility/people';
import { ANY_ONLOOKER, reachable } from '../../visibility/reach';
import { clubEvents, eventGuests, trips } from '../tables';

const isGoing = (viewer: Viewer): SQL<boolean> =>
  sql`${clubEvents.id} in (select event_id from ${eventGuests} where user_id = ${viewer.id})`;

/** Events at home, where the viewer is travelling, and wherever they hold a place. */
export function withinReachOf({ now }: Context, viewer: Viewer): SQL | undefined {
  return or(
    eq(clubEvents.cityId, viewer.city.id),
    sql`${clubEvents.cityId} in (select city_id from ${trips} where user_id = ${viewer.id} and ends_at > ${now})`,
    isGoing(viewer),
  );
}

async function selectEvents(
  { db }: Context,
  viewer: Viewer,
  which: SQL | undefined,
): Promise<ClubEvent[]> {
  const rows = await db
    .select({
      ...getTableColumns(clubEvents),
      city: cityColumns,
      placesTaken: db.$count(eventGuests, eq(eventGuests.eventId, clubEvents.id)),
      isGoing: isGoing(viewer),
    })
    .from(clubEvents)
    .innerJoin(cities, eq(cities.id, clubEvents.cityId))
    .where(which)
    .orderBy(clubEvents.startsAt, clubEvents.id)
    .limit(PAGE_LIMIT);
  return rows.map((row) => ({ ...row, startsAt: row.startsAt.toISOString() }));
}

export async function listComingEvents(
  ctx: Context,
  viewer: Viewer,
  cursor: string | undefined,
  which?: SQL,
): Promise<Page<ClubEvent>> {
  const after = readCursor(cursor, instantAndId);
  const events = await selectEvents(
    ctx,
    viewer,
    and(
      gt(clubEvents.startsAt, ctx.now),
      which,
      after && sql`(${clubEvents.startsAt}, ${clubEvents.id}) > ${after}`,
    ),
  );
  return toPage(events, (event) => [event.startsAt, event.id]);
}

const guestsQuery = (name: string, which?: SQL) =>
  preparedOnce((db) =>
    db
      .select(personColumns)
      .from(eventGuests)
      .innerJoin(users, eq(users.id, eventGuests.userId))
      .where(and(eq(eventGuests.eventId, sql.placeholder('eventId')), which))
      .orderBy(users.searchName)
      .prepare(name),
  );

const GUESTS = {
  all: guestsQuery('event_guests'),
  inReach: guestsQuery('event_guests_in_reach', reachable(ANY_ONLOOKER, 'approach')),
};

export async function loadEvent(
  ctx: Context,
  viewer: Viewer,
  eventId: string,
  whichGuests: keyof typeof GUESTS,
): Promise<EventWithGuests> {
  const [guests, [event]] = await Promise.all([
    GUESTS[whichGuests](ctx.db).execute({ ...viewer, eventId }),
    selectEvents(ctx, viewer, eq(clubEvents.id, eventId)),
  ]);
  if (!event) throw notFound('event');
  return {
    ...event,
    hasStarted: new Date(event.startsAt) <= ctx.now,
    guests: guests.map((guest) => toPerson(viewer, guest)),
  };
}
