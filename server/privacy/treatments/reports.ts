import { and, eq, getTableColumns, ne, or } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { wordAction } from '../../reports/actionKinds';
import { appeals, operatorActions, reports } from '../../reports/tables';
import { underPseudonym } from '../pseudonym';
import { exportFields, ownRows, type AreaTreatments } from '../treatment';

/** An open report keeps the user's words under a pseudonym; a closed one loses them. */
async function maskReports({ db }: Context, user: Viewer): Promise<void> {
  const involved = await db
    .select()
    .from(reports)
    .where(or(eq(reports.reporterId, user.id), eq(reports.accusedId, user.id)));
  for (const { id, closedAt, excerpt, accusedId, details, reporterId } of involved) {
    const kept = (text: string, authorId: string | null): string =>
      closedAt && authorId === user.id ? '' : underPseudonym(text, user);
    await db
      .update(reports)
      .set({ excerpt: kept(excerpt, accusedId), details: kept(details, reporterId) })
      .where(eq(reports.id, id));
  }
}

async function maskOperatorNotes({ db }: Context, user: Viewer): Promise<void> {
  const noted = await db
    .select()
    .from(operatorActions)
    .where(and(eq(operatorActions.userId, user.id), ne(operatorActions.note, '')));
  for (const { id, note } of noted) {
    await db
      .update(operatorActions)
      .set({ note: underPseudonym(note, user) })
      .where(eq(operatorActions.id, id));
  }
}

async function exportActions({ db }: Context, user: Viewer): Promise<object[]> {
  const actions = await db
    .select()
    .from(operatorActions)
    .where(eq(operatorActions.userId, user.id));
  return actions.map(({ createdAt, ...action }) => ({
    text: wordAction(action, user.name),
    createdAt,
  }));
}

export const reportsTreatments: AreaTreatments = {
  tables: [
    {
      table: reports,
      // Reports about the user would tell them who sent each.
      onExport: exportFields(
        reports.reporterId,
        pick(getTableColumns(reports), ['subject', 'reason', 'details', 'createdAt', 'closedAt']),
      ),
      onDeletion: maskReports,
    },
    {
      table: operatorActions,
      onExport: exportActions,
      onDeletion: maskOperatorNotes,
    },
    ownRows(appeals.userId),
  ],
};
