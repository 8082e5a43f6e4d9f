import { notFound } from '@core/api/errors';
import type { ReportForm } from '@core/api/reports';
import { and, eq, ne } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { fileReport } from '../reports/fileReport';
import { REACHED_MEMBER } from './reached';
import { messages, threadMembers } from './tables';

/** Anyone whom it reached can, or their guardian, also across a block or once the chat has closed. */
export async function reportMessage(
  ctx: Context,
  viewer: Viewer,
  messageId: string,
  form: ReportForm,
  reporter: Viewer = viewer,
): Promise<void> {
  const [reported] = await ctx.db
    .select({ subjectId: messages.id, accusedId: messages.senderId })
    .from(messages)
    .innerJoin(threadMembers, REACHED_MEMBER)
    .where(
      and(
        eq(messages.id, messageId),
        eq(threadMembers.userId, viewer.id),
        ne(messages.senderId, viewer.id),
      ),
    );
  if (!reported) throw notFound('message');

  await fileReport(ctx, reporter, { subject: 'message', ...reported }, form);
}
