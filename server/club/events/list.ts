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

const IS_GUEST = and(
  eq(eventGuests.userId, users.id),
  eq(eventGuests.eventId, sql.placeholder('eventId')),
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
    .where(reachable(ANY_ONLOOKER, 'approach'))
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
    selectEvents(ctx, viewer, eq(clubEvents.id, eventId)),
  ]);
  if (!event) throw notFound('event');
  return {
    ...event,
    hasStarted: new Date(event.startsAt) <= ctx.now,
    guests,
  };
}
