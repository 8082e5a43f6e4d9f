import { notFound } from '@core/api/errors';
import type { Page } from '@core/api/fields';
import type { Review } from '@core/api/reviews';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { users } from '../../accounts/tables';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { lastRowOf, olderThanRow, PAGE_LIMIT, toPage, type LastRow } from '../../db/paging';
import { preparedQuery, type Given } from '../../db/prepared';
import { versionOf } from '../../repeats/versions';
import { personColumns, toPerson } from '../../visibility/people';
import { unblocked, VIEWER_PLACEHOLDER, type ViewerRef } from '../../visibility/reach';
import { loadCourt } from '../detail';
import { courtVisibleTo } from '../lookup';
import { courts, reviews } from '../tables';

/** A youth's stars count in the tally only: a dated row would tell adults when a child was there. */
const IS_LISTED = sql`(${reviews.removedAt} is null and not ${reviews.isNameless} and ${users.pool} = 'adult')`;

const version = versionOf(reviews.stars, reviews.text, reviews.reply);

const findReviews = preparedQuery(
  (db, { courtId, ...given }: Given<ViewerRef & LastRow & { courtId: string }>) =>
    db
      .select({
        ...pick(getTableColumns(reviews), ['id', 'stars', 'text', 'reply', 'writtenAt']),
        version,
        author: personColumns,
      })
      .from(reviews)
      .innerJoin(users, eq(users.id, reviews.authorId))
      .where(
        and(
          eq(reviews.courtId, courtId),
          IS_LISTED,
          unblocked(VIEWER_PLACEHOLDER, reviews.authorId),
          olderThanRow(given, reviews.writtenAt, reviews.id),
        ),
      )
      .orderBy(desc(reviews.writtenAt), desc(reviews.id))
      .limit(PAGE_LIMIT),
);

export async function listReviews(
  ctx: Context,
  viewer: Viewer,
  courtId: string,
  cursor?: string,
): Promise<Page<Review>> {
  await loadCourt(ctx, viewer, courtId);
  const rows = await findReviews(ctx.db, { ...viewer, courtId, ...lastRowOf(cursor) });
  const listed = rows.map((row) => ({
    ...row,
    author: toPerson(viewer, row.author),
    writtenAt: row.writtenAt.toISOString(),
    isMine: row.author.id === viewer.id,
  }));
  return toPage(listed, ({ writtenAt, id }) => [writtenAt, id]);
}

export async function requireListedReview(
  { db }: Context,
  viewer: Viewer,
  reviewId: string,
): Promise<typeof reviews.$inferSelect & { managerId: string | null; version: number }> {
  const [review] = await db
    .select({ ...getTableColumns(reviews), managerId: courts.managerId, version })
    .from(reviews)
    .innerJoin(courts, eq(courts.id, reviews.courtId))
    .innerJoin(users, eq(users.id, reviews.authorId))
    .where(and(eq(reviews.id, reviewId), IS_LISTED, courtVisibleTo(viewer)));
  if (!review) throw notFound('review');
  return review;
}
