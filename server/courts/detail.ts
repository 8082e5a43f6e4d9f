import type { CourtDetail } from '@core/api/courtShapes';
import { notFound } from '@core/api/errors';
import { PLANNED_MATCH_DAYS } from '@core/courts';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Viewer } from '../accounts/viewer';
import { cityColumns } from '../cities/lookup';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { courtVisibleTo } from './lookup';
import { COURT_VERSION, courtSummaryColumns, PHOTOS_IN_ORDER } from './summary';
import { courtClaims, courts, reviews } from './tables';

const asker = { id: sql.placeholder('viewerId'), isOperator: sql.placeholder('isOperator') };

const NOW = sql`${sql.placeholder('now')}::timestamptz`;

// Plain SQL, since invites are a later area.
const PLANNED_MATCHES = sql<
  CourtDetail['plannedMatches']
>`case when ${courts.managerId} = ${asker.id} then (
  select json_build_object(
    'recent', count(*) filter (where starts_at <= ${NOW}), 'coming', count(*) filter (where starts_at > ${NOW}))
  from invites where invites.court_id = courts.id and not is_cancelled
    and starts_at > ${NOW} - make_interval(days => ${PLANNED_MATCH_DAYS})
    and (select count(*) from seats where invite_id = invites.id and answer = 'accepted') > 1) end`;

const detailQuery = preparedOnce((db) =>
  db
    .select({
      ...courtSummaryColumns(sql.placeholder('now')),
      ...pick(getTableColumns(courts), [
        'managerId',
        'addedById',
        'about',
        'hours',
        'contact',
        'bookingUrl',
        'credit',
        'starCounts',
      ]),
      city: cityColumns,
      version: COURT_VERSION,
      photoIds: sql<string[]>`array(${PHOTOS_IN_ORDER})`,
      plannedMatches: PLANNED_MATCHES,
      isClaimedByMe: sql<boolean>`exists (select from ${courtClaims}
        where ${courtClaims.courtId} = ${courts.id} and ${courtClaims.userId} = ${asker.id})`,
      myReview: { stars: reviews.stars, text: reviews.text },
    })
    .from(courts)
    .innerJoin(cities, eq(cities.id, courts.townId))
    .leftJoin(
      reviews,
      and(
        eq(reviews.courtId, courts.id),
        eq(reviews.authorId, asker.id),
        isNull(reviews.removedAt),
      ),
    )
    .where(and(eq(courts.id, sql.placeholder('courtId')), courtVisibleTo(asker)))
    .prepare('court_detail'),
);

export async function loadCourt(
  { db, now }: Context,
  viewer: Viewer | null,
  courtId: string,
): Promise<CourtDetail & { authorId: string | null }> {
  const [court] = await detailQuery(db).execute({
    courtId,
    now,
    viewerId: viewer?.id ?? null,
    isOperator: viewer?.isOperator ?? false,
  });
  if (!court) throw notFound('court');
  return {
    ...court,
    authorId: court.managerId ?? court.addedById,
    hasManager: court.managerId !== null,
    isAddedByMe: !court.managerId && court.addedById === viewer?.id,
    isMine: court.managerId === viewer?.id,
  };
}
