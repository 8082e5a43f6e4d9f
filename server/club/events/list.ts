import type { ClubEvent, EventWithGuests } from '@core/api/club/events';
import { notFound } from '@core/api/errors';
import type { Page } from '@core/api/fields';
import { subHours } from 'date-fns/subHours';
import { and, asc, desc, eq, gt, not, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Viewer } from '../../accounts/viewer';
import { cityColumns } from '../../cities/lookup';
import { cities } from '../../cities/tables';
import type { Context } from '../../context';
import type { Database } from '../../db/connect';
import { instantAndId, olderThan, PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { preparedOnce } from '../../db/prepared';
import { personColumns, toPerson } from '../../visibility/people';
import { VIEWER_PLACEHOLDER, reachable, type ViewerRef } from '../../visibility/reach';
import { clubEvents, eventGuests, HOLDS_PLACE, trips } from '../tables';
import { eventColumns } from './places';

const isGoing = (viewer: ViewerRef): SQL<boolean> =>
  sql`${clubEvents.id} in (select event_id from ${eventGuests} where user_id = ${viewer.id} and ${HOLDS_PLACE})`;

/** An event has no end, so for this long it counts as under way. */
const UNDER_WAY_HOURS = 12;

const isNotOver = (now: Date): SQL => gt(clubEvents.startsAt, subHours(now, UNDER_WAY_HOURS));

const eventsWhere = (db: Database, viewer: ViewerRef, which: SQL | undefined) =>
  db
    .select({
      ...eventColumns,
      city: cityColumns,
      placesTaken: db.$count(eventGuests, and(eq(eventGuests.eventId, clubEvents.id), HOLDS_PLACE)),
      isGoing: isGoing(viewer),
    })
    .from(clubEvents)
    .innerJoin(cities, eq(cities.id, clubEvents.townId))
    .where(which);

type EventRow = Awaited<ReturnType<typeof eventsWhere>>[number];

function toEvent(row: EventRow, now: Date): Omit<EventWithGuests, 'guests'> {
  return { ...row, startsAt: row.startsAt.toISOString(), hasStarted: row.startsAt <= now };
}

async function selectEvents(
  { db, now }: Context,
  viewer: Viewer,
  which: SQL | undefined,
  order: typeof asc = asc,
): Promise<ClubEvent[]> {
  const rows = await eventsWhere(db, viewer, which)
    .orderBy(order(clubEvents.startsAt), order(clubEvents.id))
    .limit(PAGE_LIMIT);
  return rows.map((row) => toEvent(row, now));
}

const pageOfEvents = (events: ClubEvent[]): Page<ClubEvent> =>
  toPage(events, (event) => [event.startsAt, event.id]);

/** Those under way come first. */
export async function listComingEvents(
  ctx: Context,
  viewer: Viewer,
  cursor: string | undefined,
  which?: SQL,
): Promise<Page<ClubEvent>> {
  const after = readCursor(cursor, instantAndId);
  const isOnPage = after && sql`(${clubEvents.startsAt}, ${clubEvents.id}) > ${after}`;
  return pageOfEvents(await selectEvents(ctx, viewer, and(isNotOver(ctx.now), which, isOnPage)));
}

export async function listPastEvents(
  ctx: Context,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<ClubEvent>> {
  const isOnPage = olderThan(cursor, clubEvents.startsAt, clubEvents.id);
  return pageOfEvents(
    await selectEvents(ctx, viewer, and(not(isNotOver(ctx.now)), isOnPage), desc),
  );
}

/** Those still open at home and where the viewer is travelling, and any where they hold a place. */
export function listMyEvents(
  ctx: Context,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<ClubEvent>> {
  const isNearby = or(
    eq(clubEvents.cityId, viewer.city.id),
    sql`${clubEvents.cityId} in (select city_id from ${trips} where user_id = ${viewer.id} and ends_at > ${ctx.now})`,
  );
  const isOpen = and(isNearby, gt(clubEvents.startsAt, ctx.now));
  return listComingEvents(ctx, viewer, cursor, or(isOpen, isGoing(viewer)));
}

const eventById = preparedOnce((db) =>
  eventsWhere(db, VIEWER_PLACEHOLDER, eq(clubEvents.id, sql.placeholder('eventId'))).prepare(
    'club_event',
  ),
);

const IS_GUEST = and(
  eq(eventGuests.userId, users.id),
  eq(eventGuests.eventId, sql.placeholder('eventId')),
  HOLDS_PLACE,
);

const allGuests = preparedOnce((db) =>
  db
    .select(personColumns)
    .from(users)
    .innerJoin(eventGuests, IS_GUEST)
    .orderBy(users.searchName)
    .prepare('event_guests'),
);

/** Someone in reach is shown as they are, so a long list is spared the other columns. */
const guestsInReach = preparedOnce((db) =>
  db
    .select({ id: users.id, name: users.name, photoId: users.photoId })
    .from(users)
    .innerJoin(eventGuests, IS_GUEST)
    .where(reachable(VIEWER_PLACEHOLDER, 'approach'))
    .orderBy(users.searchName)
    .prepare('event_guests_in_reach'),
);

export async function loadEvent(
  ctx: Context,
  viewer: Viewer,
  eventId: string,
  whichGuests: 'all' | 'inReach',
): Promise<EventWithGuests> {
  const [guests, [event]] = await Promise.all([
    whichGuests === 'inReach'
      ? guestsInReach(ctx.db).execute({ ...viewer, eventId })
      : allGuests(ctx.db)
          .execute({ eventId })
          .then((rows) => rows.map((row) => toPerson(viewer, row))),
    eventById(ctx.db).execute({ id: viewer.id, eventId }),
  ]);
  if (!event) throw notFound('event');
  return { ...toEvent(event, ctx.now), guests };
}
