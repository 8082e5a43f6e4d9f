import { Refusal } from '@core/api/errors';
import type { ReportForm } from '@core/api/reports';
import { t } from '@core/language';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { fileReport } from '../reports/fileReport';
import { loadCourt } from './detail';
import { requireListedReview } from './reviews/list';

export async function reportCourt(
  ctx: Context,
  viewer: Viewer,
  courtId: string,
  form: ReportForm,
): Promise<void> {
  const { authorId } = await loadCourt(ctx, viewer, courtId);
  await fileReport(
    ctx,
    viewer,
    { subject: 'court', subjectId: courtId, accusedId: authorId },
    form,
  );
}

/** From the review's own author, it is a report of the manager's reply. */
export async function reportReview(
  ctx: Context,
  viewer: Viewer,
  reviewId: string,
  form: ReportForm,
): Promise<void> {
  const { authorId, managerId, reply } = await requireListedReview(ctx, viewer, reviewId);
  const isOwn = authorId === viewer.id;
  if (isOwn && !reply) throw new Refusal('invalid', t('This is your own review. Edit it instead.'));
  await fileReport(
    ctx,
    viewer,
    isOwn
      ? { subject: 'reply', subjectId: reviewId, accusedId: managerId }
      : { subject: 'review', subjectId: reviewId, accusedId: authorId },
    form,
  );
}
