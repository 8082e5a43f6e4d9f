import { t } from '@core/language';
import { and, eq, getTableColumns, isNull, ne, not, or } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { abandonCourts, keepOnlyStars, OUTLIVES_MANAGER } from '../../courts/leaving';
import { courtClaims, courts, reviews } from '../../courts/tables';
import { ownRows, type AreaTreatments } from '../treatment';

async function reviewsAndReplies({ db }: Context, user: Viewer): Promise<object[]> {
  const written = await db
    .select(omit(getTableColumns(reviews), ['reply']))
    .from(reviews)
    .where(eq(reviews.authorId, user.id));
  const replies = await db
    .select({ courtId: reviews.courtId, reply: reviews.reply })
    .from(reviews)
    .innerJoin(courts, eq(courts.id, reviews.courtId))
    .where(and(eq(courts.managerId, user.id), ne(reviews.reply, '')));
  return [...written, ...replies];
}

/** Not one that they added and another now manages, which holds that manager's details. */
function ownCourts({ db }: Context, user: Viewer): Promise<object[]> {
  const isUnclaimed = and(eq(courts.addedById, user.id), isNull(courts.managerId));
  return db
    .select()
    .from(courts)
    .where(or(eq(courts.managerId, user.id), isUnclaimed));
}

async function warnings({ db }: Context, user: Viewer): Promise<string[]> {
  const managed = await db.$count(
    courts,
    and(eq(courts.managerId, user.id), not(OUTLIVES_MANAGER)),
  );
  if (managed === 0) return [];
  return [
    t(
      '{managed, plural, one {The court that you manage will be hidden, without your photos, contact and replies.} other {The # courts that you manage will be hidden, without your photos, contact and replies.}} Matches played there keep the name.',
      { managed },
    ),
  ];
}

export const courtsTreatments: AreaTreatments = {
  tables: [
    { table: courts, onExport: ownCourts, onDeletion: abandonCourts },
    ownRows(courtClaims.userId),
    { table: reviews, onExport: reviewsAndReplies, onDeletion: keepOnlyStars },
  ],
  warnings,
};
