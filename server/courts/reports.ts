import { Refusal } from '@core/api/errors';
import type { ReportForm } from '@core/api/reports';
import { compact } from 'es-toolkit';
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
  const { managerId, name, address, offer, about } = await loadCourt(ctx, viewer, courtId);
  const excerpt = compact([name, address, offer?.text, about]).join('\n');
  await fileReport(
    ctx,
    viewer,
    { subject: 'court', subjectId: courtId, accusedId: managerId, excerpt },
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
  const { authorId, managerId, text, reply } = await requireListedReview(ctx, viewer, reviewId);
  const isOwn = authorId === viewer.id;
  if (isOwn && !reply) throw new Refusal('invalid', 'This is your own review. Edit it instead.');
  await fileReport(
    ctx,
    viewer,
    isOwn
      ? { subject: 'reply', subjectId: reviewId, accusedId: managerId, excerpt: reply }
      : { subject: 'review', subjectId: reviewId, accusedId: authorId, excerpt: text },
    form,
  );
}
