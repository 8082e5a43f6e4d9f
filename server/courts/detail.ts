import type { CourtDetail } from '@core/api/courtShapes';
import { notFound } from '@core/api/errors';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Viewer } from '../accounts/viewer';
import { cityColumns } from '../cities/lookup';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { courtVisibleTo } from './lookup';
import { COURT_VERSION, courtSummaryColumns, PHOTOS_IN_ORDER } from './summary';
import { courts, reviews } from './tables';

const asker = { id: sql.placeholder('viewerId'), isOperator: sql.placeholder('isOperator') };

const detailQuery = preparedOnce((db) =>
  db
    .select({
      ...courtSummaryColumns(sql.placeholder('now')),
      ...pick(getTableColumns(courts), ['managerId', 'about', 'hours', 'contact', 'starCounts']),
      city: cityColumns,
      version: COURT_VERSION,
      photoIds: sql<string[]>`array(${PHOTOS_IN_ORDER})`,
      myReview: { stars: reviews.stars, text: reviews.text },
    })
    .from(courts)
    .innerJoin(cities, eq(cities.id, courts.cityId))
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
): Promise<CourtDetail & { managerId: string }> {
  const [court] = await detailQuery(db).execute({
    courtId,
    now,
    viewerId: viewer?.id ?? null,
    isOperator: viewer?.isOperator ?? false,
  });
  if (!court) throw notFound('court');
  return {
    ...court,
    isMine: court.managerId === viewer?.id,
  };
}
