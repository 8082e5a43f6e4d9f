import { formatOf } from '@core/tournament';
import { and, eq, sql } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { preparedOnce } from '../../db/prepared';
import { invites, IS_AGREED_BY_ALL } from '../../invites/tables';
import { versionOf } from '../../repeats/versions';
import { isOwnEntry, organises } from '../access';
import type { StoredEvent } from '../stored';
import { fixtures } from '../tables';
import { lineUpOf } from './lineUpOf';

const agreedTimes = preparedOnce((db) =>
  db
    .select({
      no: fixtures.no,
      startsAt: invites.startsAt,
      // A court that was booked for another time isn't theirs.
      court: sql<string>`case when fixtures.starts_at = invites.starts_at then fixtures.court else '' end`,
      bookingVersion: versionOf(fixtures.court, fixtures.startsAt, invites.startsAt),
    })
    .from(fixtures)
    .innerJoin(invites, eq(invites.fixtureId, fixtures.id))
    .where(and(eq(fixtures.tournamentId, sql.placeholder('id')), IS_AGREED_BY_ALL))
    .orderBy(invites.startsAt)
    .prepare('agreed_times'),
);

/** An event's fixtures with the latest time that their players agreed, for them, their guardians and the organiser. */
export async function fixturesAsAgreed(
  { db }: Context,
  viewer: Viewer,
  event: StoredEvent,
): Promise<StoredEvent['fixtures']> {
  const isOrganiser = organises(viewer, event);
  const followed = new Set(
    event.entries.filter((entry) => isOrganiser || isOwnEntry(viewer, entry)),
  );
  if (!formatOf(event).isLeague || followed.size === 0) return event.fixtures;
  const isFollowed = ({ no }: { no: number }): boolean =>
    Object.values(lineUpOf(event, no)?.sides ?? {}).some((entry) => followed.has(entry));
  const rows = await agreedTimes(db).execute({ id: event.id });
  const agreed = new Map(rows.filter(isFollowed).map((row) => [row.no, row]));
  if (agreed.size === 0) return event.fixtures;
  return event.fixtures.map((fixture) => {
    const plan = agreed.get(fixture.no);
    if (!plan) return fixture;
    const startsAt = plan.startsAt.toISOString();
    return { ...fixture, ...plan, startsAt, plannedOn: null, isAgreed: true };
  });
}
